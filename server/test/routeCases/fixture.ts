import { seedEssentials } from '@surimono/content/essentials/seedEssentials';
import { startIdentityProvider } from '@surimono/dev/identityProvider';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { convertSvgToArtwork } from '../../src/modules/artwork/convertSvgToArtwork';
import { hashPassword } from '../../src/modules/auth/passwords';
import { findPendingOrderId } from '../../src/modules/cart/repository';
import { getCatalogId } from '../../src/modules/catalog/ids';
import { createCatalogService } from '../../src/modules/catalog/service';
import { chargeOrder } from '../../src/modules/payments/jobs';
import { updateTemplate } from '../../src/modules/templates/service';
import { createTextDocument, putDesign } from '../support/designs';
import { createPng } from '../support/images';
import {
  ADDRESS,
  createIdempotencyHeaders,
  findSmallestVariant,
  prepareCartItem,
  prepareOrderRequest,
} from '../support/ordering';
import { requireBody } from '../support/testClient';
import { startTestServer, type TestServerOptions } from '../support/testServer';

export const PASSWORD = 'correct horse battery';

/** Each result has another digest, so that none is refused as a duplicate. */
export function createUniqueSvg(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9" id="${randomUUID()}">
    <circle cx="4" cy="4" r="4"/></svg>`;
}

/** Starts a test server whose `member` owns one resource of every kind. */
export async function startRouteFixture(options: TestServerOptions = {}) {
  const identityProvider = await startIdentityProvider({ port: 0 });
  const consoleDirectory = await mkdtemp(path.join(tmpdir(), 'surimono-console-'));
  await writeFile(path.join(consoleDirectory, 'index.html'), '<!doctype html>');
  const server = await startTestServer({
    ...options,
    environment: {
      OIDC_PROVIDERS: JSON.stringify([identityProvider.provider]),
      CONSOLE_DIRECTORY: consoleDirectory,
    },
  });
  const { database } = server;
  const catalog = createCatalogService(server);
  await seedEssentials(catalog);
  const passwordHash = await hashPassword(PASSWORD);
  const member = await server.createUser({ passwordHash });
  const staff = await server.createUser({ role: 'staff' });
  const cartItem = await prepareCartItem(member);

  /** Publishes a template, which the member favourites, and an illustration. */
  async function addCatalogItems() {
    const key = randomUUID();
    const templateId = getCatalogId('template', key);
    const names = { title: 'Festival', titleJa: '夏祭り', tags: [] };
    const document = createTextDocument('夏祭り');
    await catalog.addTemplate({ key, formatKey: 'square-post', document, ...names });
    const preview = { previewPath: `catalog/templates/${key}.webp`, dominantColor: '#FFFFFF' };
    await updateTemplate(database, templateId, preview);
    await requireBody(member.put(`/favourites/${templateId}`));
    const artwork = convertSvgToArtwork(createUniqueSvg());
    await catalog.addMaterials([{ key, kind: 'illustration', name: 'Festival drum', artwork }]);
    return { templateId, assetId: getCatalogId('asset', key) };
  }

  async function chargePendingOrder() {
    const orderId = await findPendingOrderId(database, member.user.id);
    if (orderId) {
      await chargeOrder(server.dependencies, { orderId });
    }
  }

  /** Resets the member's cart to one orderable line, and returns it. */
  async function resetCart() {
    await chargePendingOrder();
    await database.deleteFrom('cartItems').where('userId', '=', member.user.id).execute();
    return requireBody(member.post('/cart/items', cartItem));
  }

  /** Returns the id of a new paid order, which staff have then moved through `statuses`. */
  async function createOrder(...statuses: string[]): Promise<string> {
    const request = await prepareOrderRequest(server.commerce.url, await resetCart());
    const { id } = await requireBody(member.post('/orders', request, createIdempotencyHeaders()));
    await chargePendingOrder();
    for (const status of statuses) {
      await requireBody(staff.post(`/staff/orders/${id}/status`, { status, trackingNo: '1' }));
    }
    return id;
  }

  async function createAddress(): Promise<string> {
    const id = randomUUID();
    await requireBody(member.put(`/addresses/${id}`, ADDRESS));
    return id;
  }

  const orderId = await createOrder();
  await resetCart();
  await requireBody(member.post('/chat/messages', { body: 'Hello' }));
  const threadUrl = `/staff/chat/threads/${member.user.id}`;

  return {
    server,
    identityProvider,
    member,
    staff,
    passwordHash,
    cartItem,
    orderId,
    ...(await addCatalogItems()),
    variant: findSmallestVariant(await catalog.listProducts()),
    addressId: await createAddress(),
    design: await requireBody(putDesign(member, { documentJson: createTextDocument('夏祭り') })),
    upload: await requireBody(member.uploadFile(await createPng())),
    reply: await requireBody(staff.post(`${threadUrl}/messages`, { body: 'Welcome' })),
    addCatalogItems,
    resetCart,
    createOrder,
    createAddress,
    async stop() {
      await Promise.all([server.stop(), identityProvider.stop()]);
      await rm(consoleDirectory, { recursive: true });
    },
  };
}

export type RouteFixture = Awaited<ReturnType<typeof startRouteFixture>>;
