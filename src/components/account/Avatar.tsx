import { truncateText } from '@surimono/contracts/fields';
import { View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { createThemedStyles, getToneTint, radii } from '@/theme';

export function Avatar({ displayName, size }: { displayName: string; size: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <ThemedText
        variant={size > 48 ? 'largeTitle' : 'headline'}
        tone="accent"
        allowFontScaling={false}
      >
        {truncateText(displayName.toUpperCase(), 1)}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getToneTint(colors, 'accent'),
  },
}));
