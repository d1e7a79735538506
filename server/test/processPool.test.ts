import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { getPriority, tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createProcessPool } from '../src/processPool/createProcessPool';
import { createPng } from './support/images';

const directory = await mkdtemp(path.join(tmpdir(), 'surimono-pool-'));
afterAll(() => rm(directory, { recursive: true }));
const target = { storageOptions: { driver: 'directory', directory }, basePath: 'image' };
const input = { purpose: 'image', target };
const png = await createPng();
const chunks = [png.subarray(0, 3), png.subarray(3)];

/** Returns a pool of one process that has run a task, and every process that the pool starts. */
async function startPool() {
  const children = [];
  const addChild = ({ process: child }) =>
    child.once('spawn', () => child.channel && children.push(child));
  subscribe('child_process', addChild);
  onTestFinished(() => unsubscribe('child_process', addChild));
  const pool = createProcessPool('imageTasks', { processCount: 1, maxQueueLength: 1 });
  onTestFinished(pool.close);
  const readWidth = async signal =>
    (await pool.run('storeImage', input, { chunks, signal })).widthPx;
  await readWidth();
  return { pool, children, readWidth };
}

test('refuses a task beyond its queue, and accepts one again afterwards', async () => {
  const { children, readWidth } = await startPool();
  const results = await Promise.allSettled([readWidth(), readWidth(), readWidth()]);
  expect(results.map(result => result.value ?? result.reason.code)).toEqual([
    16,
    16,
    'server_busy',
  ]);
  expect(await readWidth()).toBe(16);
  expect(children).toHaveLength(1);
});

test('runs tasks at niceness 19', async () => {
  const { children } = await startPool();
  expect(getPriority(children[0].pid)).toBe(19);
});

test('rejects with the code of a refusal, and with the message of any other error', async () => {
  const { pool } = await startPool();
  const bytes = Buffer.from('plain text');
  await expect(pool.run('storeImage', input, { chunks: [bytes] })).rejects.toMatchObject({
    code: 'unsupported_file_type',
    status: 415,
  });
  await expect(pool.run('encodeRendition', { bytes, rendition: 'proxy' })).rejects.toThrow(
    'unsupported image format',
  );
});

test('fails only the running task when its process crashes', async () => {
  const { children, readWidth } = await startPool();
  children[0].kill('SIGKILL');
  const results = await Promise.allSettled([readWidth(), readWidth()]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 16 }]);
});

test('terminates the process of an aborted task, and runs the queued task in a new one', async () => {
  const { children, readWidth } = await startPool();
  const controller = new AbortController();
  const exit = once(children[0], 'exit');
  const results = Promise.allSettled([readWidth(controller.signal), readWidth()]);
  controller.abort('canceled');
  expect(await results).toMatchObject([{ reason: 'canceled' }, { value: 16 }]);
  expect(await exit).toEqual([null, 'SIGKILL']);
});

test('finishes its tasks at a shutdown that also signals its process', async () => {
  const { pool, children, readWidth } = await startPool();
  const exit = once(children[0], 'exit');
  children[0].kill('SIGTERM');
  const results = await Promise.all([readWidth(), readWidth(), pool.close(), exit]);
  expect(results).toEqual([16, 16, undefined, [null, 'SIGKILL']]);
});
