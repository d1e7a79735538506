import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';

const PROBE_PATH = 'health/probe';

export function registerHealthRoutes(app: App, { database, storage }: Dependencies): void {
  const options = {
    config: { access: 'public' },
    logLevel: 'error',
    schema: { response: { 200: z.object({ status: z.string() }) } },
  } as const;
  const checkDatabase = () => sql`select 1`.execute(database);

  app.get('/health', options, async () => {
    await checkDatabase();
    return { status: 'ok' };
  });

  app.get('/ready', options, async () => {
    await Promise.all([checkDatabase(), storage.writeFile(PROBE_PATH, new Uint8Array(1))]);
    return { status: 'ok' };
  });
}
