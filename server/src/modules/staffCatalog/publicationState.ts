import type { PublicationFields, PublicationState } from '@surimono/contracts/staff/publication';
import type { Database } from '../../database/connection';
import type { Publication } from '../../database/tables/catalog';
import { createPublication } from '../catalog/publication';

function getPublicationState({ publishedAt, withdrawnAt }: Publication): PublicationState {
  if (withdrawnAt) {
    return 'withdrawn';
  }
  if (!publishedAt) {
    return 'draft';
  }
  return publishedAt > new Date() ? 'scheduled' : 'published';
}

export function toPublicationFields(publication: Publication): Required<PublicationFields> {
  return {
    state: getPublicationState(publication),
    publishedAt: publication.publishedAt?.toISOString() ?? null,
  };
}

/** An item that was published before keeps that date, so that an edit does not mark it as new. */
export function resolvePublication(
  { state, publishedAt }: PublicationFields,
  current?: Publication,
): Publication {
  const now = new Date();
  const pastDate = current?.publishedAt && current.publishedAt <= now ? current.publishedAt : null;
  switch (state) {
    case 'draft':
      return createPublication(null);
    case 'scheduled':
      return createPublication(publishedAt ? new Date(publishedAt) : null);
    case 'published':
      return createPublication(pastDate ?? now);
    case 'withdrawn':
      return { publishedAt: pastDate, withdrawnAt: current?.withdrawnAt ?? now };
  }
}

export function findPublication(
  database: Database,
  table: 'assets' | 'templates',
  id: string,
): Promise<Publication | undefined> {
  return database
    .selectFrom(table)
    .select(['publishedAt', 'withdrawnAt'])
    .where('id', '=', id)
    .executeTakeFirst();
}
