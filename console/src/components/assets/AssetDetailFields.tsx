import { Autocomplete, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { assetSourceSchema } from '@surimono/contracts/assets';
import type { SharedAssetDetails, UploadableKind } from '@surimono/contracts/staff/assets';
import { useLocale } from '../../hooks/useLocale';
import { useCategoriesQuery } from '../../queries/assets';
import { Section } from '../common/Section';
import { TermsInput } from '../common/TermsInput';

const COMMON_LICENSES = ['CC0-1.0', 'CC-BY-4.0', 'CC-BY-SA-4.0', 'MIT', 'Apache-2.0'];

interface AssetDetailFieldsProps {
  kind: UploadableKind;
  form: Pick<UseFormReturnType<SharedAssetDetails>, 'values' | 'getInputProps'>;
}

export function AssetDetailFields({ kind, form }: AssetDetailFieldsProps) {
  const { t, getName } = useLocale();
  const { data: categories = [] } = useCategoriesQuery(kind, form.values.source);
  return (
    <>
      <TermsInput
        label={t('catalog.tags')}
        description={t('catalog.tagsHint')}
        {...form.getInputProps('tags')}
      />
      <SimpleGrid cols={2}>
        <NativeSelect
          label={t('catalog.assets.category')}
          data={[
            { value: '', label: t('common.none') },
            ...categories.map(category => ({ value: category.key, label: getName(category) })),
          ]}
          {...form.getInputProps('category')}
        />
        {kind === 'stockImage' && (
          <NativeSelect
            label={t('catalog.assets.source')}
            data={assetSourceSchema.options.map(value => ({
              value,
              label: t(`catalog.assets.collections.${value}`),
            }))}
            {...form.getInputProps('source')}
          />
        )}
      </SimpleGrid>
      <Section title={t('catalog.assets.rights')}>
        <SimpleGrid cols={2}>
          <TextInput label={t('catalog.assets.creator')} {...form.getInputProps('creator')} />
          <Autocomplete
            label={t('catalog.assets.license')}
            data={COMMON_LICENSES}
            {...form.getInputProps('license')}
          />
          <TextInput label={t('catalog.assets.provider')} {...form.getInputProps('provider')} />
          <TextInput
            type="url"
            label={t('catalog.assets.sourceUrl')}
            placeholder="https://"
            {...form.getInputProps('sourceUrl')}
          />
        </SimpleGrid>
      </Section>
    </>
  );
}
