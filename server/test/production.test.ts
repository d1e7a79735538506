import { seedEssentials } from '@surimono/content/essentials/seedEssentials';
import { startInbox } from '@surimono/dev/inbox/inbox';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { buildServer } from '../scripts/buildServer';
import { createCatalogService } from '../src/modules/catalog/service';
import { createTextDocument } from './support/designs';
import { createPng } from './support/images';
import { startTestServer } from './support/testServer';

const POLL_OPTIONS = { timeout: 60_000 };
const OUTPUT_URL = new URL('../build/', import.meta.url);

const inputPaths = await buildServer('build');
const inbox = await startInbox({ port: 0 });
const server = await startTestServer({ environment: { SMTP_URL: inbox.smtpUrl, PORT: '0' } });
afterAll(() => Promise.all([server.stop(), inbox.stop(), rm(OUTPUT_URL, { recursive: true })]));

function startProcess(fileName, env = server.environment) {
  const child = spawn(process.execPath, [fileURLToPath(new URL(fileName, OUTPUT_URL))], {
    env,
    cwd: tmpdir(),
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => (output += chunk)));
  return {
    child,
    exitCode: once(child, 'close').then(([code]) => code),
    async waitForOutput(pattern) {
      await expect.poll(() => output, POLL_OPTIONS).toMatch(pattern);
      return output.match(pattern)[0];
    },
  };
}

test('the build contains nothing from dev/ or the tests', () => {
  expect(inputPaths).toContain('src/main.ts');
  expect(inputPaths.filter(inputPath => /^(\.\.\/dev|test)\//.test(inputPath))).toEqual([]);
});

test('the API exits with the name of a missing variable', async () => {
  const api = startProcess('main.js', { ...server.environment, MAIL_FROM: '' });
  await api.waitForOutput(/MAIL_FROM: is not set/);
  expect(await api.exitCode).toBe(1);
});

test('the API completes an upload that is in flight at SIGTERM, and then exits', async () => {
  const api = startProcess('main.js');
  const url = await api.waitForOutput(/http:\/\/127\.0\.0\.1:\d+(?=")/);
  const form = new FormData();
  form.set('file', new Blob([await createPng()]));
  const multipart = new Response(form);
  const upload = request(`${url}/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${(await server.createUser()).token}`,
      'content-type': multipart.headers.get('content-type'),
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  api.child.kill('SIGTERM');
  await api.waitForOutput(/Draining requests/);

  const [response] = await once(upload.end(Buffer.from(await multipart.arrayBuffer())), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await api.exitCode).toBe(0);
});

test('the API finds the segmentation model', async () => {
  const api = startProcess('main.js');
  const url = await api.waitForOutput(/http:\/\/127\.0\.0\.1:\d+(?=")/);
  const member = await server.createUser();
  const { body: upload } = await member.uploadFile(await createPng());
  const response = await fetch(`${url}/images/remove-background`, {
    method: 'POST',
    headers: { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ uploadId: upload.id }),
  });
  expect(await response.json()).toMatchObject({ bgRemoved: true });
  api.child.kill('SIGTERM');
  expect(await api.exitCode).toBe(0);
});

test('the worker delivers mail over SMTP, and exits on SIGTERM', async () => {
  const worker = startProcess('worker.js');
  const { user } = await server.createUser({ language: 'ja' });
  await server.anonymous.post('/auth/password-reset-code', { email: user.email });
  await expect
    .poll(() => inbox.messages, POLL_OPTIONS)
    .toMatchObject([{ to: user.email, subject: '【Surimono】パスワード再設定コードのお知らせ' }]);
  worker.child.kill('SIGTERM');
  expect(await worker.exitCode).toBe(0);
});

test('the worker finds the fonts and renderer that a template preview needs', async () => {
  const catalog = createCatalogService(server);
  await seedEssentials(catalog);
  const metadata = {
    key: 'festival',
    formatKey: 'square-post',
    title: 'Festival',
    titleJa: '夏祭り',
    tags: [],
  };
  await catalog.addTemplate({ ...metadata, document: createTextDocument('夏祭り') });
  const member = await server.createUser();
  const worker = startProcess('worker.js');
  await expect
    .poll(async () => (await member.get('/templates')).body.items, POLL_OPTIONS)
    .toHaveLength(1);
  worker.child.kill('SIGTERM');
  expect(await worker.exitCode).toBe(0);
});
