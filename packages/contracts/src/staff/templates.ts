import { z } from 'zod';
import { idSchema } from '../fields';
import { createPageSchema } from '../paging';
import { templateSchema } from '../templates';
import { catalogNameSchema, termListSchema } from './catalogFields';
import { publicationSchema, requireScheduleTime } from './publication';

export const staffTemplateSchema = templateSchema
  .pick({ id: true, formatId: true, variantId: true, title: true, titleJa: true, tags: true })
  .extend({
    ...publicationSchema.shape,
    /** Null until the worker has rendered it. */
    previewPath: z.string().nullable(),
  });

/** `GET /staff/templates`, with the query of `GET /templates`. */
export const staffTemplatePageSchema = createPageSchema(staffTemplateSchema);

const templateFieldsSchema = publicationSchema.extend({
  title: catalogNameSchema,
  titleJa: catalogNameSchema,
  tags: termListSchema,
});

/** `PUT /staff/templates/:id` */
export const templateChangesSchema = requireScheduleTime(templateFieldsSchema);

/** `POST /staff/templates`. `designId` is a design of the caller. */
export const newTemplateSchema = requireScheduleTime(
  templateFieldsSchema.extend({ designId: idSchema }),
);

export type StaffTemplate = z.infer<typeof staffTemplateSchema>;
export type TemplateChanges = z.infer<typeof templateChangesSchema>;
export type NewTemplate = z.infer<typeof newTemplateSchema>;
