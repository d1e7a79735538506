import type { App } from '../../src/http/types';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Headers = Record<string, string>;

type Transport = (request: {
  method: Method;
  url: string;
  payload?: object;
  headers: Headers;
}) => Promise<{ status: number; headers: Record<string, unknown>; bytes: Buffer }>;

export function createFileForm(bytes: Uint8Array | string, fileName = 'file'): FormData {
  const form = new FormData();
  form.set('file', new Blob([bytes]), fileName);
  return form;
}

/** A response's `body` is parsed JSON, and `bytes` is its raw content. */
function createClient(transport: Transport, token?: string) {
  async function sendRequest(method: Method, url: string, payload?: object, headers: Headers = {}) {
    const response = await transport({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson =
      response.bytes.length > 0 && /json/.test(String(response.headers['content-type']));
    return { ...response, body: isJson ? JSON.parse(response.bytes.toString()) : undefined };
  }

  return {
    sendRequest,
    get: (url: string) => sendRequest('GET', url),
    post: (url: string, body?: object, headers?: Headers) =>
      sendRequest('POST', url, body, headers),
    put: (url: string, body?: object) => sendRequest('PUT', url, body),
    patch: (url: string, body?: object) => sendRequest('PATCH', url, body),
    delete: (url: string) => sendRequest('DELETE', url),
    uploadFile: (bytes: Uint8Array, purpose = 'image', headers?: Headers, fileName?: string) =>
      sendRequest('POST', `/uploads?purpose=${purpose}`, createFileForm(bytes, fileName), headers),
  };
}

export type TestClient = ReturnType<typeof createClient>;
type TestResponse = Awaited<ReturnType<TestClient['sendRequest']>>;

/** Calls the app in process. */
export function createTestClient(app: App, token?: string): TestClient {
  return createClient(async request => {
    const { statusCode, headers, rawPayload } = await app.inject(request);
    return { status: statusCode, headers, bytes: rawPayload };
  }, token);
}

/** Calls a listening API. `selectBaseUrl` runs for each request, as a load balancer would. */
export function createHttpClient(selectBaseUrl: () => string, token?: string): TestClient {
  return createClient(async ({ method, url, payload, headers }) => {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(selectBaseUrl() + url, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(payload) : payload,
      redirect: 'manual',
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  }, token);
}

/** Returns the parsed body of a successful response, and throws for any other. */
export async function requireBody(pendingResponse: TestResponse | Promise<TestResponse>) {
  const { status, body } = await pendingResponse;
  if (status >= 400) {
    throw new Error(`The request failed with HTTP ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
