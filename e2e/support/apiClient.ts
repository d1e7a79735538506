import accounts from '@surimono/dev/accounts.json' with { type: 'json' };
import type { TestStackAddresses } from '@surimono/dev/testStack';
import { randomUUID } from 'node:crypto';
import { readMailedCode } from './inbox';

/** Calls the API as an outside client would. Each method returns the body and throws on an error status. */
export function createApiClient(apiUrl: string, token?: string) {
  async function fetchResponse(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Idempotency-Key': randomUUID(),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }
  const bindMethod = (method: string) => async (path: string, body?: unknown) =>
    JSON.parse((await (await fetchResponse(method, path, body)).text()) || 'null');
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
    uploadFile(bytes: Uint8Array, purpose = 'image') {
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(bytes)]), 'upload');
      return bindMethod('POST')(`/uploads?purpose=${purpose}`, form);
    },
    downloadMedia: async (storagePath: string) =>
      Buffer.from(await (await fetchResponse('GET', `/media/${storagePath}`)).arrayBuffer()),
  };
}

export function createCredentials(): { email: string; password: string } {
  return { email: `member-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}

/** Registers a new member, whose e-mail address is not verified. */
export async function registerMember(stack: TestStackAddresses) {
  const credentials = createCredentials();
  const { token, user } = await createApiClient(stack.apiUrl).post('/auth/register', {
    ...credentials,
    displayName: 'Test Member',
  });
  return { ...createApiClient(stack.apiUrl, token), ...credentials, token, user };
}

/** Registers and verifies a new member. */
export async function createMember(stack: TestStackAddresses) {
  const member = await registerMember(stack);
  const code = await readMailedCode(stack, member.email);
  return { ...member, user: await member.post('/auth/verify-email', { code }) };
}

export type Member = Awaited<ReturnType<typeof createMember>>;

export async function signInStaff(stack: TestStackAddresses): Promise<Member> {
  const { email, password } = accounts.find(account => account.role === 'staff')!;
  const { token, user } = await createApiClient(stack.apiUrl).post('/auth/login', {
    email,
    password,
  });
  return { ...createApiClient(stack.apiUrl, token), email, password, token, user };
}
