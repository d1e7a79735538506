import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { ThemedText } from '@/components/common/ThemedText';
import notices from '@/generated/notices.json';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

type Section = keyof typeof notices.sections;
type LicenseNotice = (typeof notices.sections)[Section][number];

const SECTIONS: Section[] = ['artwork', 'fonts', 'software'];

export function LicensesScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('artwork');
  const [openNotice, setOpenNotice] = useState<LicenseNotice>();
  return (
    <Screen title={t('account.licenses.title')}>
      <View style={styles.column}>
        <SegmentedControl<Section>
          options={SECTIONS.map(value => ({ value, label: t(`account.licenses.${value}`) }))}
          value={section}
          onChange={setSection}
          style={styles.sections}
        />
        <FlashList
          key={section}
          data={notices.sections[section]}
          keyExtractor={({ name }) => name}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <ThemedText variant="footnote" tone="muted" style={styles.introduction}>
              {t(`account.licenses.introduction.${section}`)}
            </ThemedText>
          }
          renderItem={({ item }) => (
            <ListRow
              label={item.name}
              description={
                section === 'artwork' ? `${item.copyright} · ${item.license}` : item.license
              }
              onPress={() => setOpenNotice(item)}
            />
          )}
        />
      </View>
      <Sheet
        visible={openNotice !== undefined}
        title={openNotice?.name ?? ''}
        onClose={() => setOpenNotice(undefined)}
      >
        {Boolean(openNotice?.copyright) && (
          <ThemedText selectable>{openNotice?.copyright}</ThemedText>
        )}
        <ThemedText selectable variant="footnote" tone="muted">
          {openNotice && notices.texts[openNotice.textIndex]}
        </ThemedText>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  sections: { margin: spacing.lg, marginBottom: spacing.md },
  introduction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
