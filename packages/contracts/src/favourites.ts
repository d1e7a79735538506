import { z } from 'zod';
import { templateSchema } from './templates';

/** `PUT` and `DELETE /favourites/:templateId` are idempotent and return 204. */
export const favouriteSchema = z.object({
  userId: z.uuid(),
  templateId: z.uuid(),
  createdAt: z.iso.datetime(),
  template: templateSchema,
});

/** `GET /favourites`: every favourite whose template is published, newest first. */
export const favouriteListSchema = z.array(favouriteSchema);

export type Favourite = z.infer<typeof favouriteSchema>;
