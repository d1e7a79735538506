import { submitSignIn } from '../support/authForms';
import { getButton, getField } from '../support/controls';
import { createDesign } from '../support/designs';
import { expect, test } from '../support/fixtures';

test('the name, appearance and language survive a restart', async ({ page, member, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Edit profile').click();
  await getField(page, 'Display name').fill('ねこ印刷部');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect
    .poll(() => member.get('/account'))
    .toMatchObject({ displayName: 'ねこ印刷部', language: 'ja' });

  await page.reload();
  await page.getByRole('tab', { name: 'アカウント' }).click();
  await expect(page.getByText('ねこ印刷部')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('after a password change and sign-out, only the new password works', async ({
  page,
  member,
  openApp,
  t,
}) => {
  await openApp();
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('not the password');
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText("That isn't your current password.");
  await getField(page, 'Current password').fill(member.password);
  await getButton(page, 'Save').click();

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => member.get('/account').then(() => 'valid', String)).toContain('401');
  await submitSignIn(page, t, member);
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await submitSignIn(page, t, { email: member.email, password: 'a new password' });
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
});

test('deleting the account needs confirmation and clears the device', async ({
  page,
  member,
  openApp,
  t,
}) => {
  const readLocalStorage = () => page.evaluate('JSON.stringify(localStorage)');
  const design = await createDesign(member, { formatKey: 'square-post' });
  await openApp();
  await expect.poll(readLocalStorage).toContain(design.id);
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Cancel').click();
  expect((await member.get('/account')).id).toBe(member.user.id);

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete permanently').click();
  await submitSignIn(page, t, member);
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await expect.poll(readLocalStorage).not.toContain(member.user.id);
});
