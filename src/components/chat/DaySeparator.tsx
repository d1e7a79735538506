import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusPill } from '@/components/common/StatusPill';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';

/** Indexed by the number of days before today. */
const RECENT_DAYS = ['today', 'yesterday'] as const;

export function DaySeparator({ sentAt }: { sentAt: string }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const recentDay = RECENT_DAYS.find((_name, dayOffset) => {
    const date = new Date();
    date.setDate(date.getDate() - dayOffset);
    return date.toDateString() === new Date(sentAt).toDateString();
  });
  return (
    <StatusPill
      label={recentDay ? t(`chat.${recentDay}`) : formatDate(sentAt)}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', marginTop: spacing.sm, marginBottom: spacing.md },
});
