import type { AssetCategory, AssetSource, MaterialKind } from '@surimono/contracts/assets';
import type { Format } from '@surimono/contracts/formats';
import type { Product, ProductVariant } from '@surimono/contracts/products';
import type { Template } from '@surimono/contracts/templates';
import type { Artwork, DesignDocument } from '@surimono/document';
import type { StoredAssetKind } from '../../database/tables/catalog';

export type DigitalFormatInput = Omit<Format, 'id' | 'kind' | 'productId'>;
export type VariantInput = Omit<ProductVariant, 'id' | 'productId' | 'formatId'>;
export type ProductInput = Omit<Product, 'id' | 'variants'> & { variants: VariantInput[] };

export interface CategoryInput extends AssetCategory {
  kind: StoredAssetKind;
  /** An asset that matches a keyword is in the category, whatever its own `category`. */
  keywords?: string[];
}

export interface SynonymGroupInput {
  key: string;
  /** Words and phrases that find each other. */
  terms: string[];
  /** Also found by `terms`, but not the reverse: flower finds rose. */
  narrowerTerms?: string[];
}

interface ListingInput {
  /** Identifies the item for good: adding a key again changes nothing. */
  key: string;
  /** Default now. Null makes a draft, and a future time schedules it. */
  publishedAt?: Date | null;
  /** Whether the item is listed before or after the existing ones. Default `last`. */
  placement?: 'first' | 'last';
}

export interface AssetMetadata extends ListingInput {
  name: string;
  nameJa?: string;
  tags?: string[];
  category?: string;
  source?: AssetSource;
  creator?: string;
  license?: string;
  provider?: string;
  sourceUrl?: string;
}

export interface PhotoInput extends AssetMetadata {
  bytes: Buffer;
}

export interface MaterialInput extends AssetMetadata {
  kind: MaterialKind;
  artwork: Artwork;
  /** The digest of the source file. A material whose digest is already stored is not added. */
  contentHash?: string;
}

export interface TemplateInput extends ListingInput, Pick<Template, 'title' | 'titleJa' | 'tags'> {
  formatKey: string;
  document: DesignDocument;
  /** The product color that the artwork was made for. Default the format's first. */
  colour?: string;
}
