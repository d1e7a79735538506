import { colorSchema, documentSchema } from '@surimono/document';
import { z } from 'zod';
import { idSchema } from './fields';
import { formatGroupSchema } from './formats';
import { createPageSchema, pageQuerySchema } from './paging';
import { allowEmptyParameter } from './queryParameters';
import { searchQuerySchema } from './search';

export const templateSchema = z.object({
  id: z.uuid(),
  formatId: z.uuid(),
  title: z.string(),
  titleJa: z.string(),
  /** English and Japanese tags in one list. */
  tags: z.array(z.string()),
  /** The artwork alone, with alpha, at a long edge of at most 1280 px. */
  previewUrl: z.string(),
  /** The same image at a long edge of at most 400 px. */
  thumbnailUrl: z.string(),
  previewPath: z.string(),
  dominantColor: colorSchema,
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  /** For a product template, the variant whose color the artwork was made for. */
  variantId: z.uuid().nullable(),
  publishedAt: z.iso.datetime(),
  /** True for 14 days after `publishedAt`. */
  isNew: z.boolean(),
});

/** `GET /templates/:id` */
export const templateDetailSchema = templateSchema.extend({
  documentJson: documentSchema,
  similar: z.array(templateSchema),
});

/** `GET /templates` */
export const templateQuerySchema = z.object({
  page: allowEmptyParameter(pageQuerySchema.shape.page),
  q: searchQuerySchema,
  formatId: allowEmptyParameter(idSchema.optional()),
  group: allowEmptyParameter(formatGroupSchema.optional()),
});

export const templatePageSchema = createPageSchema(templateSchema);

export const templateSectionSchema = z.object({
  group: formatGroupSchema,
  templates: z.array(templateSchema),
});

/** `GET /templates/sections`: the first templates of each format group that has any. */
export const templateSectionListSchema = z.array(templateSectionSchema);

export type Template = z.infer<typeof templateSchema>;
export type TemplateDetail = z.infer<typeof templateDetailSchema>;
export type TemplateQuery = z.infer<typeof templateQuerySchema>;
export type TemplateSection = z.infer<typeof templateSectionSchema>;
