import { seedEssentials } from '@surimono/content/essentials/seedEssentials';
import { createCatalogService } from '../../src/modules/catalog/service';
import { startTestServer } from '../support/testServer';

export const SQUARE_ARTWORK = {
  width: 10,
  height: 10,
  palette: ['#D41F6B'],
  paths: [{ data: 'M0 0H10V10H0Z', paletteIndex: 0 }],
};

/** Starts a test server with the essentials seeded and a signed-in member. */
export async function startCatalogServer() {
  const server = await startTestServer();
  const catalog = createCatalogService(server);
  await seedEssentials(catalog);
  const member = await server.createUser();

  /** Follows `next` to the last page. */
  async function listAll(route: string, parameters: Record<string, string>) {
    const items = [];
    for (let page = 1; page !== null;) {
      const query = new URLSearchParams({ ...parameters, page: String(page) });
      const { status, body } = await member.get(`${route}?${query}`);
      if (status !== 200) {
        throw new Error(`GET ${route}?${query} returned ${status}: ${body.message}`);
      }
      items.push(...body.items);
      page = body.next;
    }
    return items;
  }

  return { server, catalog, member, listAll };
}
