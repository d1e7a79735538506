import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '@/theme';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[useStyles().rule, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  rule: { height: 1, backgroundColor: colors.surfaceControl },
}));
