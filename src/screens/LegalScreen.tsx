import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { ThemedText } from '@/components/common/ThemedText';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { title, sections } = t(`account.legal.${route.params.document}`, { returnObjects: true });
  return (
    <Screen scroll title={title}>
      {sections.map(({ heading, text }, index) => (
        <View key={heading} style={styles.section}>
          <ThemedText role="heading" variant="headline">
            {t('account.legal.sectionHeading', { number: index + 1, heading })}
          </ThemedText>
          <ThemedText selectable tone="muted">
            {text}
          </ThemedText>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, paddingTop: spacing.xs } });
