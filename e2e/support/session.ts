import type { Page } from '@playwright/test';
import type { TestStackAddresses } from '@surimono/dev/testStack';
import type { Member } from './apiClient';

/** Opens the app with a stored session of `member`. `search` is a query string such as `?deny=camera`. */
export async function openAppAs(
  page: Page,
  stack: TestStackAddresses,
  { token, user }: Pick<Member, 'token' | 'user'>,
  search = '',
) {
  // An empty page on the app's origin.
  await page.goto(`${stack.appUrl}/oauth-redirect`);
  await page.evaluate(
    `Object.assign(localStorage, ${JSON.stringify({ 'surimono-token': token, 'v1/sessionUser': JSON.stringify(user) })})`,
  );
  await page.goto(`${stack.appUrl}/${search}`);
  await page.getByRole('tab').first().waitFor();
}
