import { describe, expect, it } from 'vitest';
import { commerceArea } from '../../src/areas/commerce';
import { createPng } from '../support/images';
import { RENDER_SIZE } from '../support/ordering';
import { expectError, startCommerceServer } from './commerceServer';

const { server, variants, createCustomer, createCustomerWithCart, createVariant, updateVariant } =
  await startCommerceServer();

describe('totals', () => {
  it.each([
    [10_999, 770],
    [11_000, 0],
  ])('at a subtotal of %i, charges %i JPY shipping', async (unitPriceJpy, shippingJpy) => {
    const { cart } = await (await createCustomer()).addLine({ unitPriceJpy, quantity: 1 });
    expect(cart).toMatchObject({
      subtotalJpy: unitPriceJpy,
      shippingJpy,
      totalJpy: unitPriceJpy + shippingJpy,
    });
  });

  it('charges no shipping for an empty cart', async () => {
    expect(await (await createCustomer()).getCart()).toMatchObject({
      items: [],
      shippingJpy: 0,
      totalJpy: 0,
      arrivalDate: null,
    });
  });

  it('follows a repriced variant, and reports the previous price until the line is changed', async () => {
    const { line, ...customer } = await createCustomerWithCart();
    await updateVariant(line.variant, { unitPriceJpy: 1600 });

    const cart = await customer.getCart();
    expect(cart).toMatchObject({ subtotalJpy: 3200, items: [{ previousUnitPriceJpy: 1500 }] });
    expect(cart.cartVersion).not.toBe(line.cart.cartVersion);
    const { body } = await customer.patch(`/cart/items/${line.item.id}`, { quantity: 3 });
    expect(body).toMatchObject({ subtotalJpy: 4800, items: [{ previousUnitPriceJpy: null }] });
  });

  it.each([{ active: false }, { formatId: variants[0].formatId }])(
    'leaves out a line whose variant is withdrawn or resized (case %#)',
    async changes => {
      const { line, ...customer } = await createCustomerWithCart();
      await updateVariant(line.variant, changes);
      expect(await customer.getCart()).toMatchObject({
        totalJpy: 0,
        items: [{ isAvailable: false }],
      });
    },
  );
});

describe('POST /cart/items', () => {
  it.each([0, 1000, 0.1, '1e1'])('refuses the quantity %j', async quantity => {
    const { line, ...customer } = await createCustomerWithCart();
    expectError(
      await customer.post('/cart/items', { ...line.request, quantity }),
      400,
      'invalid_request',
    );
    expectError(
      await customer.patch(`/cart/items/${line.item.id}`, { quantity }),
      400,
      'invalid_request',
    );
  });

  it('merges the same design and variant, up to a quantity of 999', async () => {
    const { line, ...customer } = await createCustomerWithCart();
    const { body } = await customer.post('/cart/items', { ...line.request, quantity: 997 });
    expect(body.items).toMatchObject([{ id: line.item.id, quantity: 999 }]);
    expectError(
      await customer.post('/cart/items', { ...line.request, quantity: 1 }),
      422,
      'quantity_limit_exceeded',
    );
  });

  it('adds once for concurrent requests with one idempotency key', async () => {
    const customer = await createCustomer();
    const { request } = await customer.prepareLine();
    await Promise.all(
      [1, 2, 3].map(() => customer.post('/cart/items', request, { 'idempotency-key': 'line' })),
    );
    expect((await customer.getCart()).items).toMatchObject([{ quantity: 2 }]);
  });

  it('holds 100 lines and refuses the next', async () => {
    const { line, ...customer } = await createCustomerWithCart();
    const addVariant = async () =>
      customer.post('/cart/items', { ...line.request, variantId: (await createVariant()).id });
    for (let lineCount = 2; lineCount <= 100; lineCount++) {
      expect((await addVariant()).body.items).toHaveLength(lineCount);
    }
    expectError(await addVariant(), 422, 'cart_full');
  });

  it.each([
    ['render_size_mismatch', RENDER_SIZE.width - 1, '#D41F6B'],
    ['render_blank', RENDER_SIZE.width, '#00000000'],
  ])('refuses a render with %s', async (code, width, color) => {
    const customer = await createCustomer();
    const { request } = await customer.prepareLine({
      renderBytes: await createPng(width, RENDER_SIZE.height, color),
    });
    expectError(await customer.post('/cart/items', request), 422, code);
  });

  it('refuses a variant of another format, a withdrawn variant and an outdated hash', async () => {
    const customer = await createCustomer();
    const { request, design } = await customer.prepareLine();
    const addLine = fields => customer.post('/cart/items', { ...request, ...fields });

    expectError(await addLine({ variantId: variants[0].id }), 422, 'variant_format_mismatch');
    expectError(
      await addLine({ variantId: (await createVariant({ active: false })).id }),
      409,
      'variant_unavailable',
    );
    await customer.editDesign(design);
    expectError(await addLine({}), 409, 'render_outdated');
  });
});

it("answers 404 for another member's design, render and line", async () => {
  const { line } = await createCustomerWithCart();
  const otherCustomer = await createCustomer();
  const { request } = await otherCustomer.prepareLine();

  expectError(
    await otherCustomer.post('/cart/items', { ...request, designId: line.design.id }),
    404,
    'not_found',
  );
  expectError(
    await otherCustomer.post('/cart/items', { ...request, renderPath: line.request.renderPath }),
    404,
    'upload_not_found',
  );
  expectError(
    await otherCustomer.patch(`/cart/items/${line.item.id}`, { quantity: 1 }),
    404,
    'not_found',
  );
  expectError(await otherCustomer.delete(`/cart/items/${line.item.id}`), 404, 'not_found');
});

it('marks a line outdated by an edit, not by a rename, until its render is replaced', async () => {
  const { line, ...customer } = await createCustomerWithCart();
  const renamedDesign = await customer.saveDesign(line.design, { title: 'Autumn' });
  expect(await customer.getCart()).toMatchObject({
    cartVersion: line.cart.cartVersion,
    items: [{ title: 'Autumn', isRenderOutdated: false }],
  });

  const { documentHash } = await customer.editDesign(renamedDesign);
  expect((await customer.getCart()).items[0].isRenderOutdated).toBe(true);
  const url = `/cart/items/${line.item.id}`;
  expectError(await customer.patch(url, { documentHash }), 400, 'invalid_request');

  const renderPath = await customer.uploadRender();
  const { body } = await customer.patch(url, { documentHash, renderPath });
  expect(body.items).toMatchObject([{ renderPath, quantity: 2, isRenderOutdated: false }]);
  expect(body.cartVersion).not.toBe(line.cart.cartVersion);
});

it('restores the most recently removed line to its position', async () => {
  const { line, ...customer } = await createCustomerWithCart();
  const { cart, item: secondItem } = await customer.addLine();

  expect((await customer.delete(`/cart/items/${line.item.id}`)).body.items).toEqual([secondItem]);
  expect((await customer.post(`/cart/items/${line.item.id}/restore`)).body.items).toEqual(
    cart.items,
  );

  await customer.delete(`/cart/items/${line.item.id}`);
  await customer.delete(`/cart/items/${secondItem.id}`);
  expectError(await customer.post(`/cart/items/${line.item.id}/restore`), 404, 'not_found');
});

it("protects a line's render from upload collection", async () => {
  const { line, ...customer } = await createCustomerWithCart();
  const storagePaths = [line.request.renderPath, await customer.uploadRender()];
  expect(await commerceArea.findReferencedUploads(server.database, storagePaths)).toEqual([
    line.request.renderPath,
  ]);
});
