import { Platform } from 'react-native';
import { AtomicFiles } from '@/platform/native/AtomicFiles';
import { createFileStorage } from '@/platform/native/createFileStorage';
import { createFileTransfer } from '@/platform/native/createFileTransfer';
import { loadFontFile } from '@/platform/native/loadFontFile';
import BlobUtil, { entries } from '../support/blobUtil';

jest.mock('react-native-blob-util', () => require('../support/blobUtil'));

const openStorage = () => createFileStorage(new AtomicFiles());
const listFilePaths = () => [...entries.keys()].filter(path => entries.get(path));

afterEach(() => {
  entries.clear();
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'])('file storage on %s', platform => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  test('creates parent directories and round-trips bytes and text', async () => {
    const storage = openStorage();
    await storage.writeBytes('a/b/bytes', Uint8Array.of(9, 0, 255, 128).subarray(1));
    await storage.writeText('a/c/text', '夏祭り 𠮷');
    await storage.copyFile('a/b/bytes', 'a/d/copy');
    expect([...(await storage.readBytes('a/d/copy'))]).toEqual([0, 255, 128]);
    expect(await storage.readText('a/c/text')).toBe('夏祭り 𠮷');
  });

  test('never shows a reader a missing file during a replacement', async () => {
    const storage = openStorage();
    await storage.writeText('a/outbox', 'old');
    const replacement = storage.writeText('a/outbox', 'new');
    const readTexts = new Set();
    while (!readTexts.has('new')) {
      readTexts.add(await storage.readText('a/outbox'));
    }
    await replacement;
    expect([...readTexts]).toEqual(['old', 'new']);
  });

  test.each([
    [0, 'old'],
    [1, 'old'],
    [2, 'new'],
    [3, 'new'],
  ])('a replacement killed after %i steps leaves the %s file', async (stepCount, expectedText) => {
    const storage = openStorage();
    await storage.writeText('a/100%.json', 'old');
    let remainingStepCount = stepCount;
    const spies = [];
    await new Promise(reportKill => {
      for (const method of ['writeFile', 'mv', 'unlink']) {
        const runStep = BlobUtil.fs[method];
        spies.push(
          jest
            .spyOn(BlobUtil.fs, method)
            .mockImplementation((...parameters) =>
              remainingStepCount-- > 0 ? runStep(...parameters) : new Promise(() => reportKill()),
            ),
        );
      }
      void storage.writeText('a/100%.json', 'new');
    });
    spies.forEach(spy => spy.mockRestore());

    expect(await openStorage().readText('a/100%.json')).toBe(expectedText);
    expect(listFilePaths()).toEqual(['/documents/storage/a/100%.json']);
  });

  test('lists files with numeric sizes, and accepts a missing directory', async () => {
    const storage = openStorage();
    await storage.writeText('media/photo', '12345');
    await storage.writeText('media/nested/other', '1');
    expect(await storage.listFiles('media')).toEqual([
      { path: 'media/photo', sizeBytes: 5, modifiedAtMs: 1000 },
    ]);
    await storage.removePath('media');
    await storage.removePath('media');
    expect(await storage.listFiles('media')).toEqual([]);
    expect(await storage.hasFile('media/photo')).toBe(false);
  });

  test('reads a bundled font', async () => {
    const path = platform === 'ios' ? '/bundle/files/a.ttf' : 'bundle-assets://a.ttf';
    entries.set(path, Buffer.of(0, 1));
    expect([...(await loadFontFile('a.ttf'))]).toEqual([0, 1]);
  });
});

describe('file transfer', () => {
  function createTask(response, progressArguments = [1, 4]) {
    let rejectTask;
    const task = new Promise((resolve, reject) => {
      rejectTask = reject;
      response.then(({ status, body }) => {
        resolve({ info: () => ({ status }), text: () => body });
      }, reject);
    });
    const reportProgress = listener => listener(...progressArguments);
    return Object.assign(task, {
      progress: reportProgress,
      uploadProgress: reportProgress,
      cancel: () => rejectTask(new Error('canceled')),
    });
  }

  function createRequest(signal = new AbortController().signal) {
    const headers = { Authorization: 'Bearer token' };
    return {
      url: 'https://api.test/file',
      headers,
      path: 'a/photo',
      signal,
      onProgress: jest.fn(),
    };
  }

  function downloadFile(getResponse, request = createRequest()) {
    BlobUtil.config.mockImplementation(({ path }) => ({
      fetch: () =>
        createTask(BlobUtil.fs.writeFile(path, 'body', 'utf8').then(getResponse), [0, -1]),
    }));
    return createFileTransfer(new AtomicFiles()).downloadFile(request);
  }

  test('stores a download with status 200, and reports 0 progress for an unknown length', async () => {
    const request = createRequest();
    expect(await downloadFile(() => ({ status: 200 }), request)).toEqual({ status: 200 });
    expect(listFilePaths()).toEqual(['/documents/storage/a/photo']);
    expect(request.onProgress).toHaveBeenCalledWith(0);
  });

  test('stores nothing for status 404', async () => {
    expect(await downloadFile(() => ({ status: 404 }))).toEqual({ status: 404 });
    expect(listFilePaths()).toEqual([]);
  });

  test('stores nothing for an aborted download', async () => {
    const controller = new AbortController();
    await expect(
      downloadFile(() => new Promise(() => controller.abort()), createRequest(controller.signal)),
    ).rejects.toThrow('canceled');
    expect(listFilePaths()).toEqual([]);
  });

  test('uploads the file as the multipart field "file" and returns a refusal', async () => {
    BlobUtil.fetch.mockReturnValue(createTask(Promise.resolve({ status: 413, body: '{}' })));
    const request = createRequest();
    const response = await createFileTransfer(new AtomicFiles()).uploadFile(request);
    expect(response).toEqual({ status: 413, body: '{}' });
    expect(request.onProgress).toHaveBeenCalledWith(0.25);
    expect(BlobUtil.fetch).toHaveBeenCalledWith(
      'POST',
      request.url,
      { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
      [{ name: 'file', filename: 'upload', data: BlobUtil.wrap('/documents/storage/a/photo') }],
    );
  });
});
