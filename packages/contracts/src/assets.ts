import { artworkSchema, colorSchema } from '@surimono/document';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './paging';
import { allowEmptyParameter } from './queryParameters';
import { searchQuerySchema } from './search';

export const materialKindSchema = z.enum(['illustration', 'pattern', 'calligraphy']);
export const assetKindSchema = z.enum(['font', 'stockImage', ...materialKindSchema.options]);
export const assetSourceSchema = z.enum(['builtin', 'provider']);
export const orientationSchema = z.enum(['landscape', 'portrait', 'square']);
export const colorFamilySchema = z.enum([
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'brown',
  'white',
  'gray',
  'black',
]);

const commonFields = {
  id: z.uuid(),
  source: assetSourceSchema,
  name: z.string(),
  nameJa: z.string(),
  fileUrl: z.string(),
  recolourable: z.boolean(),
  /** The key of an `AssetCategory`. */
  category: z.string().nullable(),
  creator: z.string().nullable(),
  /** An SPDX identifier where one exists. */
  license: z.string().nullable(),
};

const visualFields = {
  ...commonFields,
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  dominantColor: colorSchema,
  thumbnailUrl: z.string(),
  tags: z.array(z.string()),
  provider: z.string().nullable(),
  sourceUrl: z.string().nullable(),
  /** The credit line, when the license requires attribution. Copy it to the layer's `credit`. */
  credit: z.string().nullable(),
};

export const photoAssetSchema = z.object({
  ...visualFields,
  kind: z.literal('stockImage'),
  /** The `imageRef` of a layer that shows this photo. */
  storagePath: z.string(),
});

/** A vector asset. The artwork of a pattern is one seamless tile. */
export const materialAssetSchema = z.object({
  ...visualFields,
  kind: materialKindSchema,
  artwork: artworkSchema,
});

/** Fonts are bundled with the app, so `fileUrl` is `bundle:<file name>`. */
export const fontAssetSchema = z.object({
  ...commonFields,
  kind: z.literal('font'),
  fontId: z.string(),
});

const assetSchema = z.discriminatedUnion('kind', [
  photoAssetSchema,
  materialAssetSchema,
  fontAssetSchema,
]);

export const assetPageSchema = createPageSchema(assetSchema);
export const photoPageSchema = createPageSchema(photoAssetSchema);
export const materialPageSchema = createPageSchema(materialAssetSchema);

/** Without `kind`, every kind except `font` is in scope. */
export const assetScopeSchema = z.object({
  kind: allowEmptyParameter(assetKindSchema.optional()),
  source: allowEmptyParameter(assetSourceSchema.default('builtin')),
});

/** `GET /assets` */
export const assetQuerySchema = z.object({
  ...assetScopeSchema.shape,
  page: allowEmptyParameter(pageQuerySchema.shape.page),
  q: searchQuerySchema,
  category: allowEmptyParameter(z.string().max(100).optional()),
  orientation: allowEmptyParameter(orientationSchema.optional()),
  color: allowEmptyParameter(colorFamilySchema.optional()),
});

export const assetCategorySchema = z.object({
  key: z.string(),
  name: z.string(),
  nameJa: z.string(),
});

/** `GET /assets/categories`: the categories that have an asset in the scope. */
export const assetCategoryListSchema = z.array(assetCategorySchema);

/** `GET /assets/suggestions`: completions of `q` that have a result in the scope. */
export const suggestionQuerySchema = assetScopeSchema.extend({ q: searchQuerySchema });
export const suggestionListSchema = z.array(z.string());

export type AssetKind = z.infer<typeof assetKindSchema>;
export type MaterialKind = z.infer<typeof materialKindSchema>;
export type AssetSource = z.infer<typeof assetSourceSchema>;
export type Orientation = z.infer<typeof orientationSchema>;
export type ColorFamily = z.infer<typeof colorFamilySchema>;
export type PhotoAsset = z.infer<typeof photoAssetSchema>;
export type MaterialAsset = z.infer<typeof materialAssetSchema>;
export type FontAsset = z.infer<typeof fontAssetSchema>;
export type AssetScope = z.infer<typeof assetScopeSchema>;
export type AssetQuery = z.infer<typeof assetQuerySchema>;
export type AssetCategory = z.infer<typeof assetCategorySchema>;
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;
