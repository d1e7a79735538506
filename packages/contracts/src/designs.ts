import { documentSchema } from '@surimono/document';
import { z } from 'zod';
import { createTextSchema, idSchema, storagePathSchema, timestampSchema } from './fields';

export const MAX_TITLE_LENGTH = 200;
export const CONFLICT_COPY_SUFFIX = ' (conflict copy)';

export const designErrorStatuses = {
  /** The design stays deleted. `details.conflictCopyId` is the design that keeps the edit, or null. */
  design_deleted: 409,
  document_too_large: 413,
  /** `formatId` or `variantId` does not exist. */
  unknown_format: 422,
} as const;

export const designTitleSchema = createTextSchema(MAX_TITLE_LENGTH);

export const designSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  formatId: idSchema,
  variantId: idSchema.nullable(),
  title: z.string(),
  documentJson: documentSchema,
  /** Depends on `documentJson` alone. */
  documentHash: z.string(),
  thumbnailPath: z.string().nullable(),
  favourite: z.boolean(),
  /** On a conflict copy, the design that it diverged from. */
  conflictSourceId: idSchema.nullable(),
  /** Strictly increases with each stored version, so it identifies the version. */
  updatedAt: timestampSchema,
});

const writeOriginFields = {
  /** `updatedAt` of the server version that the device last received. */
  baseUpdatedAt: timestampSchema.nullish(),
  deviceId: z.string().min(1).max(100).nullish(),
};

/** `PUT /designs/:id` */
export const saveDesignRequestSchema = z.object({
  formatId: idSchema,
  variantId: idSchema.nullish(),
  title: designTitleSchema,
  documentJson: documentSchema,
  /** Omit to keep the stored thumbnail. */
  thumbnailPath: storagePathSchema.nullish(),
  updatedAt: timestampSchema,
  ...writeOriginFields,
  /**
   * Increases with each edit of this design on this device, and never restarts. A request whose
   * revision is not above the last one received is a retry or was superseded, and changes nothing.
   */
  deviceRevision: z.int().nonnegative().optional(),
});

/** The winning version, and the design that this request created for the other one. */
export const saveDesignResponseSchema = designSchema.extend({
  conflictCopyId: idSchema.nullable(),
});

/**
 * `DELETE /designs/:id`. With these fields, a version that another device stored after
 * `baseUpdatedAt` survives as a conflict copy, and an id that was never stored gets a tombstone.
 */
export const deleteDesignQuerySchema = z.object(writeOriginFields);

/** `PUT /designs/:id/favourite`: 204. It leaves `updatedAt` alone, so it never conflicts. */
export const setDesignFavouriteRequestSchema = z.object({ favourite: z.boolean() });

/** `GET /designs/changes`. Start at cursor 0. */
export const designChangesQuerySchema = z.object({
  cursor: z.coerce.number().int().nonnegative().default(0),
});

/** The current state of the designs that changed after the cursor, in commit order. */
export const designChangesSchema = z.object({
  designs: z.array(designSchema),
  deletedIds: z.array(idSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
});

export type Design = z.infer<typeof designSchema>;
export type SaveDesignRequest = z.infer<typeof saveDesignRequestSchema>;
export type SaveDesignResponse = z.infer<typeof saveDesignResponseSchema>;
export type DeleteDesignQuery = z.infer<typeof deleteDesignQuerySchema>;
export type DesignChanges = z.infer<typeof designChangesSchema>;
