import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { updateAsset } from '../../src/modules/assets/service';
import { insertSynonymGroups } from '../../src/modules/search/synonyms';
import { createSolidImage } from '../support/images';
import { requireBody } from '../support/testClient';
import { SQUARE_ARTWORK, startCatalogServer } from './catalogServer';

const { server, catalog, member, listAll } = await startCatalogServer();
afterAll(server.stop);

function addMaterials(names: string[], fields = {}) {
  return catalog.addMaterials(
    names.map(name => ({
      key: name,
      name,
      kind: 'illustration',
      artwork: SQUARE_ARTWORK,
      ...fields,
    })),
  );
}

async function searchNames(q: string, parameters = {}) {
  const assets = await listAll('/assets', { kind: 'illustration', q, ...parameters });
  return assets.map(asset => asset.name);
}

await addMaterials(['Paw prints'], { tags: ['cat'] });
await addMaterials([
  ...['三毛猫', 'Sleeping cats', 'ネコの顔', 'くろねこ', 'Maneki-neko', 'Black dog', '黒い猫'],
  ...['東京都', '京都府', 'Kyoto at night', '京都の紅葉', '青森県', '深い森'],
  ...['桜', 'Sunflower', 'Sun', '赤い花', 'Flower bed', '花火大会'],
  ...['かわいい雲', '川の橋', 'Anime girl', 'Onomichi', 'Chōchin', "Rock 'n' roll & R:B"],
]);

describe('matching', () => {
  test.each(['猫', 'ねこ', 'ネコ', 'ﾈｺ', 'neko', 'cat', 'Cats', 'ＣＡＴ'])(
    '%s finds every cat',
    async q => {
      expect((await searchNames(q)).sort()).toEqual(
        [
          'Paw prints',
          '三毛猫',
          'Sleeping cats',
          'ネコの顔',
          'くろねこ',
          'Maneki-neko',
          '黒い猫',
        ].sort(),
      );
    },
  );

  test.each([
    'さくら',
    'sakura',
    'cherry blossom',
    'Cherry Blossoms',
    'cherry blo',
    'さく',
    'さくｒ',
    '桜の写真',
    'sakura photos',
    'chery blosom',
  ])('%s finds an asset titled only 桜', async q => {
    expect(await searchNames(q)).toEqual(['桜']);
  });

  test.each([
    ['black cat', ['黒い猫']],
    ['犬　黒', ['Black dog']],
    ['京都の夜', ['Kyoto at night']],
    ['autumn leaves in Kyoto', ['京都の紅葉']],
    ['sunfl', ['Sunflower']],
    ['brigde', ['川の橋']],
    ['おのみち', ['Onomichi']],
    ['chochin', ['Chōchin']],
    ['kyoto', ['Kyoto at night', '京都府', '京都の紅葉']],
    ['forest', ['深い森']],
    ['river', ['川の橋']],
    ['anime', ['Anime girl']],
    ['black animal', ['Black dog', '黒い猫']],
    ['zzzzqq', []],
  ])('%s finds %j', async (q, expected) => {
    expect(await searchNames(q)).toEqual(expected);
  });

  test.each([
    ['cute cat', 'cat'],
    ['かわいい猫', '猫'],
    ['猫 かわいい', '猫'],
    ['cat zzzzqq', 'cat'],
    ['fluffy black cat', 'black cat'],
    ['zzzzqq flowr', 'flower'],
  ])('answers %s, which nothing matches in full, as %s', async (q, reducedQuery) => {
    const expectedNames = await searchNames(reducedQuery);
    expect(expectedNames).not.toEqual([]);
    expect(await searchNames(q)).toEqual(expectedNames);
  });

  test.each(['flowr', 'folwer', 'flowerr', 'flowrs'])('corrects %s to flower', async q => {
    expect(await searchNames(q)).toEqual(['Flower bed', '桜', 'Sunflower', '赤い花']);
  });

  test.each([
    ['!dog', ['Black dog']],
    ['"black" -dog:*', ['Black dog']],
    ['cat | dog', ['Black dog']],
    ["rock 'n' roll & r:b", ["Rock 'n' roll & R:B"]],
    ['%', []],
    ['#scope=illustration/builtin', []],
  ])('reads %s as plain text', async (q, expected) => {
    expect(await searchNames(q)).toEqual(expected);
  });

  test('answers any query of up to 200 characters', async () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...`猫のネこーっ an'\\&|!():*<>\0`),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 200, size: 'medium' }), async q => {
        const query = new URLSearchParams({ q });
        expect((await member.get(`/assets?${query}`)).status).toBe(200);
        expect((await member.get(`/assets/suggestions?${query}`)).status).toBe(200);
      }),
      { seed: 20270108, numRuns: 60 },
    );
  });

  test('refuses a query of 201 characters and names the limit', async () => {
    const { status, body } = await member.get(`/assets?q=${'a'.repeat(201)}`);
    expect([status, body.message]).toEqual([400, expect.stringContaining('200 characters')]);
  });

  test('applies an edited synonym group at once', async () => {
    const groups = [{ key: 'subject/dog', terms: ['dog', 'わんちゃん'] }];
    await insertSynonymGroups(server.database, groups, { replacesExisting: true });
    expect(await searchNames('ワンチャン')).toEqual(['Black dog']);
  });
});

describe('order', () => {
  test('lists 京都 as a word, then its synonyms, then 東京都', async () => {
    expect(await searchNames('京都')).toEqual(['京都府', '京都の紅葉', 'Kyoto at night', '東京都']);
  });

  test('lists the items that have a mood word before the others of that subject', async () => {
    await addMaterials(['Plain kettle', 'Retro kettle', 'Retro radio']);
    expect(await searchNames('retro kettle')).toEqual(['Retro kettle', 'Plain kettle']);
    expect(await searchNames('retro zzzzqq')).toEqual([]);
  });

  test('lists a word before a prefix match', async () => {
    expect(await searchNames('sun')).toEqual(['Sun', 'Sunflower']);
  });

  test('lists a title match before a tag match', async () => {
    expect((await searchNames('cat')).slice(0, 2)).toEqual(['Sleeping cats', 'Paw prints']);
  });

  test.each([
    ['ink', 1, 70],
    ['oak', 0, 31],
    ['elm', 29, 1],
    ['ash', 29, 31],
    ['fir', 29, 32],
  ])('pages through %s: %i whole words, then %i prefix matches', async (q, ...counts) => {
    const [wordNames, prefixNames] = [`${q} and ${q}stone`, `${q}stone`].map((name, group) =>
      Array.from({ length: counts[group] }, (_, index) => `${name} ${index}`),
    );
    await addMaterials([...prefixNames, ...wordNames], { kind: 'calligraphy' });
    const expectedNames = [...wordNames, ...prefixNames];
    expect(await searchNames(q, { kind: 'calligraphy' })).toEqual(expectedNames);

    const lastPage = Math.ceil(expectedNames.length / 30);
    const getPage = async page =>
      (await member.get(`/assets?kind=calligraphy&q=${q}&page=${page}`)).body;
    expect((await getPage(lastPage)).next).toBeNull();
    expect(await getPage(lastPage + 1)).toEqual({ items: [], next: null });
  });

  test('pages through every rank tier in the order of a plain sort', async () => {
    const names = [];
    for (const rank of [1990, 7990, 31_990, 127_990, 511_990]) {
      await sql`select setval('search_rank', ${rank})`.execute(server.database);
      const batch = Array.from(
        { length: 36 },
        (_, index) => `${['wave', '波', '波紋'][index % 3]} ${rank + index}`,
      );
      await addMaterials(batch, { kind: 'pattern' });
      names.push(...batch);
    }
    expect(await searchNames('', { kind: 'pattern' })).toEqual(names);
    expect(await searchNames('wave', { kind: 'pattern' })).toEqual(
      ['wave ', '波 ', '波紋 '].flatMap(word => names.filter(name => name.startsWith(word))),
    );
  });
});

describe('photos', async () => {
  const scope = { kind: 'stockImage', source: 'provider' };
  for (const [name, width, height, color] of [
    ['Blue sea', 60, 40, '#1C64C8'],
    ['Red tower', 40, 60, '#D01818'],
    ['Red sea', 50, 50, '#C81020'],
  ] as const) {
    const bytes = await createSolidImage(width, height, color).jpeg().toBuffer();
    const rights = { creator: 'Test studio', provider: 'Test archive', license: 'cc by 4.0' };
    await catalog.addPhoto({
      ...rights,
      key: name,
      name,
      bytes,
      source: 'provider',
      sourceUrl: 'https://example.com/1',
    });
  }

  test.each([
    [{ orientation: 'landscape' }, ['Blue sea']],
    [{ orientation: 'portrait' }, ['Red tower']],
    [{ orientation: 'square' }, ['Red sea']],
    [{ color: 'red' }, ['Red tower', 'Red sea']],
    [{ color: 'red', q: 'うみ' }, ['Red sea']],
    [{ category: 'sea' }, ['Blue sea', 'Red sea']],
    [{ category: "no 'such\\ topic" }, []],
    [{ source: 'builtin' }, []],
  ])('filters by %j', async (filter, expected) => {
    expect(await searchNames('', { ...scope, ...filter })).toEqual(expected);
  });

  test('lists only the topics that have a photo', async () => {
    const { body } = await member.get(`/assets/categories?${new URLSearchParams(scope)}`);
    expect(body).toEqual([{ key: 'sea', name: 'Sea', nameJa: '海' }]);
  });

  test('gives an attribution-licensed photo a credit line', async () => {
    const [photo] = await listAll('/assets', scope);
    expect(photo.credit).toBe(
      '“Blue sea” © Test studio / Test archive (CC BY 4.0) https://example.com/1',
    );
  });

  test('hides a withdrawn photo but still serves its files as immutable', async () => {
    const [photo] = await listAll('/assets', { ...scope, q: 'tower' });
    await updateAsset(server.database, photo.id, { withdrawnAt: new Date() });
    expect(await searchNames('tower', scope)).toEqual([]);
    for (const url of [photo.fileUrl, photo.thumbnailUrl]) {
      const { status, headers } = await server.anonymous.get(url);
      expect([status, headers['cache-control']]).toEqual([
        200,
        expect.stringContaining('immutable'),
      ]);
    }
  });
});

test('suggests a word from every rank tier', async () => {
  const names = ['quokka', 'quoin', 'quoll', 'quorum', 'quota', 'quotient'];
  for (const [index, rank] of [1500, 5000, 20_000, 100_000, 400_000, 600_000].entries()) {
    await sql`select setval('search_rank', ${rank})`.execute(server.database);
    await addMaterials([names[index]]);
  }
  expect((await member.get('/assets/suggestions?q=quo')).body.sort()).toEqual(names.sort());
});

test('concurrent searches and suggestions give the results of sequential ones', async () => {
  const urls = ['cat', 'ねこ', '京', 'su', 'flowr', "'n' r", 'black c', '\\', 'zzzz'].flatMap(q =>
    ['/assets', '/assets/suggestions'].map(path => `${path}?${new URLSearchParams({ q })}`),
  );
  const getBody = url =>
    requireBody(member.sendRequest('GET', url, undefined, { 'cache-control': 'no-cache' }));
  const expectedBodies = [];
  for (const url of urls) {
    expectedBodies.push(await getBody(url));
  }
  expect(await Promise.all(urls.map(getBody))).toEqual(expectedBodies);
});

test('a category with query syntax or a NUL does not affect the searches beside it', async () => {
  const responses = await Promise.all(
    ["' | !'", '\\', 'a\0', ''].map(category =>
      member.get(`/assets?${new URLSearchParams({ q: 'onomichi', category })}`),
    ),
  );
  expect(responses.map(({ status, body }) => body.items?.length ?? status)).toEqual([0, 0, 400, 1]);
});

describe('publication', () => {
  test('neither lists nor suggests a draft or a scheduled asset', async () => {
    await addMaterials(['Secretdraft'], { publishedAt: null });
    await addMaterials(['Secretlaunch'], { publishedAt: new Date(Date.now() + 3_600_000) });
    expect(await searchNames('secret')).toEqual([]);
    expect((await member.get('/assets/suggestions?q=secret')).body).toEqual([]);
  });

  test('keeps and reindexes an edit when the key is added again', async () => {
    await addMaterials(['Misnamed']);
    const { id } = await catalog.findAsset('Misnamed');
    await updateAsset(server.database, id, { name: 'Teapot', nameJa: '急須' });
    expect(await addMaterials(['Misnamed'])).toBe(0);
    expect(await searchNames('急須')).toEqual(['Teapot']);
    expect(await searchNames('misnamed')).toEqual([]);
  });

  test('serves a material as an SVG file', async () => {
    const [material] = await listAll('/assets', { q: '桜' });
    const { headers, bytes } = await server.anonymous.get(material.fileUrl);
    expect(headers['content-type']).toBe('image/svg+xml');
    expect(bytes.toString()).toContain('d="M0 0H10V10H0Z"');
  });
});

test.each([
  ['su', ['sun', 'sunflower']],
  ['black d', ['black dog']],
  ['', []],
])('suggests for "%s" only completions that have a result', async (q, expected) => {
  const { body } = await member.get(`/assets/suggestions?kind=illustration&q=${q}`);
  expect(body).toEqual(expected);
});
