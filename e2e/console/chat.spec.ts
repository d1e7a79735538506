import { createPng } from '@surimono/server/test/support/images';
import { randomUUID } from 'node:crypto';
import { attachImage, expectAttachmentColor, openChatTab, sendMessage } from '../support/chat';
import { expect } from '../support/fixtures';
import { seedCartItem, seedOrder } from '../support/ordering';
import { clickButton, openSection, test } from './consoleFixtures';

test("acceptance 12: a member's image reaches the console, and the reply reaches the app", async ({
  page,
  consolePage,
  stack,
  member,
  openApp,
  t,
}) => {
  const { displayName } = await member.patch('/account', { displayName: randomUUID() });
  await seedCartItem(member, { formatKey: 'tattoo-50x50' });
  const { orderNumber } = await seedOrder(stack, member);
  await openApp();
  await openChatTab(page, t);
  await attachImage(page, t, await createPng(600, 400, '#2060C0'));
  await sendMessage(page, t, 'この青は印刷できますか？');

  await openSection(consolePage, 'Chat');
  const threadLink = consolePage.getByRole('link', { name: displayName });
  await threadLink.filter({ hasText: 'Unanswered' }).press('Enter');
  await expect(consolePage.getByRole('log')).toContainText('この青は印刷できますか？');
  await expectAttachmentColor(consolePage, [32, 96, 192]);
  await expect(consolePage.getByRole('region', { name: "This member's orders" })).toContainText(
    orderNumber,
  );

  await consolePage.locator('input[type=file]').setInputFiles({
    name: 'sample.png',
    mimeType: 'image/png',
    buffer: await createPng(600, 400, '#20A060'),
  });
  await consolePage.getByLabel('Remove the image').waitFor();
  await consolePage
    .getByRole('textbox', { name: 'Reply' })
    .fill('はい。<b>見本</b>をお送りします。');
  await clickButton(consolePage, 'Send');
  await expect(threadLink).not.toContainText('Unanswered');
  await expect(page.getByText('はい。<b>見本</b>をお送りします。')).toBeVisible();
  await expectAttachmentColor(page, [32, 160, 96]);
});
