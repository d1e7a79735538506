import type { Publication } from '../../database/tables/catalog';

/** Publishes at once unless `publishedAt` is given. */
export function createPublication(publishedAt: Date | null = new Date()): Publication {
  return { publishedAt, withdrawnAt: null };
}

/** Returns the time from which members see an item, or null for a draft or withdrawn one. */
export function getVisibleFrom({ publishedAt, withdrawnAt }: Publication): Date | null {
  return withdrawnAt ? null : publishedAt;
}
