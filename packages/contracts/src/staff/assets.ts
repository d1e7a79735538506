import { colorSchema } from '@surimono/document';
import { z } from 'zod';
import { assetKindSchema, assetQuerySchema, assetSourceSchema, photoAssetSchema } from '../assets';
import { createPageSchema } from '../paging';
import { catalogNameSchema, termListSchema } from './catalogFields';
import { publicationSchema, requireScheduleTime } from './publication';

export const uploadableKindSchema = assetKindSchema.exclude(['font']);

export const staffAssetSchema = photoAssetSchema.omit({ storagePath: true }).extend({
  ...publicationSchema.shape,
  kind: uploadableKindSchema,
  /** Empty for a photo. */
  palette: z.array(colorSchema),
});

/** `GET /staff/assets` */
export const staffAssetQuerySchema = assetQuerySchema.extend({ kind: uploadableKindSchema });
export const staffAssetPageSchema = createPageSchema(staffAssetSchema);

const optionalTextSchema = z.string().trim().max(500).default('');

/** What the files of one upload share. An empty text is an absent value. */
const assetDetailsSchema = publicationSchema.extend({
  tags: termListSchema,
  category: optionalTextSchema,
  source: assetSourceSchema.default('builtin'),
  creator: optionalTextSchema,
  license: optionalTextSchema,
  provider: optionalTextSchema,
  sourceUrl: z.union([z.literal(''), z.url({ protocol: /^https?$/ }).max(2000)]).default(''),
});

const assetFieldsSchema = assetDetailsSchema.extend({
  name: catalogNameSchema,
  nameJa: catalogNameSchema,
});

export const sharedAssetDetailsSchema = requireScheduleTime(assetDetailsSchema);

/** `PUT /staff/assets/:id` */
export const assetChangesSchema = requireScheduleTime(assetFieldsSchema);

/** The query of `POST /staff/assets`, with the multipart field `file`. `tags` is repeated per tag. */
export const newAssetSchema = requireScheduleTime(
  assetFieldsSchema.extend({
    kind: uploadableKindSchema,
    tags: z.preprocess(tags => [tags].flat(), termListSchema).default([]),
  }),
);

/** `POST /staff/assets/preview`, with an SVG in the multipart field `file`: how the app would draw it. */
export const artworkPreviewSchema = z.object({ svg: z.string(), palette: z.array(colorSchema) });

export type UploadableKind = z.infer<typeof uploadableKindSchema>;
export type StaffAsset = z.infer<typeof staffAssetSchema>;
export type StaffAssetQuery = z.infer<typeof staffAssetQuerySchema>;
export type SharedAssetDetails = z.infer<typeof sharedAssetDetailsSchema>;
export type AssetChanges = z.infer<typeof assetChangesSchema>;
export type NewAsset = z.infer<typeof newAssetSchema>;
