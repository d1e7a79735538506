import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createApp } from '../src/app';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);
const member = await server.createUser();
const routes = server.app.routeTable.filter(({ method }) => method !== 'HEAD');

function callRoute(client, { method, url }) {
  return client.request(method, url.replace(/:\w+|\*/g, randomUUID()));
}

test.each(routes.filter(({ access }) => access !== 'public'))(
  '$method $url refuses a missing or unknown token',
  async route => {
    for (const client of [server.anonymous, server.createClient('unknown')]) {
      const { status, body } = await callRoute(client, route);
      expect([status, body.code]).toEqual([401, 'unauthenticated']);
    }
  },
);

test.each(routes.filter(({ access, url }) => access === 'staff' || url.startsWith('/staff')))(
  '$method $url refuses a member',
  async route => {
    const { status, body } = await callRoute(member, route);
    expect([status, body.code]).toEqual([403, 'forbidden']);
  },
);

test('only sign-in routes accept a write without a session', () => {
  const publicWrites = routes.filter(
    ({ access, method }) => access === 'public' && method !== 'GET',
  );
  expect(publicWrites.filter(({ url }) => !url.startsWith('/auth/'))).toEqual([]);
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
