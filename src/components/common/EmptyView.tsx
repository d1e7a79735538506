import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, type Tone } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface EmptyViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
}

export function EmptyView({ icon, tone = 'muted', title, message, action }: EmptyViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon icon={icon} tone={tone} size={32} />
      </View>
      <ThemedText role="heading" variant="title" centered>
        {title}
      </ThemedText>
      <ThemedText tone="muted" centered style={styles.message}>
        {message}
      </ThemedText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  circle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceControl,
  },
  message: { maxWidth: 340 },
  action: { minWidth: 160, marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
