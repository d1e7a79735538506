import { assertDocumentByteSize } from './byteSize';
import { DocumentError } from './errors';
import { documentSchema, type DesignDocument } from './schema/document';
import { migrateDocument } from './schema/migrations';

/** Migrates and validates a stored or received `documentJson`. Throws `DocumentError`. */
export function parseDocument(input: unknown): DesignDocument {
  const result = documentSchema.safeParse(migrateDocument(input));
  if (!result.success) {
    const descriptions = result.error.issues
      .slice(0, 3)
      .map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new DocumentError('invalid_document', descriptions.join('; '));
  }
  assertDocumentByteSize(result.data);
  return result.data;
}
