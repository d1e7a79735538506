import { MAX_DOCUMENT_SIDE_PX } from '@surimono/document';
import { z } from 'zod';
import { createIntegerInputSchema } from './inputNormalization';
import { PRODUCT_TYPES } from './products';

export const DIGITAL_FORMAT_GROUPS = [
  'squarePost',
  'portraitPost',
  'story',
  'videoThumbnail',
  'shortPost',
  'header',
  'phoneWallpaper',
  'adBanner',
  'otherBanners',
  'custom',
] as const;

/** The formats of a product are grouped under its type. */
export const formatGroupSchema = z.enum([...DIGITAL_FORMAT_GROUPS, ...PRODUCT_TYPES]);

/** A design of this format has its own size, in its document. */
export const CUSTOM_FORMAT_KEY = 'custom';

export const formatSchema = z.object({
  id: z.uuid(),
  /** Stable across installations, such as `square-post` or `tote-200x260`. */
  key: z.string(),
  kind: z.enum(['digital', 'product']),
  group: formatGroupSchema,
  name: z.string(),
  nameJa: z.string(),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  productId: z.uuid().nullable(),
});

export const formatListSchema = z.array(formatSchema);

export const MIN_CUSTOM_SIDE_PX = 100;
export const MAX_CUSTOM_SIDE_PX = MAX_DOCUMENT_SIDE_PX;

const customSideSchema = createIntegerInputSchema(MIN_CUSTOM_SIDE_PX, MAX_CUSTOM_SIDE_PX);

/** The custom size form: typed text in, pixels out. */
export const customSizeSchema = z.object({ width: customSideSchema, height: customSideSchema });

export type CustomSize = z.infer<typeof customSizeSchema>;
export type FormatGroup = z.infer<typeof formatGroupSchema>;
export type Format = z.infer<typeof formatSchema>;
