import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { createThemedStyles, getToneTint, radii, spacing } from '@/theme';

interface CheckoutStepProps {
  stepNumber: number;
  title: string;
  /** An upcoming step hides its children. */
  status: 'upcoming' | 'current' | 'complete';
  /** Offered once the step is complete. */
  onChange?(): void;
  onLayout?: ViewProps['onLayout'];
}

export function CheckoutStep({
  stepNumber,
  title,
  status,
  onChange,
  onLayout,
  children,
}: PropsWithChildren<CheckoutStepProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card onLayout={onLayout}>
      <View style={styles.header}>
        <View style={[styles.badge, styles[status]]}>
          {status === 'complete' ? (
            <Icon icon={Check} tone="success" size={16} />
          ) : (
            <ThemedText variant="footnote" bold tone={status === 'current' ? 'accent' : 'muted'}>
              {stepNumber}
            </ThemedText>
          )}
        </View>
        <ThemedText
          role="heading"
          variant="headline"
          tone={status === 'upcoming' ? 'muted' : 'primary'}
          style={styles.title}
        >
          {title}
        </ThemedText>
        {status === 'complete' && onChange && (
          <Button
            compact
            variant="plain"
            label={t('commerce.checkout.change')}
            aria-label={`${t('commerce.checkout.change')}: ${title}`}
            onPress={onChange}
            style={styles.changeButton}
          />
        )}
      </View>
      {status !== 'upcoming' && children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  upcoming: { backgroundColor: colors.surfaceControl },
  current: { backgroundColor: getToneTint(colors, 'accent') },
  complete: { backgroundColor: getToneTint(colors, 'success') },
  title: { flex: 1 },
  changeButton: { margin: -spacing.sm },
}));
