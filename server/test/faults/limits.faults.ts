import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { createTestDocument, putDesign } from '../support/designs';
import { createPngWithDeclaredSize } from '../support/images';
import { requireBody } from '../support/testClient';
import { setUpDeployment } from './support/deployment';

const MEGABYTE = 2 ** 20;
const HEAP_CAP_MB = 160;
const MAX_RESIDENT_MB = 512;
const REPETITION_COUNT = 6;
const FRAME = { id: 'layer', x: 0, y: 0, w: 1, h: 1 };

const deployment = await setUpDeployment({ NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` });
let member;
beforeAll(async () => {
  member = await deployment.createCustomer();
});

/** Returns the peak resident memory of each API process and of each of its task processes. */
async function listPeakMegabytes() {
  const apiPids = deployment.apis.activeProcesses.map(({ pid }) => pid);
  const pidPattern = new RegExp(`^P?Pid:\\s+(${apiPids.join('|')})$`, 'm');
  const statuses = await Promise.all(
    (await readdir('/proc')).map(name => readFile(`/proc/${name}/status`, 'utf8').catch(() => '')),
  );
  return statuses
    .filter(status => pidPattern.test(status) && status.includes('VmHWM'))
    .map(status => status.match(/VmHWM:\s+(\d+)/)[1] / 1024);
}

afterEach(async () => {
  const peakMegabytes = await listPeakMegabytes();
  expect(peakMegabytes.length).toBeGreaterThanOrEqual(2);
  expect(Math.max(...peakMegabytes)).toBeLessThan(MAX_RESIDENT_MB);
});

function putLayers(layers) {
  return putDesign(member, { documentJson: { ...createTestDocument(), layers } });
}

function createArtworkLayer(paths) {
  const artwork = { width: 1, height: 1, palette: ['#000000'], paths };
  return { ...FRAME, type: 'illustration', artwork };
}

const putPathData = byteLength =>
  putLayers([createArtworkLayer([{ data: ' '.repeat(byteLength), paletteIndex: 0 }])]);
const addToCart = fields => member.post('/cart/items', { ...member.cartItem, ...fields });

test.each([
  [
    'an upload of 20 MB and 1 byte',
    'file_too_large',
    '20 MB',
    () => member.uploadFile(Buffer.alloc(20 * MEGABYTE + 1)),
  ],
  [
    'an image of 110.25 megapixels',
    'too_many_pixels',
    '110',
    async () => member.uploadFile(await createPngWithDeclaredSize(10_500)),
  ],
  [
    'an image of 10 gigapixels',
    'too_many_pixels',
    '110',
    async () => member.uploadFile(await createPngWithDeclaredSize(100_000)),
  ],
  [
    '501 layers',
    'invalid_request',
    '500',
    () =>
      putLayers(Array.from({ length: 501 }, () => ({ ...FRAME, type: 'shape', id: randomUUID() }))),
  ],
  ['a million invalid layers', 'invalid_request', 'layers', () => putLayers(Array(1e6).fill(0))],
  [
    '600,000 invalid paths',
    'invalid_request',
    'paths',
    () => putLayers([createArtworkLayer(Array(600_000).fill({}))]),
  ],
  [
    '500 layers of 1,900 invalid paths',
    'invalid_request',
    'paths',
    () => putLayers(Array(500).fill(createArtworkLayer(Array(1900).fill(0)))),
  ],
  [
    'a late invalid path',
    'invalid_request',
    'invalid array item',
    () => putLayers([createArtworkLayer([...Array(5000).fill({ data: '', paletteIndex: 0 }), 0])]),
  ],
  [
    'a text layer of 5,001 characters',
    'invalid_request',
    '5000',
    () => putLayers([{ ...FRAME, type: 'text', text: '祭'.repeat(5001) }]),
  ],
  ['a document just over 2 MB', 'document_too_large', '2 MB', () => putPathData(2 * MEGABYTE)],
  ['a quantity of 0', 'invalid_request', '1', () => addToCart({ quantity: 0 })],
  ['a quantity of 1,000', 'invalid_request', '999', () => addToCart({ quantity: 1000 })],
  [
    'a message of 4,001 characters',
    'invalid_request',
    '4000',
    () => member.post('/chat/messages', { body: '祭'.repeat(4001) }),
  ],
  [
    'an asset query of 201 characters',
    'invalid_request',
    '200',
    () => member.get(`/assets?q=${'祭'.repeat(201)}`),
  ],
  [
    'a template query of 201 characters',
    'invalid_request',
    '200',
    () => member.get(`/templates?q=${'祭'.repeat(201)}`),
  ],
])('refuses %s as %s, naming "%s"', async (_description, code, limit, sendRequest) => {
  for (const { body } of await Promise.all(Array.from({ length: REPETITION_COUNT }, sendRequest))) {
    expect(body).toMatchObject({ code, message: expect.stringContaining(limit) });
  }
});

test.each([
  ['POST', '/uploads', 'multipart/form-data; boundary=part', 'file_too_large'],
  ['PUT', `/designs/${randomUUID()}`, 'application/json', 'request_too_large'],
])('refuses a chunked 1 GB %s before it has been sent', async (method, url, contentType, code) => {
  let sentMegabytes = 0;
  function* generateBody() {
    yield '--part\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n';
    for (; sentMegabytes < 1024; sentMegabytes++) {
      yield Buffer.alloc(MEGABYTE);
    }
  }
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': contentType };
  const upload = request(deployment.apis.selectNext().url + url, { method, headers });
  Readable.from(generateBody()).pipe(upload);
  const [response] = await once(upload, 'response');
  expect(await json(response)).toMatchObject({ code });
  upload.destroy();
  expect(sentMegabytes).toBeLessThan(1024);
});

test('refuses the 101st cart line', async () => {
  const { formatId } = await requireBody(member.get(`/designs/${member.cartItem.designId}`));
  async function addLine() {
    const { id: designId, documentHash } = await requireBody(putDesign(member, { formatId }));
    return addToCart({ designId, documentHash });
  }
  const responses = await Promise.all(Array.from({ length: 101 }, addLine));
  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
    { body: { code: 'cart_full', message: expect.stringContaining('100') } },
  ]);
});

test('allows 5 attempts at a code across both API processes', async () => {
  const newMember = await deployment.registerMember();
  await expect.poll(newMember.listMail).toHaveLength(1);
  const code = newMember.listMail()[0].text.includes('111111') ? '222222' : '111111';
  const responses = await Promise.all(
    Array.from({ length: 12 }, () => newMember.post('/auth/verify-email', { code })),
  );
  expect(responses.filter(({ body }) => body.code === 'invalid_code')).toHaveLength(5);
  await expect(newMember.verifyEmail()).rejects.toThrow('5 attempts');
});

test('refuses a code after 15 minutes', async () => {
  const newMember = await deployment.registerMember();
  await expect.poll(newMember.listMail).toHaveLength(1);
  await deployment.database
    .updateTable('emailCodes')
    .set({ expiresAt: sql`expires_at - interval '15 minutes'` })
    .execute();
  await expect(newMember.verifyEmail()).rejects.toThrow('15 minutes');
});
