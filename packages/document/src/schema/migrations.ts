import { z } from 'zod';
import { DocumentError } from '../errors';

const versionedDocumentSchema = z.looseObject({ schemaVersion: z.int().positive() });

type VersionedDocument = z.infer<typeof versionedDocumentSchema>;

/** Converts the fields of one schema version to those of the next. */
type DocumentMigration = (document: VersionedDocument) => Record<string, unknown>;

/** The entry at index `n` upgrades version `n + 1`, so the length is `CURRENT_SCHEMA_VERSION - 1`. */
export const DOCUMENT_MIGRATIONS: readonly DocumentMigration[] = [];

/** Upgrades `input` to the version after the last of `migrations`, without validating its fields. */
export function migrateDocument(
  input: unknown,
  migrations: readonly DocumentMigration[] = DOCUMENT_MIGRATIONS,
): VersionedDocument {
  const result = versionedDocumentSchema.safeParse(input);
  if (!result.success) {
    throw new DocumentError(
      'invalid_document',
      'document must be an object with a positive integer schemaVersion',
    );
  }
  const { schemaVersion } = result.data;
  const latestVersion = migrations.length + 1;
  if (schemaVersion > latestVersion) {
    throw new DocumentError(
      'unsupported_schema_version',
      `schemaVersion ${schemaVersion} is newer than the supported version ${latestVersion}`,
    );
  }
  return migrations
    .slice(schemaVersion - 1)
    .reduce<VersionedDocument>(
      (document, migrate) => ({ ...migrate(document), schemaVersion: document.schemaVersion + 1 }),
      result.data,
    );
}
