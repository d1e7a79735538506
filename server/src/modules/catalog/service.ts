import { type AssetQuery, assetQuerySchema } from '@surimono/contracts/assets';
import type { EffectPresetInput } from '@surimono/contracts/effectPresets';
import type { StoredAssetKind } from '../../database/tables/catalog';
import type { Stores } from '../../stores';
import { insertCategories } from '../assets/categories';
import { findAssets } from '../assets/repository';
import { searchAssets } from '../assets/search';
import { addMaterials, addPhoto } from '../assets/service';
import { insertEffectPresets } from '../effectPresets/repository';
import { insertFormats, listFormats } from '../formats/repository';
import { listProducts } from '../products/repository';
import { addProduct } from '../products/service';
import { insertSynonymGroups } from '../search/synonyms';
import { addTemplate } from '../templates/service';
import { getCatalogId } from './ids';
import type {
  CategoryInput,
  DigitalFormatInput,
  MaterialInput,
  PhotoInput,
  ProductInput,
  SynonymGroupInput,
  TemplateInput,
} from './inputs';
import { findMissingKeys } from './missingKeys';

/** An operator command has no public address, so the URLs that it reads are relative. */
const RELATIVE_BASE_URL = '';

/**
 * The interface through which content is seeded. Every `add` method skips a key that exists, so
 * that a repeated seed leaves staff edits alone. Items are listed in the order of their addition.
 */
export function createCatalogService(stores: Stores) {
  const { database } = stores;
  return {
    addDigitalFormats: (formats: readonly DigitalFormatInput[]) =>
      insertFormats(
        database,
        formats.map(format => ({ ...format, kind: 'digital', productId: null })),
      ),
    addProduct: (product: ProductInput) => addProduct(database, product),
    addSynonyms: (groups: readonly SynonymGroupInput[]) => insertSynonymGroups(database, groups),
    addCategories: (categories: readonly CategoryInput[]) => insertCategories(database, categories),
    addEffectPresets: (presets: readonly EffectPresetInput[]) =>
      insertEffectPresets(database, presets),
    addMaterials: (materials: readonly MaterialInput[]) => addMaterials(database, materials),
    addPhoto: (photo: PhotoInput) => addPhoto(stores, photo),
    addTemplate: (template: TemplateInput) => addTemplate(database, template),

    findMissingAssetKeys: (keys: readonly string[]) => findMissingKeys(database, 'asset', keys),
    findMissingTemplateKeys: (keys: readonly string[]) =>
      findMissingKeys(database, 'template', keys),
    listFormats: () => listFormats(database),
    listProducts: () => listProducts(database),
    async findAsset(key: string) {
      const [asset] = await findAssets(database, [getCatalogId('asset', key)], RELATIVE_BASE_URL);
      return asset ?? null;
    },
    searchAssets: (query: Partial<AssetQuery> & { kind: StoredAssetKind }) =>
      searchAssets(database, assetQuerySchema.parse(query), RELATIVE_BASE_URL),
  };
}

export type CatalogService = ReturnType<typeof createCatalogService>;
