import {
  assertDocumentByteSize,
  DocumentError,
  layerSchema,
  type DesignDocument,
  type Layer,
} from '@surimono/document';

/** Returns the layers of `next` that an edit of `previous` added or replaced. */
export function listChangedLayers(previous: DesignDocument, next: DesignDocument): Layer[] {
  const previousLayers = new Set(previous.layers);
  return next.layers.filter(layer => !previousLayers.has(layer));
}

/** Throws `DocumentError` if `next` could not be saved and opened again. */
export function assertValidEdit(previous: DesignDocument, next: DesignDocument): void {
  for (const layer of listChangedLayers(previous, next)) {
    const issue = layerSchema.safeParse(layer).error?.issues[0];
    if (issue) {
      throw new DocumentError(
        'invalid_document',
        `layer "${layer.id}", ${issue.path.join('.')}: ${issue.message}`,
      );
    }
  }
  assertDocumentByteSize(next);
}
