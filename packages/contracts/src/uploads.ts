import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { allowEmptyParameter } from './queryParameters';

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 110_000_000;
export const MAX_IMAGE_EDGE_PX = 4000;

export const uploadErrorStatuses = {
  file_empty: 400,
  file_too_large: 413,
  too_many_pixels: 413,
  unsupported_file_type: 415,
  file_corrupt: 422,
  /** A referenced upload does not exist, is another member's, or has another purpose. */
  upload_not_found: 404,
} as const;

export const uploadPurposeSchema = z.enum(['image', 'chatAttachment', 'thumbnail', 'printRender']);

/** `POST /uploads`, with the multipart field `file`. */
export const uploadQuerySchema = z.object({
  purpose: allowEmptyParameter(uploadPurposeSchema.default('image')),
});

/** `GET /uploads?page=` lists the caller's images; `DELETE /uploads/:id` removes one from that list. */
export const uploadSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  storagePath: z.string(),
  widthPx: z.int(),
  heightPx: z.int(),
  bgRemoved: z.boolean(),
  createdAt: timestampSchema,
});

export const renditionSchema = z.enum(['thumbnail', 'proxy']);

/** `GET /media/<storagePath>`. A rendition is a WebP; without one, the original is returned. */
export const mediaQuerySchema = z.object({ rendition: renditionSchema.optional() });

export type UploadPurpose = z.infer<typeof uploadPurposeSchema>;
export type UserUpload = z.infer<typeof uploadSchema>;
export type Rendition = z.infer<typeof renditionSchema>;

export const RENDITION_EDGE_PX: Record<Rendition, number> = { thumbnail: 400, proxy: 1280 };

/** Returns the id in `uploads/<ownerId>/<id>.<extension>`, or null for any other path. */
export function parseUploadId(storagePath: string): string | null {
  return /^uploads\/[\da-f-]{36}\/([\da-f-]{36})\.\w+$/.exec(storagePath)?.[1] ?? null;
}
