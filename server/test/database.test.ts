import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { prepareLookup } from '../src/database/batchedLookup';
import { createDatabase } from '../src/database/connection';
import { isQueryTimeout } from '../src/database/errors';
import { startCatalogServer } from './catalog/catalogServer';
import { putDesign } from './support/designs';

const { server } = await startCatalogServer();
afterAll(server.stop);

describe('prepareLookup', () => {
  const listNumbers = prepareLookup(
    ['integer', 'text'],
    (_database, count, label) =>
      sql`(select n, ${label} as label from generate_series(1, ${count}) as n order by n desc)`,
  );

  test('gives each of 40 concurrent calls its own rows, in order, with 3 queries', async () => {
    let queryCount = 0;
    const database = server.database.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        queryCount += 1;
        return result;
      },
    });
    const calls = Array.from({ length: 40 }, (_, index) => [index % 4, `"桜\\${index}', {}`]);
    expect(await Promise.all(calls.map(call => listNumbers(database, ...call)))).toEqual(
      calls.map(([count, label]) =>
        Array.from({ length: count }, (_, index) => ({ n: count - index, label })),
      ),
    );
    expect(queryCount).toBe(3);
  });

  test('passes each call its own text array and boolean', async () => {
    const echoValues = prepareLookup(
      ['text[]', 'boolean'],
      (_database, words, flag) => sql`(select ${words} as words, ${flag} as flag)`,
    );
    const calls = [
      { words: [], flag: true },
      { words: ['NULL', '', '"桜\\', '{a,b}'], flag: false },
    ];
    const results = await Promise.all(
      calls.map(({ words, flag }) => echoValues(server.database, words, flag)),
    );
    expect(results.flat()).toEqual(calls);
  });

  test('fails only the calls whose values PostgreSQL refuses', async () => {
    const results = await Promise.allSettled([
      listNumbers(server.database, 1, 'a\0'),
      listNumbers(server.database, 1, 'valid'),
      listNumbers(server.database, 2 ** 40, 'a'),
    ]);
    expect(results).toMatchObject([
      { reason: { code: '22P05' } },
      { value: [{ label: 'valid' }] },
      { reason: { code: '22003' } },
    ]);
  });

  test('keeps the calls of a transaction apart from concurrent ones', async () => {
    const { user } = await server.createUser({ displayName: 'Committed' });
    const selectName = prepareLookup(['uuid'], (database, id) =>
      database.selectFrom('users').select('displayName').where('id', '=', id),
    );
    const rows = await server.database.transaction().execute(async transaction => {
      await transaction.updateTable('users').set({ displayName: 'Uncommitted' }).execute();
      return Promise.all([selectName(transaction, user.id), selectName(server.database, user.id)]);
    });
    expect(rows.flat()).toEqual([{ displayName: 'Uncommitted' }, { displayName: 'Committed' }]);
  });

  test("concurrent members each get their own design, and 404 for another's", async () => {
    const members = await Promise.all([1, 2, 3].map(() => server.createUser()));
    const ids = await Promise.all(members.map(async member => (await putDesign(member)).body.id));
    const responses = await Promise.all(
      members.flatMap(member => ids.map(id => member.get(`/designs/${id}`))),
    );
    expect(responses.map(({ body }) => body.id ?? body.code)).toEqual(
      ids.flatMap(ownId => ids.map(id => (id === ownId ? id : 'not_found'))),
    );
  });
});

test('a query that exceeds queryTimeoutMs is canceled, and its connection stays usable', async () => {
  const { configuration, logger } = server.dependencies;
  const database = createDatabase(
    { ...configuration.database, poolSize: 1, queryTimeoutMs: 2000 },
    logger,
  );
  onTestFinished(() => database.destroy());
  await expect(sql`select pg_sleep(3600)`.execute(database)).rejects.toSatisfy(isQueryTimeout);
  expect((await sql`select 1 as n`.execute(database)).rows).toEqual([{ n: 1 }]);
});
