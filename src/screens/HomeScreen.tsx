import type { FormatGroup } from '@surimono/contracts/formats';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HomeFeed } from '@/components/browse/HomeFeed';
import { TemplateResults } from '@/components/browse/TemplateResults';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { IconButton } from '@/components/common/IconButton';
import { Logo } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { ThemedText } from '@/components/common/ThemedText';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { TabProps } from '@/navigation/routes';
import { useTemplateSectionsQuery } from '@/queries/templates';
import { spacing } from '@/theme';

export function HomeScreen({ navigation, route: { params } }: TabProps<'Home'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState<FormatGroup>();
  const settledSearchText = useDebouncedValue(searchText.trim());
  const sections = useTemplateSectionsQuery().data;

  useEffect(() => {
    if (params) {
      setSearchText(params.searchText);
      setGroup(undefined);
    }
  }, [params]);

  return (
    <Screen
      title={
        <View style={styles.brand}>
          <Logo size={28} />
          <ThemedText role="heading" variant="title">
            Surimono
          </ThemedText>
        </View>
      }
    >
      <View style={styles.searchRow}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('browse.home.search')}
          style={styles.searchField}
        />
        <IconButton
          icon={Plus}
          variant="filled"
          label={t('browse.newDesign')}
          onPress={() => navigation.navigate('FormatPicker')}
        />
      </View>
      <ChipRow>
        <Chip label={t('browse.home.all')} selected={!group} onPress={() => setGroup(undefined)} />
        {sections?.map(section => (
          <Chip
            key={section.group}
            label={t(`browse.groups.${section.group}`)}
            selected={section.group === group}
            onPress={() => setGroup(section.group === group ? undefined : section.group)}
          />
        ))}
      </ChipRow>
      {group || settledSearchText ? (
        <TemplateResults searchText={settledSearchText} group={group} />
      ) : (
        <HomeFeed onSelectGroup={setGroup} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  searchField: { flex: 1 },
});
