import type { Locator, BrowserContext, Page } from '@playwright/test';
import { startTestStack, type TestStackAddresses } from '@surimono/dev/testStack';
import type { Member } from '../support/apiClient';
import { getButton } from '../support/controls';
import { test as appTest } from '../support/fixtures';

/** Opens the console in a new desktop-sized page, signed in as `staff` if that is given. */
export async function openConsole(
  context: BrowserContext,
  stack: TestStackAddresses,
  staff?: Member,
) {
  const page = await context.newPage();
  await page.setViewportSize({ width: 1440, height: 900 });
  if (staff) {
    await page.addInitScript(
      `localStorage.setItem('surimono-console/token', '${JSON.stringify(staff.token)}')`,
    );
  }
  // The first request waits for the console's build.
  await page.goto(`${stack.apiUrl}/console`, { timeout: 0 });
  return page;
}

export function openSection(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

/** Returns the topmost drawer or modal. */
export function getDialog(page: Page) {
  return page.getByRole('dialog').last();
}

export function clickButton(scope: Page | Locator, name: string) {
  return getButton(scope, name).click();
}

/** Waits until the dialog has taken the focus, which would otherwise interrupt typing. */
export async function openDialog(page: Page, buttonName: string) {
  await clickButton(page, buttonName);
  await getDialog(page).locator(':focus').waitFor();
}

export function createTextFile(name: string, text: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

export const test = appTest.extend<{ consolePage: Page }>({
  consolePage: async ({ context, stack, staff }, provide) =>
    provide(await openConsole(context, stack, staff)),
});

/**
 * For a test that changes the catalog: it gets an API and database of its own. The shared build of
 * the app is reused, and its requests are sent to that API.
 */
export const isolatedTest = test.extend({
  async stack({ stack: sharedStack, context }, provide) {
    const stack = await startTestStack({ appUrl: sharedStack.appUrl });
    await context.route(`${sharedStack.apiUrl}/**`, route =>
      route.continue({ url: route.request().url().replace(sharedStack.apiUrl, stack.apiUrl) }),
    );
    await provide(stack);
    await stack.stop();
  },
});
