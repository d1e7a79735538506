import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import type { FileTransfer, TransferRequest } from '../PlatformServices';
import type { AtomicFiles } from './AtomicFiles';
import { getAbsolutePath } from './devicePaths';

function monitorTask(
  task: StatefulPromise<FetchBlobResponse>,
  progressEvent: 'progress' | 'uploadProgress',
  { signal, onProgress }: TransferRequest,
) {
  // totalBytes is -1 when the response has no Content-Length.
  task[progressEvent]((transferredBytes, totalBytes) =>
    onProgress(totalBytes > 0 ? transferredBytes / totalBytes : 0),
  );
  signal.addEventListener('abort', () => task.cancel());
  return task;
}

export function createFileTransfer(files: AtomicFiles): FileTransfer {
  return {
    async uploadFile(request) {
      const task = BlobUtil.fetch(
        'POST',
        request.url,
        { ...request.headers, 'Content-Type': 'multipart/form-data' },
        [{ name: 'file', filename: 'upload', data: BlobUtil.wrap(getAbsolutePath(request.path)) }],
      );
      const response = await monitorTask(task, 'uploadProgress', request);
      return { status: response.info().status, body: await response.text() };
    },

    downloadFile: request =>
      files.writeFile(
        request.path,
        async path => {
          const task = BlobUtil.config({ path }).fetch('GET', request.url, request.headers);
          return { status: (await monitorTask(task, 'progress', request)).info().status };
        },
        ({ status }) => status === 200,
      ),
  };
}
