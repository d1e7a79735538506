import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { getToneTint, radii, spacing, useTheme, type Tone } from '@/theme';

interface FormIntroductionProps {
  icon: LucideIcon;
  tone?: Tone;
  message: string;
  email?: string;
}

export function FormIntroduction({ icon, tone = 'accent', message, email }: FormIntroductionProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.introduction}>
      <View style={[styles.circle, { backgroundColor: getToneTint(colors, tone) }]}>
        <Icon icon={icon} tone={tone} size={28} />
      </View>
      <ThemedText tone="muted" centered>
        {message}
      </ThemedText>
      {email !== undefined && (
        <ThemedText variant="headline" centered>
          {email}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
  circle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
});
