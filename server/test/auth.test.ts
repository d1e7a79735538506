import { startIdentityProvider } from '@surimono/dev/identityProvider';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createApp } from '../src/app';
import { enqueueJob } from '../src/jobs/queue';
import { createTestClient } from './support/testClient';
import { startTestServer } from './support/testServer';

const identityProvider = await startIdentityProvider({ port: 0 });
const server = await startTestServer({
  environment: { OIDC_PROVIDERS: JSON.stringify([identityProvider.provider]) },
});
afterAll(() => Promise.all([server.stop(), identityProvider.stop()]));

const { anonymous, database } = server;
const password = 'correct horse';
const createEmail = () => `${randomUUID()}@example.com`;
const logIn = (email, fields = {}) => anonymous.post('/auth/login', { email, password, ...fields });
const getOutcome = ({ status, body }) => [status, body?.code];
const createIncorrectCode = code => (code === '000000' ? '000001' : '000000');

async function listMailedCodes(email) {
  await server.runJobs();
  return server.sentMail.filter(({ to }) => to === email).map(({ text }) => text.match(/\d{6}/)[0]);
}

async function registerMember(fields = {}) {
  const email = createEmail();
  const { body } = await anonymous.post('/auth/register', {
    email,
    password,
    displayName: 'Circle',
    ...fields,
  });
  const [code] = await listMailedCodes(body.user.email);
  return { ...body, ...server.createClient(body.token), email: body.user.email, code };
}

async function registerVerifiedMember(fields = {}) {
  const member = await registerMember(fields);
  await member.post('/auth/verify-email', { code: member.code });
  return member;
}

function setExpiry(table, userId, offsetMs) {
  const expiresAt = new Date(Date.now() + offsetMs);
  return database.updateTable(table).set({ expiresAt }).where('userId', '=', userId).execute();
}

describe('registration', () => {
  test('starts an unverified member session, whatever role is requested', async () => {
    const member = await registerMember({ role: 'staff', emailVerified: true });
    expect(member.user).toMatchObject({ role: 'member', emailVerified: false, hasPassword: true });
    expect((await member.get('/account')).body).toEqual(member.user);
  });

  test('ignores case, width and surrounding spaces in the address', async () => {
    const member = await registerVerifiedMember({ email: '　Ｂｏｏｔｈ＠Example.COM ' });
    expect(member.email).toBe('booth@example.com');
    expect((await logIn(' BOOTH@example.com')).body.user.id).toBe(member.user.id);
    const duplicate = { email: 'booth@EXAMPLE.com', password, displayName: 'Other' };
    expect(getOutcome(await anonymous.post('/auth/register', duplicate))).toEqual([
      409,
      'email_taken',
    ]);
  });

  test.each([
    [{ email: 'booth@example' }, 'email'],
    [{ email: 'a@example.com, b@example.com' }, 'email'],
    [{ password: '1234567' }, 'password'],
    [{ displayName: '　 ' }, 'displayName'],
    [{ displayName: 'a\u0000b' }, 'U+0000'],
  ])('refuses %j and names %s', async (fields, cause) => {
    const request = { email: createEmail(), password, displayName: 'Circle', ...fields };
    const { status, body } = await anonymous.post('/auth/register', request);
    expect([status, body.code]).toEqual([400, 'invalid_request']);
    expect(body.message).toContain(cause);
  });

  test('mails the code in the language of the account', async () => {
    await registerMember({ language: 'ja' });
    expect(server.sentMail.at(-1).subject).toContain('確認コード');
  });

  test('stores and logs no password, token or code', async () => {
    const member = await registerMember();
    const rows = await Promise.all(
      ['users', 'sessions', 'emailCodes'].map(table =>
        database.selectFrom(table).selectAll().execute(),
      ),
    );
    await logIn(member.email, { code: member.code });
    expect(JSON.stringify(rows)).toContain('$argon2id$');
    for (const secret of [password, member.token, `"${member.code}"`]) {
      expect(JSON.stringify(rows) + server.logLines.join('')).not.toContain(secret);
    }
    expect(server.logLines.join('')).not.toContain(member.email);
  });
});

describe('verification', () => {
  test('refuses a later sign-in until it carries the mailed code', async () => {
    const { email, code } = await registerMember();
    expect(getOutcome(await logIn(email))).toEqual([403, 'email_unverified']);
    expect(await listMailedCodes(email)).toEqual([code]);
    expect(getOutcome(await logIn(email, { code, password: 'wrong' }))).toEqual([
      401,
      'invalid_credentials',
    ]);
    expect((await logIn(email, { code })).body.user.emailVerified).toBe(true);
    expect((await logIn(email)).status).toBe(200);
  });

  test('accepts a code typed in full-width digits with a space', async () => {
    const member = await registerMember();
    const digits = member.code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]);
    const code = `${digits.slice(0, 3)}　${digits.slice(3)}`;
    expect((await member.post('/auth/verify-email', { code })).body.emailVerified).toBe(true);
  });

  test('refuses an expired code, and mails a new one at the next sign-in', async () => {
    const { user, email, code } = await registerMember();
    await setExpiry('emailCodes', user.id, -1000);
    expect(getOutcome(await logIn(email, { code }))).toEqual([400, 'invalid_code']);
    await logIn(email);
    const [, newCode] = await listMailedCodes(email);
    expect((await logIn(email, { code: newCode })).status).toBe(200);
  });

  test('mails a signed-in member a new code only once the last has expired', async () => {
    const member = await registerMember();
    await member.post('/auth/ensure-verification-code');
    expect(await listMailedCodes(member.email)).toHaveLength(1);
    await setExpiry('emailCodes', member.user.id, -1000);
    await member.post('/auth/ensure-verification-code');
    const [, code] = await listMailedCodes(member.email);
    expect((await member.post('/auth/verify-email', { code })).status).toBe(200);
  });

  test('verifies a corrected address only with the code that was sent to it', async () => {
    const member = await registerMember();
    await anonymous.post('/auth/password-reset-code', { email: member.email });
    const [, resetCode] = await listMailedCodes(member.email);
    const email = createEmail();
    expect((await member.post('/auth/correct-email', { email })).body.email).toBe(email);
    const staleResponses = [
      await member.post('/auth/verify-email', { code: member.code }),
      await anonymous.post('/auth/reset-password', {
        email,
        code: resetCode,
        newPassword: password,
      }),
    ];
    expect(staleResponses.map(({ body }) => body.code)).toEqual(['invalid_code', 'invalid_code']);
    const [code] = await listMailedCodes(email);
    expect((await logIn(email, { code })).body.user.id).toBe(member.user.id);
  });

  test('corrects neither a verified address nor to a registered one', async () => {
    const [member, verifiedMember] = [await registerMember(), await registerVerifiedMember()];
    const responses = [
      await member.post('/auth/correct-email', { email: verifiedMember.email }),
      await verifiedMember.post('/auth/correct-email', { email: createEmail() }),
      await logIn(verifiedMember.email),
    ];
    expect(responses.map(getOutcome)).toEqual([
      [409, 'email_taken'],
      [400, 'invalid_request'],
      [200, undefined],
    ]);
  });

  test('checks 5 of 8 concurrent guesses, and then only a resent code', async () => {
    const member = await registerMember();
    const sendCode = code => member.post('/auth/verify-email', { code });
    const codeAttempts = await Promise.all(
      Array.from({ length: 8 }, () => sendCode(createIncorrectCode(member.code))),
    );
    expect(codeAttempts.filter(({ body }) => body.code === 'invalid_code')).toHaveLength(5);
    expect(getOutcome(await sendCode(member.code))).toEqual([429, 'too_many_code_attempts']);

    await anonymous.post('/auth/verification-code', { email: member.email });
    expect(getOutcome(await sendCode(member.code))).toEqual([400, 'invalid_code']);
    expect((await sendCode((await listMailedCodes(member.email))[1])).status).toBe(200);
  });
});

describe('sessions', () => {
  test('answers a wrong password and an unknown address identically', async () => {
    const { email } = await registerVerifiedMember();
    const wrongPassword = await logIn(email, { password: 'wrong' });
    expect(getOutcome(wrongPassword)).toEqual([401, 'invalid_credentials']);
    expect((await logIn(createEmail())).body).toEqual(wrongPassword.body);
  });

  test('counts 10 password attempts across API instances until the window ends', async () => {
    const { email } = await registerVerifiedMember();
    const otherApp = await createApp(server.dependencies);
    const clients = [anonymous, createTestClient(otherApp)];
    for (let index = 0; index < 10; index++) {
      const response = await clients[index % 2].post('/auth/login', { email, password: 'wrong' });
      expect(response.status).toBe(401);
    }
    await otherApp.close();
    const refusal = await logIn(email);
    expect(getOutcome(refusal)).toEqual([429, 'too_many_attempts']);
    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);

    await database
      .updateTable('attemptCounters')
      .set({ expiresAt: new Date(0) })
      .execute();
    expect((await logIn(email)).status).toBe(200);
  });

  test('revokes only the session that signs out', async () => {
    const member = await registerVerifiedMember();
    const otherDevice = server.createClient((await logIn(member.email)).body.token);
    const headers = { 'content-type': 'application/json' };
    expect((await member.post('/auth/logout', undefined, headers)).status).toBe(204);
    expect(getOutcome(await member.get('/account'))).toEqual([401, 'unauthenticated']);
    expect((await otherDevice.get('/account')).status).toBe(200);
  });

  test('extends a session in use, and refuses and deletes an expired one', async () => {
    const member = await server.createUser();
    const sessions = database
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', member.user.id);
    await setExpiry('sessions', member.user.id, 86_400_000);
    await member.get('/account');
    expect((await sessions.execute())[0].expiresAt - Date.now()).toBeGreaterThan(29 * 86_400_000);

    await setExpiry('sessions', member.user.id, -1000);
    expect((await member.get('/account')).status).toBe(401);
    await enqueueJob(database, 'deleteExpiredRows', {});
    await server.runJobs();
    expect(await sessions.execute()).toEqual([]);
  });
});

describe('passwords', () => {
  const newPassword = 'battery staple';

  test('a reset claims an unverified address and revokes its password and sessions', async () => {
    const member = await registerMember();
    const { email } = member;
    const resetPassword = code =>
      anonymous.post('/auth/reset-password', { email, code, newPassword });
    expect(getOutcome(await resetPassword(member.code))).toEqual([400, 'invalid_code']);

    await anonymous.post('/auth/password-reset-code', { email });
    const [, code] = await listMailedCodes(email);
    expect((await resetPassword(code)).body.user).toMatchObject({
      id: member.user.id,
      emailVerified: true,
    });
    expect(getOutcome(await resetPassword(code))).toEqual([400, 'invalid_code']);
    expect((await member.get('/account')).status).toBe(401);
    expect((await logIn(email)).status).toBe(401);
    expect((await logIn(email, { password: newPassword })).status).toBe(200);
  });

  test('a reset answers alike for registered and unknown addresses, limits included', async () => {
    async function listOutcomes(email) {
      const outcomes = [];
      for (const path of ['/auth/password-reset-code', '/auth/reset-password']) {
        for (let index = 0; index < 6; index++) {
          outcomes.push(
            getOutcome(await anonymous.post(path, { email, code: '000000', newPassword })),
          );
        }
      }
      return outcomes;
    }
    const unknownEmail = createEmail();
    const outcomes = await listOutcomes((await server.createUser()).user.email);
    expect(outcomes.map(([status]) => status).join()).toBe(
      '204,204,204,204,204,429,400,400,400,400,400,429',
    );
    expect(await listOutcomes(unknownEmail)).toEqual(outcomes);
    expect(await listMailedCodes(unknownEmail)).toEqual([]);
  });

  test('a change needs the current password and signs out the other devices', async () => {
    const member = await registerVerifiedMember();
    const otherDevice = server.createClient((await logIn(member.email)).body.token);
    const changePassword = currentPassword =>
      member.post('/auth/change-password', { currentPassword, newPassword });
    expect(getOutcome(await changePassword('wrong'))).toEqual([400, 'incorrect_password']);
    expect((await changePassword(password)).status).toBe(204);
    expect((await member.get('/account')).status).toBe(200);
    expect((await otherDevice.get('/account')).status).toBe(401);
    expect((await logIn(member.email, { password: newPassword })).status).toBe(200);
  });
});

describe('social sign-in', () => {
  async function logInWithClaims(claims, tokenIssuer = identityProvider) {
    const idToken = await tokenIssuer.createIdToken({
      sub: randomUUID(),
      email: createEmail(),
      ...claims,
    });
    return anonymous.post('/auth/social', { provider: 'local', idToken });
  }

  test('lists the configured provider and refuses any other', async () => {
    expect((await anonymous.get('/auth/providers')).body).toEqual([identityProvider.provider]);
    const response = await anonymous.post('/auth/social', { provider: 'other', idToken: 'token' });
    expect(getOutcome(response)).toEqual([400, 'unknown_provider']);
  });

  test('creates one account per subject, even when its address changes', async () => {
    const sub = randomUUID();
    const [first, second] = await Promise.all([logInWithClaims({ sub }), logInWithClaims({ sub })]);
    expect(first.body.user).toMatchObject({
      authSubject: `local:${sub}`,
      emailVerified: true,
      hasPassword: false,
    });
    expect(second.body.user).toEqual(first.body.user);
  });

  test('links a verified account and keeps its password', async () => {
    const { user, email } = await registerVerifiedMember();
    expect((await logInWithClaims({ email: email.toUpperCase() })).body.user.id).toBe(user.id);
    expect((await logIn(email)).status).toBe(200);
  });

  test('claims an unverified account and revokes its password and sessions', async () => {
    const member = await registerMember();
    const { body } = await logInWithClaims({ email: member.email, email_verified: 'true' });
    expect(body.user).toMatchObject({
      id: member.user.id,
      emailVerified: true,
      hasPassword: false,
    });
    expect((await member.get('/account')).status).toBe(401);
    expect((await logIn(member.email)).status).toBe(401);
  });

  test.each([
    [{ aud: 'another-client' }, 401, 'invalid_id_token'],
    [{ iss: 'another-issuer' }, 401, 'invalid_id_token'],
    [{ exp: 1000 }, 401, 'invalid_id_token'],
    [{ email_verified: false }, 403, 'provider_email_unverified'],
  ])('refuses a token with %j', async (claims, status, code) => {
    expect(getOutcome(await logInWithClaims(claims))).toEqual([status, code]);
  });

  test('refuses a token signed with another key', async () => {
    const otherProvider = await startIdentityProvider({ port: 0 });
    const response = await logInWithClaims(
      { iss: identityProvider.provider.issuer },
      otherProvider,
    );
    await otherProvider.stop();
    expect(getOutcome(response)).toEqual([401, 'invalid_id_token']);
  });
});

test('updates only the display name and language of the account', async () => {
  const member = await server.createUser();
  const { body } = await member.patch('/account', {
    displayName: ' 𠮷田工房 ',
    language: 'ja',
    role: 'staff',
  });
  expect(body).toEqual({ ...member.user, displayName: '𠮷田工房', language: 'ja' });
  expect((await member.patch('/account', {})).body).toEqual(body);
});
