import type { User } from '@surimono/contracts/users';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/connection';
import { findSessionUser } from '../modules/auth/sessions';
import { ApiError } from './apiError';
import type { App } from './types';

/** `member` admits any signed-in user, staff included. */
export type AccessRule = 'public' | 'member' | 'staff';

export interface RouteEntry {
  method: string;
  url: string;
  access: AccessRule;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyInstance {
    routeTable: RouteEntry[];
  }
  interface FastifyRequest {
    /** The caller. It is not set on a `public` route. */
    user: User;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  }
  return token;
}

export async function authenticateRequest(
  database: Database,
  request: FastifyRequest,
): Promise<User> {
  const user = await findSessionUser(database, getBearerToken(request));
  if (!user) {
    throw new ApiError('unauthenticated', 'The bearer token is expired, revoked or unknown');
  }
  return user;
}

/** Enforces each route's `config.access` before its body is read, and rejects a route without one. */
export function registerAccessControl(app: App, database: Database): void {
  app.decorate('routeTable', []);
  app.decorateRequest('user');

  app.addHook('onRoute', ({ method: methods, url, config }) => {
    const access = config?.access;
    if (!access) {
      throw new Error(`Route ${methods} ${url} does not declare config.access`);
    }
    app.routeTable.push(...[methods].flat().map(method => ({ method, url, access })));
  });

  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    request.user = await authenticateRequest(database, request);
    if (access === 'staff' && request.user.role !== 'staff') {
      throw new ApiError('forbidden', 'The route requires the staff role');
    }
  });
}
