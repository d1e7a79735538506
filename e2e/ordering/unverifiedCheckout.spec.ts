import { registerMember } from '../support/apiClient';
import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { readMailedCode } from '../support/inbox';
import { completeCheckout, openCart, seedCartItem } from '../support/ordering';

test.use({ member: async ({ stack }, provide) => provide(await registerMember(stack)) });

test('an unverified member enters the mailed code at Checkout and retypes nothing', async ({
  page,
  stack,
  member,
  openApp,
}) => {
  await seedCartItem(member, { formatKey: 'tattoo-50x50' });
  await openApp();
  await openCart(page);
  await completeCheckout(page);
  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeVisible();
  expect((await member.get('/orders')).items).toEqual([]);

  await codeField.fill(await readMailedCode(stack, member.email));
  await tapButton(page, 'Place order');
  await expect(page.getByRole('heading', { name: 'Thank you for your order' })).toBeVisible();
  expect((await member.get('/orders')).items).toMatchObject([{ status: 'paid' }]);
});

test('a member who mistyped the address corrects it and verifies the new one', async ({
  page,
  stack,
  member,
  openApp,
}) => {
  const email = `corrected-${member.email}`;
  await openApp();
  await tapButton(page, 'Enter code');
  await tapButton(page, 'Correct e-mail address');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await tapButton(page, 'Send code');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('6-digit code').fill(await readMailedCode(stack, email));
  await expect(page.getByText('Your e-mail is verified.')).toBeVisible();
});
