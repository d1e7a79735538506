import { seedEssentials } from '@surimono/content/essentials/seedEssentials';
import { createCatalogService } from '@surimono/server/modules/catalog/service';
import { startTestServer } from '@surimono/server/test/support/testServer';
import sharp from 'sharp';

export async function startSyncServer() {
  const server = await startTestServer();
  const catalog = createCatalogService(server.dependencies);
  await seedEssentials(catalog);
  const format = (await catalog.listFormats()).find(({ key }) => key === 'square-post')!;
  return { ...server, format, apiUrl: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
}

export type SyncServer = Awaited<ReturnType<typeof startSyncServer>>;

export function createPng(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: '#D41F6B' } })
    .png()
    .toBuffer();
}
