import { expect } from '../support/fixtures';
import { clickButton, openConsole, openDialog, openSection, test } from './consoleFixtures';

test('only staff can sign in, and the session and preferences survive a reload', async ({
  context,
  stack,
  member,
  staff,
}) => {
  const page = await openConsole(context, stack);
  async function signIn({ email, password }) {
    await page.getByLabel('E-mail').fill(email);
    await page.getByLabel('Password').fill(password);
    await clickButton(page, 'Sign in');
  }
  await signIn(member);
  await expect(page.getByRole('alert')).toHaveText("This account isn't a staff account.");
  await signIn(staff);
  await openSection(page, 'Products');
  await clickButton(page, 'Account and preferences');
  await page.getByText('Dark', { exact: true }).click();
  await page.getByText('日本語').click();

  await page.reload();
  await expect(page.getByRole('heading', { name: '商品', exact: true })).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(24, 24, 26)');
  await clickButton(page, 'アカウントと表示設定');
  await clickButton(page, 'ログアウト');
  await expect(page.getByLabel('パスワード')).toBeVisible();
});

test('an expired session returns to sign-in', async ({ consolePage, staff }) => {
  await consolePage.getByText('Ship next').waitFor();
  await staff.post('/auth/logout');
  await expect(consolePage.getByLabel('Password')).toBeVisible();
});

test('a failed save keeps the form, and closing it asks first', async ({
  consolePage,
  context,
}) => {
  await openSection(consolePage, 'Search synonyms');
  await openDialog(consolePage, 'New group');
  const drawer = consolePage.getByRole('dialog', { name: 'New group' });
  await clickButton(drawer, 'Save');
  await expect(drawer.getByText('Fill in this field')).toBeVisible();
  await drawer.getByLabel('Words that find each other').fill('アクスタ');
  await consolePage.keyboard.press('Enter');
  await context.setOffline(true);
  await clickButton(drawer, 'Save');
  await expect(drawer.getByRole('alert')).toHaveText(
    "Can't reach the server. Check your connection.",
  );

  await drawer.getByLabel('Also finds').press('Escape');
  const confirmation = consolePage.getByRole('dialog', { name: 'Discard your changes?' });
  await confirmation.getByRole('button', { name: 'Back' }).press('Escape');
  await expect(confirmation).toBeHidden();
  await expect(drawer.getByText('アクスタ')).toBeVisible();
});
