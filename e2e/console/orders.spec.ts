import { tapButton } from '../support/controls';
import { receiveDeviceFile } from '../support/deviceFiles';
import { expect } from '../support/fixtures';
import { openCart, seedCartItem, seedOrder } from '../support/ordering';
import { clickButton, createTextFile, openSection, test } from './consoleFixtures';

async function seedStickerOrder(stack, member, quantity = 1) {
  await seedCartItem(member, { formatKey: 'tattoo-50x50', quantity });
  return seedOrder(stack, member);
}

async function searchOrders(page, text, expectedCount) {
  await openSection(page, 'Orders');
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('button', { name: 'All', pressed: true }).waitFor();
  await expect(page.getByRole('row')).toHaveCount(expectedCount + 1);
}

async function openSheet(page, name) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('link', { name }).click(),
  ]);
  return popup;
}

async function downloadFile(page, buttonName) {
  return (await receiveDeviceFile(page, () => clickButton(page, buttonName))).bytes;
}

test('acceptance 10: an order shipped in the console shows shipped and its number in the app', async ({
  page,
  consolePage,
  stack,
  member,
  openApp,
}) => {
  const { orderNumber } = await seedStickerOrder(stack, member);
  await searchOrders(consolePage, orderNumber, 1);
  await clickButton(consolePage, orderNumber);
  await clickButton(consolePage, 'Start production');
  await clickButton(
    consolePage.getByRole('dialog', { name: 'Start production of this order?' }),
    'Start production',
  );
  await clickButton(consolePage, 'Ship');
  await expect(consolePage.getByRole('button', { name: 'Cancel order' })).toBeHidden();
  await consolePage.getByLabel('Tracking number').fill('1234-5678-9014');
  await expect(consolePage.getByText("The last digit doesn't match")).toBeVisible();
  await clickButton(consolePage, 'Mark shipped');

  await clickButton(consolePage, 'Correct tracking');
  await consolePage.getByLabel('Tracking number').fill('１２３４ー５６７８ー９０１３');
  await expect(consolePage.getByText("The last digit doesn't match")).toBeHidden();
  await clickButton(consolePage, 'Save');
  await expect(consolePage.getByRole('listitem').last()).toHaveText(
    /Tracking corrected.*Test Staff/,
  );

  await openApp();
  await openCart(page);
  await tapButton(page, 'Orders');
  await page.getByRole('button', { name: orderNumber }).tap();
  await expect(page.getByText('1234-5678-9013')).toBeVisible();
  await expect(page.getByText('Shipped', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('a selection is started, picked, downloaded, labelled and shipped from a CSV file', async ({
  consolePage,
  stack,
  member,
}) => {
  const orders = [
    await seedStickerOrder(stack, member, 20),
    await seedStickerOrder(stack, member, 5),
  ];
  await searchOrders(consolePage, member.email, 2);
  await consolePage.getByLabel('Select all on this page').check();
  await clickButton(consolePage, 'Start production');
  await clickButton(consolePage.getByRole('dialog'), 'Start production');
  await expect(consolePage.getByRole('cell', { name: 'In production' })).toHaveCount(2);

  const pickList = await openSheet(consolePage, 'Pick list');
  await expect(pickList.getByRole('cell')).toHaveText([
    /Tattoo/,
    'Clear',
    'Mini',
    orders.map(order => order.orderNumber).join(', '),
    '25',
  ]);
  await pickList.close();
  const tickets = await openSheet(consolePage, 'Job ticket');
  await expect(tickets.getByRole('article')).toContainText(orders.map(order => order.orderNumber));
  expect((await tickets.pdf()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  await tickets.close();

  const archive = await downloadFile(consolePage, 'Print files');
  expect(archive.includes(`${orders[1].orderNumber}-1_tattoo_Mini_Clear_x5.pdf`)).toBe(true);

  await clickButton(consolePage, 'Addresses');
  await consolePage.getByLabel('Shift_JIS').check();
  const [header, ...rows] = new TextDecoder('shift_jis')
    .decode(await downloadFile(consolePage, 'Export 2 addresses'))
    .split('\r\n');
  expect(rows[0]).toContain(`${orders[0].orderNumber},サンプル サークル,150-0001,東京都`);

  await clickButton(consolePage, 'Import tracking numbers');
  await consolePage
    .locator('input[type=file]')
    .setInputFiles(
      createTextFile('labels.csv', `${header}\n${rows[0]}123456789013\n${rows[1]}4.44E+11`),
    );
  await expect(consolePage.getByRole('row', { name: '4.44E+11' })).toContainText(
    'A spreadsheet rounded this number',
  );
  await clickButton(consolePage, 'Update 1 order');
  await expect(consolePage.getByRole('dialog')).toBeHidden();
  expect((await member.get('/orders')).items).toMatchObject([
    { status: 'in_production', trackingNo: null },
    { status: 'shipped', trackingNo: '123456789013', carrier: 'yamato' },
  ]);
});

test("shipping an order that a colleague has just shipped keeps the colleague's number", async ({
  consolePage,
  stack,
  member,
  staff,
}) => {
  const { id } = await seedStickerOrder(stack, member);
  await staff.post(`/staff/orders/${id}/status`, { status: 'in_production' });
  await consolePage.goto(`${stack.apiUrl}/console/orders?order=${id}`);
  await clickButton(consolePage, 'Ship');
  await consolePage.getByLabel('Tracking number').fill('123456789013');
  await staff.post(`/staff/orders/${id}/status`, { status: 'shipped', trackingNo: '999988887777' });
  await clickButton(consolePage, 'Mark shipped');
  await expect(consolePage.getByRole('alert')).toContainText(
    'Someone else has just changed this order',
  );
  expect((await member.get(`/orders/${id}`)).trackingNo).toBe('999988887777');
});
