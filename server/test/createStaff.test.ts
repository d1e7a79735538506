import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './support/testServer';

const COMMAND_PATH = fileURLToPath(new URL('../src/commands/createStaff.ts', import.meta.url));

const server = await startTestServer();
afterAll(server.stop);

function createStaff(email) {
  const { DATABASE_URL, STORAGE_DIRECTORY } = server.environment;
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', COMMAND_PATH, '--email', email],
    {
      env: { DATABASE_URL, STORAGE_DIRECTORY },
    },
  );
}

test('creates a staff account that signs in with the printed password', async () => {
  const { stdout } = await createStaff('Desk@Example.com');
  const password = stdout.trim().split(' ').at(-1);
  const { body } = await server.anonymous.post('/auth/login', {
    email: 'desk@example.com',
    password,
  });
  expect(body.user.role).toBe('staff');
});

test.each([
  [true, 'fulfilled', 'staff'],
  [false, 'rejected', 'member'],
])(
  'for a member with emailVerified %s, it is %s and the role is %s',
  async (emailVerified, status, role) => {
    const member = await server.createUser({ emailVerified });
    expect(await Promise.allSettled([createStaff(member.user.email)])).toMatchObject([{ status }]);
    expect((await member.get('/account')).body.role).toBe(role);
  },
);
