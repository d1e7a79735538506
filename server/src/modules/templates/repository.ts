import { DIGITAL_FORMAT_GROUPS } from '@surimono/contracts/formats';
import { PRODUCT_TYPES } from '@surimono/contracts/products';
import type { Template, TemplateDetail, TemplateSection } from '@surimono/contracts/templates';
import { type InferResult, type NotNull, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { addToNow, formatTimestamp } from '../../database/time';
import { getMediaUrl } from '../catalog/mediaUrls';

const NEW_TEMPLATE_DAYS = 14;
const SECTION_LENGTH = 10;
/** Digital formats alternate with products, so that both are near the top of Home. */
const SECTION_ORDER = DIGITAL_FORMAT_GROUPS.flatMap((group, index) => [
  group,
  ...PRODUCT_TYPES.slice(index, index + 1),
]);
const SIMILAR_TEMPLATE_COUNT = 10;
/** A template of the same format group is as similar as one that shares this many tags. */
const SAME_GROUP_SCORE = 3;

/** Selects templates without their documents. The caller must restrict it to published ones. */
export function selectTemplates(database: Database) {
  return database
    .selectFrom('templates')
    .select([
      'templates.id',
      'templates.widthPx',
      'templates.heightPx',
      'formatId',
      'variantId',
      'title',
      'titleJa',
      'tags',
      'previewPath',
      'dominantColor',
      formatTimestamp('publishedAt').as('publishedAt'),
      sql<boolean>`published_at > ${addToNow(-NEW_TEMPLATE_DAYS, 'days')}`.as('isNew'),
    ])
    .$narrowType<{ previewPath: NotNull }>();
}

export function selectPublishedTemplates(database: Database) {
  return selectTemplates(database)
    .innerJoin('searchEntries', 'searchEntries.id', 'templates.id')
    .innerJoin('formats', 'formats.id', 'templates.formatId')
    .where('visibleFrom', '<=', sql<Date>`now()`)
    .select('group');
}

type PublishedTemplateRow = InferResult<ReturnType<typeof selectTemplates>>[number];

export function toTemplate(row: PublishedTemplateRow, publicUrl: string): Template {
  return {
    id: row.id,
    formatId: row.formatId,
    variantId: row.variantId,
    title: row.title,
    titleJa: row.titleJa,
    tags: row.tags,
    widthPx: row.widthPx,
    heightPx: row.heightPx,
    dominantColor: row.dominantColor,
    isNew: row.isNew,
    previewPath: row.previewPath,
    previewUrl: getMediaUrl(publicUrl, row.previewPath),
    thumbnailUrl: getMediaUrl(publicUrl, row.previewPath, 'thumbnail'),
    publishedAt: row.publishedAt,
  };
}

export async function isTemplatePublished(database: Database, id: string): Promise<boolean> {
  const row = await selectPublishedTemplates(database)
    .where('templates.id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

export async function findTemplateDetail(
  database: Database,
  id: string,
  publicUrl: string,
): Promise<TemplateDetail | null> {
  const row = await selectPublishedTemplates(database)
    .select('documentJson')
    .where('templates.id', '=', id)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const similarity = sql<number>`
    (select count(*) from unnest(tags) as tag where tag = any(${row.tags}))
    + ("group" = ${row.group})::integer * ${SAME_GROUP_SCORE}
  `;
  const similarRows = await selectPublishedTemplates(database)
    .where('templates.id', '!=', id)
    .where(similarity, '>', 0)
    .orderBy(similarity, 'desc')
    .orderBy('rank')
    .limit(SIMILAR_TEMPLATE_COUNT)
    .execute();
  return {
    ...toTemplate(row, publicUrl),
    documentJson: row.documentJson,
    similar: similarRows.map(similarRow => toTemplate(similarRow, publicUrl)),
  };
}

export async function listTemplateSections(
  database: Database,
  publicUrl: string,
): Promise<TemplateSection[]> {
  const numberedTemplates = selectPublishedTemplates(database)
    .select(sql<number>`row_number() over (partition by "group" order by rank)`.as('rowNumber'))
    .as('numberedTemplates');
  const rows = await database
    .selectFrom(numberedTemplates)
    .selectAll()
    .where('rowNumber', '<=', SECTION_LENGTH)
    .orderBy('rowNumber')
    .execute();
  return SECTION_ORDER.map(group => ({
    group,
    templates: rows.filter(row => row.group === group).map(row => toTemplate(row, publicUrl)),
  })).filter(section => section.templates.length > 0);
}
