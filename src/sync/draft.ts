import { designSchema } from '@surimono/contracts/designs';
import { listImageRefs, type DesignDocument } from '@surimono/document';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { refusalSchema } from './syncContext';

/** The local record of a design, without its document. */
export const draftSchema = designSchema
  .pick({
    id: true,
    formatId: true,
    variantId: true,
    title: true,
    favourite: true,
    updatedAt: true,
  })
  .extend({
    widthPx: z.int(),
    heightPx: z.int(),
    imageRefs: z.array(z.string()),
    /** Names the document's file, and changes with the document. */
    documentId: z.string(),
    /** A storage path or a local reference. */
    thumbnailRef: z.string().nullable().default(null),
    /** The `documentId` that the thumbnail shows. */
    thumbnailDocumentId: z.string().nullable().default(null),
    /** Increases with each local edit. */
    revision: z.int().default(0),
    /** The server has not acknowledged `revision`. */
    localDirty: z.boolean().default(false),
    isFavouriteDirty: z.boolean().default(false),
    /** Deleted here; the record stays until the server acknowledges it. */
    isDeleted: z.boolean().default(false),
    /** The server has another version, which could not be applied when it arrived. */
    isStale: z.boolean().default(false),
    /** The server version that the local one derives from, and the hash of its document. */
    baseUpdatedAt: z.string().nullable().default(null),
    baseDocumentHash: z.string().nullable().default(null),
    /** Why the server refused `revision`. */
    refusal: refusalSchema.nullable().default(null),
  });

export type Draft = z.infer<typeof draftSchema>;

/** Returns the draft fields for a new version of its document. */
export function describeDocument(document: DesignDocument) {
  return {
    documentId: createUuid(),
    widthPx: document.width,
    heightPx: document.height,
    imageRefs: listImageRefs(document),
  };
}
