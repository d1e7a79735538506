import { createPng } from '@surimono/server/test/support/images';
import { randomUUID } from 'node:crypto';
import {
  startOrderInquiry,
  attachImage,
  expectAttachmentColor,
  openChatTab,
  sendMessage,
} from '../support/chat';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { seedCartItem, seedOrder } from '../support/ordering';
import { openAppAs } from '../support/session';

const getThreadUrl = member => `/staff/chat/threads/${member.user.id}/messages`;

test('acceptance 12: a message with an image appears in the thread, and so does the staff reply', async ({
  page,
  browser,
  stack,
  member,
  staff,
  openApp,
  t,
}) => {
  const { displayName } = await member.patch('/account', { displayName: randomUUID() });
  await openApp();
  await openChatTab(page, t);
  await expect(page.getByText('How can we help?')).toBeVisible();
  await attachImage(page, t, await createPng(600, 400, '#2060C0'));
  await sendMessage(page, t, 'この青は印刷できますか？');
  await expect.poll(async () => (await member.get('/chat/messages')).items).toHaveLength(1);
  await expect(page.getByText('Sending…')).toBeHidden();
  await expect(page.getByText('この青は印刷できますか？')).toHaveCount(1);
  await expectAttachmentColor(page, [32, 96, 192]);

  const staffPage = await browser.newPage();
  await openAppAs(staffPage, stack, staff);
  await openChatTab(staffPage, t);
  await staffPage.getByRole('button', { name: displayName }).filter({ hasText: '1 new' }).click();
  await expectAttachmentColor(staffPage, [32, 96, 192]);
  await sendMessage(staffPage, t, 'はい、印刷できます。');
  await expect(page.getByText('はい、印刷できます。')).toBeVisible();
  await staffPage.close();
});

test('the tab counts unread replies, and earlier messages load on request', async ({
  page,
  member,
  staff,
  openApp,
  t,
}) => {
  for (let number = 1; number <= 52; number++) {
    await staff.post(getThreadUrl(member), { body: `Reply ${number}.` });
  }
  await page.setViewportSize({ width: 390, height: 4000 });
  await openApp();
  await page.getByRole('tab', { name: 'Chat, 52' }).click();
  await expect(page.getByRole('tab', { name: t('common.tabs.Chat'), exact: true })).toBeVisible();
  await expect(page.getByText(/^Reply/)).toHaveCount(50);
  await getButton(page, 'Show earlier messages').click();
  await expect(page.getByText(/^Reply/)).toHaveCount(52);
  await expect(getButton(page, 'Show earlier messages')).toBeHidden();
});

test('an unsent message is shown although the history cannot load', async ({
  page,
  openApp,
  t,
}) => {
  await page.route(/\/chat\/messages/, route => route.abort());
  await openApp();
  await openChatTab(page, t);
  await sendMessage(page, t, 'Still here');
  await expect(page.getByText('Not sent')).toBeVisible();
  await expect(page.getByText('Still here')).toBeVisible();
});

test('an unsent message survives a restart and is stored once when its response is lost', async ({
  page,
  member,
  openApp,
  t,
}) => {
  let failure = 'request';
  await page.route('**/chat/messages', async (route, request) => {
    if (request.method() !== 'POST' || failure === 'none') {
      return route.continue();
    }
    if (failure === 'response') {
      failure = 'none';
      await route.fetch();
    }
    return route.abort();
  });
  await openApp();
  await openChatTab(page, t);
  await sendMessage(page, t, 'Only once');
  await expect(page.getByText('Not sent')).toBeVisible();
  await Promise.all([
    page.waitForRequest(request => request.method() === 'POST'),
    getButton(page, 'Retry').click(),
  ]);

  await page.reload();
  await openChatTab(page, t);
  await expect(page.getByText('Only once')).toBeVisible();
  const acknowledgement = page.waitForResponse(response => response.request().method() === 'POST', {
    timeout: 120_000,
  });
  failure = 'response';
  await acknowledgement;
  await expect(page.getByText(/Sending…|Not sent/)).toBeHidden();
  await expect(page.getByText('Only once')).toHaveCount(1);
  expect((await member.get('/chat/messages')).items).toHaveLength(1);
});

test('a reply stored just before an own message is not skipped', async ({
  page,
  member,
  staff,
  openApp,
  t,
}) => {
  const isPoll = url => url.searchParams.has('since');
  await page.route(isPoll, route => route.abort());
  await openApp();
  await openChatTab(page, t);
  await expect(page.getByText('How can we help?')).toBeVisible();
  await staff.post(getThreadUrl(member), { body: 'Earlier reply' });
  await sendMessage(page, t, 'Later question');
  await expect(page.getByText(/^\d\d:\d\d$/)).toBeVisible();
  await page.unroute(isPoll);
  await expect(page.getByText('Earlier reply')).toBeVisible();
});

test("offline, chat says You're offline and keeps the typed text", async ({
  page,
  context,
  openApp,
  t,
}) => {
  await openApp();
  await openChatTab(page, t);
  await getField(page, 'Message').fill('Half a question');
  await context.setOffline(true);
  await expect(page.getByText("You're offline").filter({ visible: true }).last()).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();

  await context.setOffline(false);
  await page.reload();
  await openChatTab(page, t);
  await expect(getField(page, 'Message')).toHaveValue('Half a question');
  await expect(getButton(page, 'Send')).toBeEnabled();
});

test('asking about an order links it to the next message only', async ({
  page,
  stack,
  member,
  openApp,
  t,
}) => {
  await seedCartItem(member, { formatKey: 'tattoo-50x50' });
  const order = await seedOrder(stack, member);
  await openApp();
  await startOrderInquiry(page, t, order.orderNumber);
  await sendMessage(page, t, 'When will it ship?');
  await sendMessage(page, t, 'Thank you');
  await expect
    .poll(async () => (await member.get('/chat/messages')).items)
    .toMatchObject([{ orderId: order.id }, { orderId: null }]);
  await getButton(page, `Order ${order.orderNumber}`).click();
  await expect(getButton(page, t('commerce.order.ask'))).toBeVisible();
});
