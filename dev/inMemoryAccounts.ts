import { loginRequestSchema, registerRequestSchema } from '@surimono/contracts/auth';
import { type ErrorCode, errorStatuses } from '@surimono/contracts/errors';
import type { User } from '@surimono/contracts/users';
import { randomUUID } from 'node:crypto';

type AccountsMode = 'normal' | 401 | 403 | 'timeout';

interface AccountsResponse {
  status: number;
  json?: unknown;
}

function createErrorResponse(code: ErrorCode): AccountsResponse {
  return { status: errorStatuses[code], json: { code, message: `In-memory accounts: ${code}` } };
}

/** A stand-in for the `/auth` routes that keeps its users in memory and fails on demand. */
export function createInMemoryAccounts() {
  const accountsByEmail = new Map<string, { user: User; password: string }>();
  let mode: AccountsMode = 'normal';

  function registerUser(body: unknown): AccountsResponse {
    const { password, language = 'en', ...profile } = registerRequestSchema.parse(body);
    if (accountsByEmail.has(profile.email)) {
      return createErrorResponse('email_taken');
    }
    const id = randomUUID();
    const user: User = {
      ...profile,
      id,
      language,
      authSubject: `password:${id}`,
      role: 'member',
      emailVerified: true,
      hasPassword: true,
      createdAt: new Date().toISOString(),
    };
    accountsByEmail.set(user.email, { user, password });
    return logIn(body);
  }

  function logIn(body: unknown): AccountsResponse {
    const { email, password } = loginRequestSchema.parse(body);
    const account = accountsByEmail.get(email);
    return account?.password === password
      ? { status: 200, json: { token: randomUUID(), user: account.user } }
      : createErrorResponse('invalid_credentials');
  }

  const handlersByPath: Record<string, (body: unknown) => AccountsResponse> = {
    '/auth/register': registerUser,
    '/auth/login': logIn,
    '/auth/logout': () => ({ status: 204 }),
    '/auth/providers': () => ({ status: 200, json: [] }),
  };

  return {
    setMode(nextMode: AccountsMode) {
      mode = nextMode;
    },

    /** Never settles in the `timeout` mode. */
    async handleRequest(path: string, body: unknown): Promise<AccountsResponse> {
      switch (mode) {
        case 'timeout':
          return new Promise(() => {});
        case 401:
          return createErrorResponse(
            path === '/auth/login' ? 'invalid_credentials' : 'unauthenticated',
          );
        case 403:
          return createErrorResponse('email_unverified');
        default:
          return handlersByPath[path]?.(body) ?? createErrorResponse('not_found');
      }
    },
  };
}
