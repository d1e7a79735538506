import type { App } from '../../src/http/types';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Headers = Record<string, string>;

/** Calls the app in process. A response's `body` is parsed JSON, and `bytes` is its raw content. */
export function createTestClient(app: App, token?: string) {
  async function request(method: Method, url: string, payload?: object, headers: Headers = {}) {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = response.body !== '' && /json/.test(String(response.headers['content-type']));
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : undefined,
      bytes: response.rawPayload,
    };
  }

  return {
    request,
    get: (url: string) => request('GET', url),
    post: (url: string, body?: object, headers?: Headers) => request('POST', url, body, headers),
    put: (url: string, body?: object) => request('PUT', url, body),
    patch: (url: string, body?: object) => request('PATCH', url, body),
    delete: (url: string) => request('DELETE', url),
    uploadFile(bytes: Uint8Array, purpose = 'image', headers?: Headers, fileName = 'file') {
      const form = new FormData();
      form.set('file', new Blob([bytes]), fileName);
      return request('POST', `/uploads?purpose=${purpose}`, form, headers);
    },
  };
}
