import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { StaffAsset } from '@surimono/contracts/staff/assets';
import { Upload } from 'lucide-react';
import { useState } from 'react';
import { AssetDrawer } from '../components/assets/AssetDrawer';
import { PaletteSwatches } from '../components/assets/PaletteSwatches';
import { UploadDrawer } from '../components/assets/UploadDrawer';
import { CardGrid } from '../components/catalog/CardGrid';
import { CatalogCard } from '../components/catalog/CatalogCard';
import { FilterChips } from '../components/common/FilterChips';
import { Page } from '../components/common/Page';
import { PagedView } from '../components/common/PagedView';
import { Picture } from '../components/common/Picture';
import { SearchField } from '../components/common/SearchField';
import { useListParameters } from '../hooks/useListParameters';
import { useLocale } from '../hooks/useLocale';
import { useAssetsQuery } from '../queries/assets';

/** The tabs of the app's pickers. */
const COLLECTIONS = [
  { name: 'illustration', kind: 'illustration', source: 'builtin' },
  { name: 'pattern', kind: 'pattern', source: 'builtin' },
  { name: 'calligraphy', kind: 'calligraphy', source: 'builtin' },
  { name: 'builtin', kind: 'stockImage', source: 'builtin' },
  { name: 'provider', kind: 'stockImage', source: 'provider' },
] as const;

export function AssetsPage() {
  const { t, getName } = useLocale();
  const { parameters, q, page, updateParameters } = useListParameters();
  const { name: collectionName, ...scope } =
    COLLECTIONS.find(({ name }) => name === parameters.collection) ?? COLLECTIONS[0];
  const query = useAssetsQuery({ ...scope, q, page });
  const [isUploading, uploadDrawer] = useDisclosure();
  const [editedAsset, setEditedAsset] = useState<StaffAsset>();
  const isPhoto = scope.kind === 'stockImage';
  return (
    <Page
      title={t('common.navigation.assets')}
      description={t('catalog.assets.description')}
      actions={
        <Button leftSection={<Upload size={16} />} onClick={uploadDrawer.open}>
          {t('catalog.assets.add')}
        </Button>
      }
    >
      <Group justify="space-between">
        <FilterChips
          label={t('catalog.kind')}
          options={COLLECTIONS.map(({ name }) => ({
            value: name,
            label: t(`catalog.assets.collections.${name}`),
          }))}
          value={collectionName}
          onChange={collection => updateParameters({ collection })}
        />
        <SearchField
          label={t('catalog.search')}
          value={q}
          onSearch={text => updateParameters({ q: text })}
        />
      </Group>
      <PagedView query={query} skeleton="cards">
        {assets => (
          <CardGrid>
            {assets.map(asset => (
              <CatalogCard
                key={asset.id}
                picture={
                  <Picture
                    url={asset.thumbnailUrl}
                    style={isPhoto ? { objectFit: 'cover' } : { padding: '14%' }}
                  />
                }
                title={getName(asset)}
                subtitle={
                  isPhoto ? (
                    `${asset.widthPx} × ${asset.heightPx} px`
                  ) : (
                    <PaletteSwatches palette={asset.palette} maxCount={6} />
                  )
                }
                publication={asset}
                onOpen={() => setEditedAsset(asset)}
              />
            ))}
          </CardGrid>
        )}
      </PagedView>
      {isUploading && (
        <UploadDrawer
          {...scope}
          collectionName={t(`catalog.assets.collections.${collectionName}`)}
          onClose={uploadDrawer.close}
        />
      )}
      {editedAsset && <AssetDrawer asset={editedAsset} onClose={() => setEditedAsset(undefined)} />}
    </Page>
  );
}
