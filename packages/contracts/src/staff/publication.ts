import { z } from 'zod';
import { timestampSchema } from '../fields';

export const publicationStateSchema = z.enum(['draft', 'scheduled', 'published', 'withdrawn']);

/** In a request, `publishedAt` is read only when `state` is `scheduled`, which requires it. */
export const publicationSchema = z.object({
  state: publicationStateSchema,
  publishedAt: timestampSchema.nullish(),
});

export type PublicationState = z.infer<typeof publicationStateSchema>;
export type PublicationFields = z.infer<typeof publicationSchema>;

/** Adds the rule that a scheduled item has a time. */
export function requireScheduleTime<Schema extends z.ZodType<PublicationFields>>(schema: Schema) {
  return schema.refine(({ state, publishedAt }) => state !== 'scheduled' || Boolean(publishedAt), {
    path: ['publishedAt'],
    message: 'is required when state is scheduled',
  });
}
