import { startOrderInquiry, attachImage, openChatTab, sendMessage } from '../support/chat';
import { getButton, getField } from '../support/controls';
import { test } from '../support/fixtures';
import { seedCartItem, seedOrder } from '../support/ordering';
import { openAppAs } from '../support/session';

const CONVERSATIONS = {
  en: [
    'Will this photo be sharp on an A4 tote?',
    'Yes, up to about 25 cm wide. The editor warns you if you enlarge it further.',
    'Great, thank you!',
  ],
  ja: [
    'この写真、A4トートにきれいに印刷できますか？',
    'はい、幅25cm程度までなら問題ありません。それ以上に拡大すると編集画面でお知らせします。',
    'ありがとうございます！',
  ],
};

test('chat', async ({ page, context, locale, stack, member, staff, openApp, t, captureScreen }) => {
  const [question, answer, thanks] = CONVERSATIONS[locale === 'ja-JP' ? 'ja' : 'en'];
  const { items: photos } = await member.get('/assets?kind=stockImage&source=provider&q=puffin');
  const photo = Buffer.from(await (await fetch(photos[0].fileUrl)).arrayBuffer());
  await openApp();

  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route('**/chat/messages', route => failure.then(() => route.abort()));
  await openChatTab(page, t);
  await captureScreen('chat-loading', { isLoading: true });
  failRequests();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('chat-error');
  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await page.getByText(t('chat.emptyTitle')).waitFor();
  await captureScreen('chat-empty');

  await attachImage(page, t, photo);
  await getField(page, t('chat.message')).fill(question);
  await captureScreen('chat-compose');
  await getButton(page, t('chat.send')).click();
  await page.getByText(/^\d\d:\d\d$/).waitFor();
  await staff.post(`/staff/chat/threads/${member.user.id}/messages`, { body: answer });
  await page.getByText(answer).waitFor();
  await captureScreen('chat');

  await getButton(page, t('chat.attachment')).click();
  await captureScreen('chat-gallery');
  await getButton(page, t('common.close')).click();

  await page.route('**/chat/messages', route => route.abort());
  await sendMessage(page, t, thanks);
  await page.getByText(t('chat.notSent')).waitFor();
  await context.setOffline(true);
  await captureScreen('chat-offline');
  await getButton(page, t('common.delete')).click();
  await context.setOffline(false);

  await member.post('/chat/messages', { body: thanks });
  await openAppAs(page, stack, staff);
  await openChatTab(page, t);
  await captureScreen('chat-staff-threads');
  await page.getByRole('button', { name: thanks }).first().click();
  await captureScreen('chat-staff-thread');
});

test('chat about an order', async ({ page, locale, stack, member, openApp, t, captureScreen }) => {
  await seedCartItem(member, { formatKey: 'tattoo-50x50' });
  const order = await seedOrder(stack, member);
  const body = locale === 'ja-JP' ? 'いつ発送されますか？' : 'When will this ship?';
  await member.post('/chat/messages', { body, orderId: order.id });
  await openApp();
  await startOrderInquiry(page, t, order.orderNumber);
  await captureScreen('chat-order');
});
