import { seedEssentials } from '@surimono/content/essentials/seedEssentials';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createCatalogService } from '../src/modules/catalog/service';
import { createImageDocument, createTextDocument, putDesign } from './support/designs';
import { createPng } from './support/images';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);
await seedEssentials(createCatalogService(server.dependencies));

let member;
let id;
beforeEach(async () => {
  member = await server.createUser();
  id = randomUUID();
});

const getTime = minute => new Date(Date.UTC(2020, 0, 1, 0, minute)).toISOString();

function saveText(text, minute, fields = {}) {
  return putDesign(
    member,
    { documentJson: createTextDocument(text), updatedAt: getTime(minute), ...fields },
    id,
  );
}

async function listVersions() {
  const { items } = (await member.get('/designs')).body;
  return items
    .map(design => `${design.title}: ${design.documentJson.layers[0].text}`)
    .sort()
    .reverse();
}

describe('versions', () => {
  test('changes documentHash with the document, but not with the title or key order', async () => {
    const { body: first } = await saveText('a', 1, { deviceId: 'A' });
    const documentJson = Object.fromEntries(Object.entries(first.documentJson).reverse());
    const { body: renamed } = await saveText('a', 2, {
      deviceId: 'A',
      title: '新刊',
      documentJson,
    });
    expect(renamed).toMatchObject({
      title: '新刊',
      documentHash: first.documentHash,
      updatedAt: getTime(2),
    });
    expect((await saveText('b', 3, { deviceId: 'A' })).body.documentHash).not.toBe(
      first.documentHash,
    );
  });

  test.each([
    ['the stored baseUpdatedAt', { deviceId: 'B', baseUpdatedAt: '2020-01-01T09:10:00+09:00' }],
    ['the same deviceId', { deviceId: 'A' }],
  ])('an edit with %s wins despite a slow clock', async (_name, origin) => {
    await saveText('first', 10, { deviceId: 'A' });
    const { body } = await saveText('second', 1, origin);
    expect(body.updatedAt > getTime(10)).toBe(true);
    expect(await listVersions()).toEqual(['Poster: second']);
  });

  test.each([
    [30, ['Poster: from B', 'Poster (conflict copy): from A']],
    [15, ['Poster: from A', 'Poster (conflict copy): from B']],
  ])(
    'keeps both diverged versions when B edited at minute %i and A at 20',
    async (minute, expected) => {
      await saveText('base', 10, { deviceId: 'A' });
      await saveText('from A', 20, { deviceId: 'A', baseUpdatedAt: getTime(10) });
      const sendStaleEdit = () =>
        saveText('from B', minute, { deviceId: 'B', baseUpdatedAt: getTime(10) });
      const { body } = await sendStaleEdit();
      await sendStaleEdit();
      expect(await listVersions()).toEqual(expected);
      expect(`Poster: ${body.documentJson.layers[0].text}`).toBe(expected[0]);
      expect((await member.get(`/designs/${body.conflictCopyId}`)).body.conflictSourceId).toBe(id);
    },
  );

  test('loses none of 6 concurrent diverged versions', async () => {
    const texts = ['a', 'b', 'c', 'd', 'e', 'f'];
    await Promise.all(texts.map((text, index) => saveText(text, index % 3, { deviceId: text })));
    expect((await listVersions()).map(version => version.at(-1)).sort()).toEqual(texts);
  });

  test('clamps a future updatedAt to the server time', async () => {
    const { body } = await saveText('a', 0, { updatedAt: '2999-01-01T00:00:00Z' });
    expect(Date.parse(body.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('ignores a revision that a later one from the same device overtook', async () => {
    await saveText('newer', 2, { deviceId: 'A', deviceRevision: 1_800_000_000_002 });
    await saveText('older', 3, { deviceId: 'A', deviceRevision: 1_800_000_000_001 });
    expect(await listVersions()).toEqual(['Poster: newer']);
  });

  test('ignores the retry of a write that another device has since edited', async () => {
    await saveText('from A', 5, { deviceId: 'A', deviceRevision: 1 });
    await saveText('from B', 1, { deviceId: 'B', deviceRevision: 1, baseUpdatedAt: getTime(5) });
    await saveText('from A', 5, { deviceId: 'A', deviceRevision: 1 });
    expect(await listVersions()).toEqual(['Poster: from B']);
  });

  test('sets a thumbnail and a favourite without a new version, and keeps them on an edit', async () => {
    const origin = { deviceId: 'A', deviceRevision: 1 };
    await saveText('a', 1, origin);
    const thumbnailPath = (await member.uploadFile(await createPng(), 'thumbnail')).body
      .storagePath;
    await saveText('a', 2, { ...origin, thumbnailPath });
    await member.put(`/designs/${id}/favourite`, { favourite: true });
    const expected = { thumbnailPath, favourite: true };
    expect((await member.get(`/designs/${id}`)).body).toMatchObject({
      ...expected,
      updatedAt: getTime(1),
    });
    expect((await saveText('b', 3, { deviceId: 'A' })).body).toMatchObject(expected);
  });

  test('shortens a 200-character title so that its conflict copy can be saved again', async () => {
    await saveText('a', 1, { title: '𠮷'.repeat(200) });
    const { conflictCopyId } = (await saveText('b', 2, { deviceId: 'other' })).body;
    const { body: copy } = await member.get(`/designs/${conflictCopyId}`);
    expect(copy.title).toBe(`${'𠮷'.repeat(184)} (conflict copy)`);
    expect((await putDesign(member, copy, copy.id)).status).toBe(200);
  });
});

describe('deletion', () => {
  test('is idempotent, and a repeated write does not restore the design', async () => {
    await saveText('a', 1);
    expect((await member.delete(`/designs/${id}`)).status).toBe(204);
    expect((await member.delete(`/designs/${id}`)).status).toBe(204);
    expect((await saveText('a', 2)).body).toMatchObject({
      code: 'design_deleted',
      details: { conflictCopyId: null },
    });
    expect(await listVersions()).toEqual([]);
  });

  test('keeps an edit to a design deleted elsewhere as one copy, and reports it', async () => {
    await saveText('a', 1, { deviceId: 'A' });
    await member.delete(`/designs/${id}?deviceId=A`);
    const sendEdit = () => saveText('edited', 2, { deviceId: 'B', deviceRevision: 1 });
    const { status, body } = await sendEdit();
    expect([status, body.code]).toEqual([409, 'design_deleted']);
    expect((await sendEdit()).body).toEqual(body);
    expect((await member.get(`/designs/${id}`)).status).toBe(404);
    expect((await member.get(`/designs/${body.details.conflictCopyId}`)).status).toBe(200);
    expect(await listVersions()).toEqual(['Poster (conflict copy): edited']);
  });

  test('keeps an edit that the deleting device had not seen', async () => {
    await saveText('a', 1, { deviceId: 'A' });
    await saveText('unseen', 2, { deviceId: 'A' });
    await member.delete(`/designs/${id}?deviceId=B&baseUpdatedAt=${getTime(1)}`);
    expect(await listVersions()).toEqual(['Poster (conflict copy): unseen']);
  });

  test('of the account succeeds while designs are being written', async () => {
    const { body: design } = await saveText('a', 1);
    const writes = Array.from({ length: 4 }, () => member.put(`/designs/${randomUUID()}`, design));
    expect((await member.delete('/account')).status).toBe(204);
    const statuses = (await Promise.all(writes)).map(({ status }) => status);
    expect(statuses.filter(status => status !== 200 && status !== 401)).toEqual([]);
  });

  test('stops a first write that its own deletion overtook', async () => {
    expect((await member.delete(`/designs/${id}?deviceId=A`)).status).toBe(204);
    expect((await saveText('a', 1, { deviceId: 'A' })).status).toBe(409);
    expect(await listVersions()).toEqual([]);
  });
});

describe('listing', () => {
  test('pages 21 designs, newest first', async () => {
    for (let minute = 0; minute < 21; minute++) {
      await putDesign(member, { title: String(minute), updatedAt: getTime(minute) });
    }
    const [first, second] = [
      (await member.get('/designs?page=')).body,
      (await member.get('/designs?page=2')).body,
    ];
    expect([first.items.length, first.items[0].title, first.next]).toEqual([20, '20', 2]);
    expect([second.items.length, second.items[0].title, second.next]).toEqual([1, '0', null]);
  });

  test('the change feed converges when it is followed during or after concurrent writes', async () => {
    function createReplica() {
      const ids = new Set();
      let cursor = 0;
      return async function pullChanges() {
        const { body } = await member.get(`/designs/changes?cursor=${cursor}`);
        body.designs.forEach(design => ids.add(design.id));
        body.deletedIds.forEach(deletedId => ids.delete(deletedId));
        cursor = body.cursor;
        return body.hasMore ? pullChanges() : [...ids].sort();
      };
    }
    const pullChanges = createReplica();
    let isWriting = true;
    const writes = Promise.all(
      Array.from({ length: 45 }, async (_, index) => {
        const { body } = await putDesign(member);
        return index % 3 === 0 ? member.delete(`/designs/${body.id}`).then(() => []) : [body.id];
      }),
    ).finally(() => (isWriting = false));
    while (isWriting) {
      await pullChanges();
    }
    const expectedIds = (await writes).flat().sort();
    expect(await pullChanges()).toEqual(expectedIds);
    expect(await createReplica()()).toEqual(expectedIds);
  });
});

describe('refusals', () => {
  test("treats another member's design as absent", async () => {
    await saveText('mine', 1);
    const otherMember = await server.createUser();
    const responses = [
      await otherMember.get(`/designs/${id}`),
      await putDesign(otherMember, {}, id),
      await otherMember.put(`/designs/${id}/favourite`, { favourite: true }),
      await otherMember.delete(`/designs/${id}`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    await otherMember.delete(`/designs/${id}?deviceId=B`);
    expect(await listVersions()).toEqual(['Poster: mine']);
  });

  test('accepts only catalog images and own uploads of the matching purpose', async () => {
    const otherMember = await server.createUser();
    const uploadPng = async (owner, purpose) =>
      (await owner.uploadFile(await createPng(), purpose)).body.storagePath;
    const [ownImage, foreignImage] = [
      await uploadPng(member, 'image'),
      await uploadPng(otherMember, 'image'),
    ];
    const refusedFields = [
      { documentJson: createImageDocument(foreignImage) },
      { documentJson: createImageDocument(ownImage, foreignImage) },
      { documentJson: createImageDocument(await uploadPng(member, 'chatAttachment')) },
      { documentJson: createImageDocument('local:1') },
      { thumbnailPath: ownImage },
      { thumbnailPath: await uploadPng(otherMember, 'thumbnail') },
    ];
    for (const fields of refusedFields) {
      expect((await putDesign(member, fields)).body.code).toBe('upload_not_found');
    }
    const documentJson = createImageDocument(ownImage, 'catalog/photos/sea.jpg');
    expect((await putDesign(member, { documentJson })).status).toBe(200);
  });

  test.each([
    [501, 'a', '500 items'],
    [1, 'a'.repeat(5001), '5000 characters'],
    [136, 'あ'.repeat(5000), '2 MB'],
    [200, 'あ'.repeat(5000), '2 MB'],
  ])('names the limit that a document of %i text layers exceeds', async (length, text, limit) => {
    const document = createTextDocument('');
    const layers = Array.from({ length }, (_, index) => ({
      ...document.layers[0],
      id: String(index),
      text,
    }));
    const { body } = await putDesign(member, { documentJson: { ...document, layers } });
    expect(body.message).toContain(limit);
  });

  test.each(['formatId', 'variantId'])('refuses an unknown %s', async field => {
    expect((await putDesign(member, { [field]: randomUUID() })).body.code).toBe('unknown_format');
  });
});
