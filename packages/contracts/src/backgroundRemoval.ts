import { z } from 'zod';
import { idSchema } from './fields';

export const BACKGROUND_REMOVAL_TIMEOUT_MS = 30_000;

/**
 * `POST /images/remove-background` takes one of the caller's images by `uploadId`, or a catalog
 * image by `storagePath`. It returns a new upload with the same aspect ratio.
 */
export const backgroundRemovalRequestSchema = z.union([
  z.object({ uploadId: idSchema }),
  z.object({ storagePath: z.string().startsWith('catalog/').max(500) }),
]);

export type BackgroundRemovalRequest = z.infer<typeof backgroundRemovalRequestSchema>;
