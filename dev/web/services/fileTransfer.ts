import type { FileTransfer, TransferRequest } from '@/platform/PlatformServices';
import { readFile, writeFile } from './fileStorage';

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function sendRequest({ url, headers, signal, onProgress }: TransferRequest, body?: FormData) {
  return new Promise<{ status: number; response: Blob }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).onprogress = event =>
      onProgress(event.total ? event.loaded / event.total : 0);
    request.onloadend = () =>
      request.status === 0 ? reject(new Error(`no response from ${url}`)) : resolve(request);
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const form = new FormData();
    form.append('file', await readFile(request.path));
    const { status, response } = await sendRequest(request, form);
    return { status, body: await response.text() };
  },
  async downloadFile(request) {
    const { status, response } = await sendRequest(request);
    if (status === 200) {
      await writeFile(request.path, response);
    }
    return { status };
  },
};
