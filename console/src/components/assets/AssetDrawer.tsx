import { SimpleGrid, Stack, TextInput } from '@mantine/core';
import { assetChangesSchema, type StaffAsset } from '@surimono/contracts/staff/assets';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useEditAsset } from '../../queries/assets';
import { PublicationControl } from '../catalog/PublicationControl';
import { FormDrawer } from '../common/FormDrawer';
import { Picture } from '../common/Picture';
import { AssetDetailFields } from './AssetDetailFields';
import { PaletteSwatches } from './PaletteSwatches';

export function AssetDrawer({ asset, onClose }: { asset: StaffAsset; onClose(): void }) {
  const { t, getName } = useLocale();
  const editAsset = useEditAsset(asset.id);
  const form = useSchemaForm(assetChangesSchema, {
    ...asset,
    category: asset.category ?? '',
    creator: asset.creator ?? '',
    license: asset.license ?? '',
    provider: asset.provider ?? '',
    sourceUrl: asset.sourceUrl ?? '',
  });
  return (
    <FormDrawer title={getName(asset)} form={form} mutation={editAsset} onClose={onClose}>
      <Stack gap="xs" align="center">
        <Picture url={asset.thumbnailUrl} style={{ height: 170, padding: 12 }} />
        {asset.palette.length > 0 && <PaletteSwatches palette={asset.palette} />}
      </Stack>
      <SimpleGrid cols={2}>
        <TextInput label={t('catalog.name')} {...form.getInputProps('name')} />
        <TextInput label={t('catalog.nameJa')} {...form.getInputProps('nameJa')} />
      </SimpleGrid>
      <AssetDetailFields kind={asset.kind} form={form} />
      <PublicationControl form={form} />
    </FormDrawer>
  );
}
