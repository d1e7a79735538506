import type { Page } from '@surimono/contracts/paging';
import type { NewTemplate, StaffTemplate } from '@surimono/contracts/staff/templates';
import type { TemplateQuery } from '@surimono/contracts/templates';
import { type DesignDocument, listImageRefs, replaceImageRef } from '@surimono/document';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Storage } from '../../adapters/storage';
import type { Database } from '../../database/connection';
import { computeDigest } from '../../digest';
import { ApiError } from '../../http/apiError';
import type { Stores } from '../../stores';
import { createDesignNotFoundError } from '../designs/repository';
import { isCatalogPath } from '../media/paths';
import { sortByIds } from '../search/matches';
import { addTemplate, buildTemplateFilter } from '../templates/service';
import { resolvePublication, toPublicationFields } from './publicationState';
import { searchIds } from './searchIds';

export async function searchStaffTemplates(
  database: Database,
  query: TemplateQuery,
): Promise<Page<StaffTemplate>> {
  const { ids, next } = await searchIds(database, buildTemplateFilter(query), query);
  const rows = await database
    .selectFrom('templates')
    .select(['id', 'formatId', 'variantId', 'title', 'titleJa', 'tags', 'previewPath'])
    .select(['publishedAt', 'withdrawnAt'])
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  return {
    items: sortByIds(rows, ids).map(row => ({ ...row, ...toPublicationFields(row) })),
    next,
  };
}

/** Copies private images into the public catalog. The uncut original of a cut-out is not published. */
async function copyImagesToCatalog(
  storage: Storage,
  source: DesignDocument,
): Promise<DesignDocument> {
  let document: DesignDocument = {
    ...source,
    layers: source.layers.map(layer =>
      layer.type === 'image' ? { ...layer, originalImageRef: null } : layer,
    ),
  };
  for (const imageRef of listImageRefs(document).filter(ref => !isCatalogPath(ref))) {
    const bytes = await storage.readFile(imageRef);
    if (!bytes) {
      throw new ApiError('upload_not_found', `No file has storage path ${imageRef}`);
    }
    const catalogPath = `catalog/templates/images/${computeDigest(bytes)}${path.extname(imageRef)}`;
    await storage.writeFile(catalogPath, bytes);
    document = replaceImageRef(document, imageRef, catalogPath);
  }
  return document;
}

export async function createTemplateFromDesign(
  { database, storage }: Stores,
  ownerId: string,
  request: NewTemplate,
): Promise<void> {
  const { designId, title, titleJa, tags } = request;
  const { documentJson, formatKey, colour } = await database
    .selectFrom('designs')
    .innerJoin('formats', 'formats.id', 'designs.formatId')
    .leftJoin('productVariants', 'productVariants.id', 'designs.variantId')
    .select(['documentJson', 'formats.key as formatKey', 'colour'])
    .where('designs.id', '=', designId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => createDesignNotFoundError(designId));
  await addTemplate(database, {
    key: `staff/${randomUUID()}`,
    placement: 'first',
    publishedAt: resolvePublication(request).publishedAt,
    formatKey,
    colour: colour ?? undefined,
    title,
    titleJa,
    tags,
    document: await copyImagesToCatalog(storage, documentJson),
  });
}
