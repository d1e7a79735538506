import {
  synonymGroupSchema,
  synonymKeySchema,
  synonymPageSchema,
  type SynonymQuery,
  synonymQuerySchema,
} from '@surimono/contracts/staff/synonyms';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectPage } from '../../database/selectPage';
import type { Dependencies } from '../../dependencies';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { insertSynonymGroups } from '../search/synonyms';

const PAGE_SIZE = 50;

function searchSynonymGroups(database: Database, { q, page }: SynonymQuery) {
  const query = database
    .selectFrom('searchSynonyms')
    .select(['key', 'terms', 'narrowerTerms'])
    .where(sql`cardinality(terms)`, '>', 0)
    .where(
      sql`strpos(lower(array_to_string(terms || narrower_terms, '|')), lower(${q.normalize('NFKC')}))`,
      '>',
      0,
    )
    .orderBy(sql`lower(terms[1])`)
    .orderBy('key');
  return selectPage(query, { page, pageSize: PAGE_SIZE }, group => group);
}

export function registerSynonymRoutes(app: App, { database }: Dependencies): void {
  const config = { access: 'staff' } as const;

  app.get(
    '/staff/synonyms',
    { config, schema: { querystring: synonymQuerySchema, response: { 200: synonymPageSchema } } },
    ({ query }) => searchSynonymGroups(database, query),
  );

  app.put(
    '/staff/synonyms',
    { config, schema: { body: synonymGroupSchema, response: NO_CONTENT_RESPONSE } },
    async ({ body }, reply) => {
      await insertSynonymGroups(database, [body], { replacesExisting: true });
      return reply.status(204).send();
    },
  );

  app.delete(
    '/staff/synonyms',
    { config, schema: { querystring: synonymKeySchema, response: NO_CONTENT_RESPONSE } },
    async ({ query: { key } }, reply) => {
      // The emptied row stays, so that a later seed does not restore the group.
      await insertSynonymGroups(database, [{ key, terms: [], narrowerTerms: [] }], {
        replacesExisting: true,
      });
      return reply.status(204).send();
    },
  );
}
