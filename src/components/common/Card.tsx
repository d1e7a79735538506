import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surfaceControl,
    backgroundColor: colors.surfaceCard,
  },
}));
