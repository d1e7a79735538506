import { afterAll, expect, test } from 'vitest';
import { createApp } from '../src/app';
import { ROUTE_CASES } from './routeCases';
import { PASSWORD, startRouteFixture } from './routeCases/fixture';
import { findLoggedSecrets } from './support/logSecrets';
import { ADDRESS } from './support/ordering';
import { requireBody } from './support/testClient';

const PRIVATE_DATA_URLS = [
  '/account',
  '/addresses',
  '/cart',
  '/chat/messages',
  '/chat/unread',
  '/designs',
  '/favourites',
  '/orders',
  '/uploads',
];

const fixture = await startRouteFixture();
afterAll(fixture.stop);
const { server, member } = fixture;

const readPrivateData = () =>
  Promise.all(PRIVATE_DATA_URLS.map(url => requireBody(member.get(url))));

/** What a member gets for a request that was prepared for someone else. */
const OTHER_MEMBER_STATUSES = { member: [200, 204, 400, 409], owner: [404], staff: [403] };

test('every route has exactly one case in routeCases', () => {
  const routes = server.app.routeTable.filter(({ method }) => method !== 'HEAD');
  expect(ROUTE_CASES.map(({ name }) => name).sort()).toEqual(
    routes.map(({ method, url }) => `${method} ${url}`).sort(),
  );
});

test.each(ROUTE_CASES.filter(({ rule }) => rule === 'public'))(
  '$name needs no session, and is a read or a sign-in step',
  async ({ name, prepareRequest }) => {
    const { sendRequest, body = {} } = await prepareRequest(fixture);
    const session = await requireBody(sendRequest(server.anonymous));
    expect(name).toMatch(/^(GET |POST \/auth\/)/);
    const secrets = [body.email, body.code, body.idToken, session?.token, PASSWORD];
    expect(findLoggedSecrets(server.logLines.join(''), secrets.filter(Boolean))).toEqual([]);
  },
);

test.each(ROUTE_CASES.filter(({ rule }) => rule !== 'public'))(
  '$name enforces the $rule rule on anonymous callers and other members',
  async ({ rule, prepareRequest }) => {
    const { sendRequest, caller } = await prepareRequest(fixture);
    const previousData = await readPrivateData();
    for (const client of [server.anonymous, server.createClient('unknown')]) {
      const { status, body } = await sendRequest(client);
      expect([status, body.code]).toEqual([401, 'unauthenticated']);
    }
    const { status, bytes } = await sendRequest(await server.createUser());
    expect(status).toBeOneOf(OTHER_MEMBER_STATUSES[rule]);
    expect(bytes.toString()).not.toMatch(new RegExp(`${caller.user.id}|${ADDRESS.phone}`));
    expect(await readPrivateData()).toEqual(previousData);

    await requireBody(sendRequest(caller));
    const secrets = [caller.token, caller.user.email, PASSWORD, ...Object.values(ADDRESS)];
    expect(findLoggedSecrets(server.logLines.splice(0).join(''), secrets)).toEqual([]);
  },
);

test('concurrent requests are each answered as their own caller', async () => {
  const callers = [member, server.createClient('unknown'), fixture.staff, member];
  const responses = await Promise.all(callers.map(caller => caller.get('/account')));
  expect(responses.map(({ body }) => body.id)).toEqual(callers.map(({ user }) => user?.id));
});

test('every route under /staff has the staff rule', () => {
  const staffCases = ROUTE_CASES.filter(({ name }) => name.includes(' /staff'));
  expect(new Set(staffCases.map(({ rule }) => rule))).toEqual(new Set(['staff']));
});

test('start-up fails for a route without an access rule', async () => {
  const areas = [{ registerRoutes: app => void app.get('/undeclared', () => 'content') }];
  await expect(createApp({ ...server.dependencies, areas })).rejects.toThrow(
    'Route GET /undeclared does not declare config.access',
  );
});

test('the OpenAPI document states which routes need a token', async () => {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  expect(paths['/auth/login'].post.security).toEqual([]);
  expect(paths['/designs/{id}'].put.security).toEqual([{ bearerToken: [] }]);
});
