import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { createThemedStyles } from '@/theme';

/** Shows that a row scrolls on, which its items do not when they happen to end at the edge. */
export function OverflowCue() {
  return (
    <View aria-hidden style={useStyles().cue}>
      <Icon icon={ChevronRight} tone="muted" size={14} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cue: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: `${colors.surfaceCard}E6`,
    pointerEvents: 'none',
  },
}));
