import type {
  AssetCategory,
  AssetKind,
  AssetSource,
  ColorFamily,
} from '@surimono/contracts/assets';
import type { EffectPreset } from '@surimono/contracts/effectPresets';
import type { Format } from '@surimono/contracts/formats';
import type { Product, ProductVariant } from '@surimono/contracts/products';
import type { Artwork, DesignDocument } from '@surimono/document';
import type { Generated } from 'kysely';

interface Positioned {
  /** Display order. */
  position: Generated<number>;
}

export interface Publication {
  /** Null for a draft, and in the future while scheduled. */
  publishedAt: Date | null;
  withdrawnAt: Date | null;
}

export type StoredAssetKind = Exclude<AssetKind, 'font'>;

export interface CatalogTables {
  products: Omit<Product, 'variants'> & Positioned;
  productVariants: ProductVariant & Positioned;
  formats: Format & Positioned;
  assets: Publication & {
    id: string;
    /** SHA-256 of the file that the asset was made from, if any. */
    contentHash: string | null;
    kind: StoredAssetKind;
    source: AssetSource;
    name: string;
    nameJa: string;
    tags: string[];
    category: string | null;
    creator: string | null;
    license: string | null;
    provider: string | null;
    sourceUrl: string | null;
    widthPx: number;
    heightPx: number;
    dominantColor: string;
    colorFamilies: ColorFamily[];
    /** Set for a `stockImage`; every other kind has `artwork` instead. */
    storagePath: string | null;
    artwork: Artwork | null;
  };
  assetCategories: AssetCategory & Positioned & { kind: StoredAssetKind; keywords: string[] };
  templates: Publication & {
    id: string;
    formatId: string;
    variantId: string | null;
    title: string;
    titleJa: string;
    tags: string[];
    documentJson: DesignDocument;
    widthPx: number;
    heightPx: number;
    /** Null until the worker has rendered it; the template is not listed before then. */
    previewPath: string | null;
    dominantColor: Generated<string>;
  };
  favourites: { userId: string; templateId: string; createdAt: Generated<Date> };
  effectPresets: Pick<EffectPreset, keyof EffectPreset> & Positioned & Publication;
  searchSynonyms: {
    key: string;
    terms: string[];
    termKeys: string[];
    narrowerTerms: Generated<string[]>;
  };
  /** A trigger on every catalog table except `favourites` increments one of these rows. */
  catalogWriteCounters: { id: number; writeCount: number };
  searchVocabulary: { scope: string; word: string; spelling: string; frequency: number };
  /** One row per asset or template, with its id. A lower rank is listed first. */
  searchEntries: { id: string; rank: number; visibleFrom: Date | null; lexemes: string };
}
