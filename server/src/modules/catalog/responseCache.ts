import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/connection';
import type { App } from '../../http/types';
import { createCatalogVersionReader } from './version';

declare module 'fastify' {
  interface FastifyContextConfig {
    isCatalogRead?: boolean;
  }
  interface FastifyRequest {
    /** Set while a response that the cache lacks is being produced. */
    missedCacheKey?: string;
  }
}

/** The `config` of a route whose response depends only on its URL and the catalog's tables. */
export const CATALOG_READ_CONFIG = { access: 'member', isCatalogRead: true } as const;

const MAX_BYTE_COUNT = 32 * 1024 * 1024;
const MAX_ENTRY_COUNT = 5000;
/** Bounds how late a template stops being `isNew`, which the catalog's version does not track. */
const MAX_AGE_MS = 10 * 60_000;

/** Repeats a catalog response for as long as the catalog's version stays the same. */
export function registerCatalogResponseCache(app: App, database: Database): void {
  const readVersion = createCatalogVersionReader(database);
  const responses = new LRUCache<string, Buffer>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_BYTE_COUNT,
    sizeCalculation: (body, key) => body.length + key.length,
    ttl: MAX_AGE_MS,
  });
  app.decorateRequest('missedCacheKey');

  app.addHook('preHandler', async (request, reply) => {
    const { routeOptions, headers, url } = request;
    if (!routeOptions.config.isCatalogRead || headers['cache-control']?.includes('no-cache')) {
      return;
    }
    // The version is read first, so a response is never older than the version in its key.
    const key = `${await readVersion()} ${url}`;
    const body = responses.get(key);
    if (body) {
      return reply.type('application/json; charset=utf-8').send(body);
    }
    request.missedCacheKey = key;
  });

  app.addHook('onSend', ({ missedCacheKey }, reply, payload: string, done) => {
    if (missedCacheKey && reply.statusCode === 200) {
      responses.set(missedCacheKey, Buffer.from(payload));
    }
    done();
  });
}
