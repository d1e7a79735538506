import { CUSTOM_FORMAT_KEY, type Format } from '@surimono/contracts/formats';
import type { TemplateQuery } from '@surimono/contracts/templates';
import { type DesignDocument, listImageRefs, parseDocument } from '@surimono/document';
import { type Selectable, sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import type { CatalogTables, Publication } from '../../database/tables/catalog';
import { ApiError } from '../../http/apiError';
import { enqueueJob } from '../../jobs/queue';
import { getCatalogId } from '../catalog/ids';
import type { TemplateInput } from '../catalog/inputs';
import { createPublication, getVisibleFrom } from '../catalog/publication';
import { findFormat } from '../formats/repository';
import { isCatalogPath } from '../media/paths';
import { saveEntries } from '../search/entries';
import { type EntryFilter, matchAttributes } from '../search/matches';
import { prepareSearch } from '../search/service';
import { selectTemplates, toTemplate } from './repository';

type TemplateRow = Selectable<CatalogTables['templates']>;

type TemplateChanges = Partial<
  Pick<TemplateRow, 'title' | 'titleJa' | 'tags' | 'previewPath' | 'dominantColor'> & Publication
>;

const TEMPLATE_SCOPE = 'template';
/** Previews run after other work, so that a seed does not delay payments or mail. */
const PREVIEW_JOB_OPTIONS = { priority: 10 };

async function getFormat(database: Database, id: string): Promise<Format> {
  const format = await findFormat(database, id);
  if (!format) {
    throw new ApiError('not_found', `No format has id ${id}`);
  }
  return format;
}

async function indexTemplate(
  transaction: Transaction,
  row: TemplateRow,
  placement?: TemplateInput['placement'],
): Promise<void> {
  const format = await getFormat(transaction, row.formatId);
  await saveEntries(transaction, [
    {
      id: row.id,
      scope: TEMPLATE_SCOPE,
      titles: [row.title, row.titleJa],
      keywords: [...row.tags, format.name, format.nameJa, format.group],
      attributes: { formatId: [format.id], group: [format.group] },
      visibleFrom: row.previewPath ? getVisibleFrom(row) : null,
      placement,
    },
  ]);
}

function assertPublishable(document: DesignDocument, format: Format): void {
  const { width, height } = document;
  if (
    format.key !== CUSTOM_FORMAT_KEY &&
    (width !== format.widthPx || height !== format.heightPx)
  ) {
    throw new ApiError(
      'invalid_request',
      `document is ${width}x${height} but format ${format.key} is ${format.widthPx}x${format.heightPx}`,
    );
  }
  const privateImageRef = listImageRefs(document).find(imageRef => !isCatalogPath(imageRef));
  if (privateImageRef) {
    throw new ApiError('invalid_request', `imageRef "${privateImageRef}" is not a catalog file`);
  }
}

async function findVariantId(database: Database, format: Format, colour?: string) {
  const variants = await database
    .selectFrom('productVariants')
    .select(['id', 'colour'])
    .where('formatId', '=', format.id)
    .orderBy('position')
    .execute();
  return (variants.find(variant => variant.colour === colour) ?? variants[0])?.id ?? null;
}

/** Adds a template and queues its preview. Returns false if the key exists. */
export async function addTemplate(database: Database, template: TemplateInput): Promise<boolean> {
  const format = await getFormat(database, getCatalogId('format', template.formatKey));
  const document = parseDocument(template.document);
  assertPublishable(document, format);
  return database.transaction().execute(async transaction => {
    const row = await transaction
      .insertInto('templates')
      .values({
        ...createPublication(template.publishedAt),
        id: getCatalogId('template', template.key),
        formatId: format.id,
        variantId: await findVariantId(transaction, format, template.colour),
        title: template.title,
        titleJa: template.titleJa,
        tags: [...new Set(template.tags)],
        documentJson: document,
        widthPx: document.width,
        heightPx: document.height,
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (row) {
      await indexTemplate(transaction, row, template.placement);
      await enqueueJob(
        transaction,
        'renderTemplatePreview',
        { templateId: row.id },
        PREVIEW_JOB_OPTIONS,
      );
    }
    return row !== undefined;
  });
}

/** Edits, schedules or withdraws a template. Designs made from it are copies and do not change. */
export function updateTemplate(database: Database, id: string, changes: TemplateChanges) {
  return database.transaction().execute(async transaction => {
    const row = await transaction
      .updateTable('templates')
      .set(changes)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `No template has id ${id}`));
    await indexTemplate(transaction, row);
    return row;
  });
}

export function buildTemplateFilter({ formatId, group }: TemplateQuery): EntryFilter {
  return { scopes: [TEMPLATE_SCOPE], conditions: matchAttributes({ formatId, group }) };
}

const searchTemplateRows = prepareSearch((database, ids) =>
  selectTemplates(database).where('id', '=', sql<string>`any(${ids})`),
);

export async function searchTemplates(database: Database, query: TemplateQuery, publicUrl: string) {
  const { items, next } = await searchTemplateRows(database, buildTemplateFilter(query), query);
  return { items: items.map(row => toTemplate(row, publicUrl)), next };
}
