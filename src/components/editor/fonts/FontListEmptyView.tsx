import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ThemedText } from '@/components/common/ThemedText';
import { spacing } from '@/theme';
import type { FontGroup } from './fontSearch';

interface FontListEmptyViewProps {
  group: FontGroup | null;
  onShowAll(): void;
}

/** A compact empty state, because the panel is too short for `EmptyView`. */
export function FontListEmptyView({ group, onShowAll }: FontListEmptyViewProps) {
  const { t } = useTranslation();
  const reason = group === 'recent' || group === 'starred' ? group : 'noMatch';
  return (
    <View style={styles.container}>
      <ThemedText tone="muted" centered>
        {t(`text.fonts.empty.${reason}`)}
      </ThemedText>
      <Button compact variant="plain" label={t('text.fonts.empty.showAll')} onPress={onShowAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
});
