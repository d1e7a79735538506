import { convertMmToPx } from '@surimono/document';
import { unzipSync } from 'fflate';
import { inflateSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createCutContour } from '../../src/modules/production/cutContour';
import { queueProductionFiles } from '../../src/modules/production/jobs';
import { renderProductionFiles } from '../../src/modules/production/renderProductionFiles';
import { RENDER_SIZE } from '../support/ordering';
import { expectError, startCommerceServer } from '../commerce/commerceServer';
import { readPixel } from '../support/images';

const { server, staff, variants, createCustomer, setOrderStatus } = await startCommerceServer();

/** A red square of 200 px at (100, 150), left of the center. */
function createRender({ width, height }) {
  const svg = `<svg width="${width}" height="${height}"><rect x="100" y="150" width="200" height="200" fill="red"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function createOrder(...variantFieldList) {
  const customer = await createCustomer();
  for (const variantFields of variantFieldList) {
    await customer.addLine({ renderBytes: await createRender(RENDER_SIZE), ...variantFields });
  }
  return { ...(await customer.completeOrder()), customer };
}

const requestSet = async order =>
  (await staff.post('/staff/production-files', { orderIds: [order.id] })).body[0];

async function downloadFiles(order, itemIndex = 0) {
  await requestSet(order);
  await server.runJobs();
  const files = (await requestSet(order)).files.filter(
    file => file.itemId === order.items[itemIndex].id,
  );
  return Object.fromEntries(
    await Promise.all(
      files.map(async file => [file.kind, (await staff.get(`/media/${file.storagePath}`)).bytes]),
    ),
  );
}

const convertPointsToMm = points => Number(((points / 72) * 25.4).toFixed(2));

function readBoxMm(pdf, boxName) {
  return new RegExp(`/${boxName} \\[(.+?)\\]`)
    .exec(pdf.toString('latin1'))[1]
    .split(' ')
    .map(convertPointsToMm);
}

function readPageContent(pdf) {
  const text = pdf.toString('latin1');
  const [, objectNumber] = /\/Contents (\d+) 0 R/.exec(text);
  const streamIndex = text.indexOf('stream\n', text.indexOf(`\n${objectNumber} 0 obj`));
  return inflateSync(pdf.subarray(streamIndex + 'stream\n'.length)).toString();
}

test('a T-shirt is a 3378×3969 PNG at 300 dpi, and a 286×336 mm PDF trimmed to 280×330', async () => {
  const [png, pdf] = (
    await renderProductionFiles({
      renderBytes: await createRender({ width: 3378, height: 3969 }),
      printAreaMm: { w: 280, h: 330 },
      isTransfer: false,
      hasUnderbase: false,
    })
  ).map(file => file.bytes);
  expect(await sharp(png).metadata()).toMatchObject({
    width: 3378,
    height: 3969,
    density: 300,
    hasAlpha: true,
  });
  expect(readBoxMm(pdf, 'MediaBox')).toEqual([0, 0, 286, 336]);
  expect(readBoxMm(pdf, 'BleedBox')).toEqual([0, 0, 286, 336]);
  expect(readBoxMm(pdf, 'TrimBox')).toEqual([3, 3, 283, 333]);
});

test('fabric is neither mirrored nor cut, and only dark fabric gets an underbase', async () => {
  const { productId } = variants.find(variant => variant.sizeLabel === 'Flat A4');
  const order = await createOrder(
    { productId, colourHex: '#EFE6D2' },
    { productId, colourHex: '#1F2A48' },
  );
  const [lightFiles, darkFiles] = [await downloadFiles(order, 0), await downloadFiles(order, 1)];
  expect(Object.keys(lightFiles)).toEqual(['png', 'pdf']);
  expect(Object.keys(darkFiles)).toEqual(['png', 'pdf', 'underbase']);
  expect(await readPixel(lightFiles.png, 200, 250)).toEqual([255, 0, 0, 255]);
  expect(lightFiles.pdf.includes('CutContour')).toBe(false);
});

test('a tattoo sticker is mirrored, with a plate choked 0.2 mm and a cut line 1.5 mm outside', async () => {
  const { png, pdf, underbase } = await downloadFiles(await createOrder({}));
  const [left, right] = [RENDER_SIZE.width - 300, RENDER_SIZE.width - 100];
  expect(await readPixel(png, left, 250)).toEqual([255, 0, 0, 255]);
  expect((await readPixel(png, left - 1, 250))[3]).toBe(0);
  expect((await readPixel(png, 200, 250))[3]).toBe(0);

  expect(await sharp(underbase).metadata()).toMatchObject({ ...RENDER_SIZE, density: 300 });
  const row = await sharp(underbase)
    .extract({ left: 0, top: 250, width: RENDER_SIZE.width, height: 1 })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const plateWidthPx = row.reduce((sum, value) => sum + 1 - value / 255, 0);
  expect(plateWidthPx).toBeCloseTo(200 - 2 * convertMmToPx(0.2), 1);
  expect([row[200], row[left + 1], row[left + 3]]).toEqual([255, 255, 0]);

  expect(pdf.toString('latin1')).toMatch(/\/Separation \/CutContour/);
  const content = readPageContent(pdf);
  expect(content).toMatch(/\/Overprint gs\n\/\w+ CS\n1 SCN/);
  const points = [...content.matchAll(/^([\d.]+) ([\d.]+) [ml]$/gm)];
  const getRangePx = index =>
    [Math.min, Math.max].map(select => (select(...points.map(point => point[index])) / 72) * 300);
  const marginPx = convertMmToPx(1.5);
  const expectedEdgesPx = [left - marginPx, right + marginPx, 150 - marginPx, 350 + marginPx];
  [...getRangePx(1), ...getRangePx(2)].forEach((edgePx, index) =>
    expect(Math.abs(edgePx - expectedEdgesPx[index])).toBeLessThan(3),
  );
});

test.each([
  ['a ring, without its hole', (x, y) => Math.abs(Math.hypot(x - 330, y - 330) - 200) < 5, 1],
  ['a halftone, as one piece', (x, y) => x % 12 < 4 && y % 12 < 4, 1],
  ['two distant dots', (x, y) => y === 330 && (x === 150 || x === 500), 2],
])('the cut line follows %s, within the trim box', (_name, hasInk, expectedLineCount) => {
  const { width, height } = RENDER_SIZE;
  const data = Uint8Array.from({ length: width * height }, (_, index) =>
    hasInk(index % width, Math.floor(index / width)) ? 255 : 0,
  );
  const lines = createCutContour({ data, width, height });
  expect(lines).toHaveLength(expectedLineCount);
  const insetsPx = lines.flat().map(({ x, y }) => Math.min(x, y, width - x, height - y));
  expect(Math.min(...insetsPx)).toBeGreaterThan(convertMmToPx(3) - 0.1);
});

test('one ZIP holds the files of a selection, less cancelled orders, once they are ready', async () => {
  const [order, cancelled] = [
    await createOrder({ sizeLabel: '../Mini 2', quantity: 30 }),
    await createOrder({}),
  ];
  await setOrderStatus(cancelled, 'cancelled');
  const requestArchive = () =>
    staff.post('/staff/production-files/archive', { orderIds: [order.id, cancelled.id] });
  expectError(await requestArchive(), 409, 'production_files_pending');
  const { pdf } = await downloadFiles(order);
  const entries = unzipSync((await requestArchive()).bytes);
  const stem = `${order.orderNumber}/${order.orderNumber}-1_tattoo_-Mini-2_Clear_x30`;
  expect(Object.keys(entries)).toEqual([`${stem}.png`, `${stem}.pdf`, `${stem}_white.png`]);
  expect(pdf.equals(entries[`${stem}.pdf`])).toBe(true);
});

test('the schedule prepares open orders, and a failed attempt is retried', async () => {
  const order = await createOrder({});
  const [{ renderPath }] = order.items;
  const renderBytes = await server.storage.readFile(renderPath);
  await server.storage.deleteFile(renderPath);
  await queueProductionFiles(server);
  await server.runJobs();
  expect((await requestSet(order)).status).toBe('failed');
  await server.storage.writeFile(renderPath, renderBytes);
  await server.runJobs({ includeScheduled: true });
  expect((await requestSet(order)).status).toBe('ready');
});

test('the files are hidden from the member, and deleted when the order is anonymized', async () => {
  const order = await createOrder({});
  await downloadFiles(order);
  const [{ storagePath }] = (await requestSet(order)).files;
  expect((await order.customer.get(`/media/${storagePath}`)).status).toBe(404);
  await order.customer.delete('/account');
  for (const status of ['in_production', 'shipped', 'delivered']) {
    await setOrderStatus(order, status);
  }
  await server.runJobs();
  expect(await requestSet(order)).toBeUndefined();
  expect((await server.listStoredFiles()).filter(path => path.includes(order.id))).toEqual([]);
});
