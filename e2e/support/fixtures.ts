import { test as base, expect } from '@playwright/test';
import type { TestStackAddresses } from '@surimono/dev/testStack';
import type { TFunction } from 'i18next';
import { createRequire } from 'node:module';
import { createMember, signInStaff, type Member } from './apiClient';
import { captureVariants } from './screenCapture';
import { openAppAs } from './session';

// The app's package is CommonJS, so Node finds no named exports to import.
const { createI18n, selectLanguage } = createRequire(import.meta.url)('../../src/i18n/createI18n');

interface Fixtures {
  stack: TestStackAddresses;
  /** A new, verified member with an API client. */
  member: Member;
  staff: Member;
  /** Opens the app signed in as `member`. */
  openApp(search?: string): Promise<void>;
  /** The app's strings in the project's language. */
  t: TFunction;
  /** Saves the screen at each size and theme, and checks its accessibility. */
  captureScreen(name: string, options?: { isLoading?: boolean }): Promise<void>;
  /** Fails the test if the page logs an error. */
  pageErrors: string[];
}

export const test = base.extend<Fixtures>({
  stack: ({}, provide) => provide(JSON.parse(process.env.TEST_STACK!)),
  member: async ({ stack }, provide) => provide(await createMember(stack)),
  staff: async ({ stack }, provide) => provide(await signInStaff(stack)),
  openApp: ({ page, stack, member }, provide) =>
    provide(search => openAppAs(page, stack, member, search)),
  t: ({ locale }, provide) => provide(createI18n(selectLanguage([locale!])).t),
  captureScreen: ({ page, locale }, provide) =>
    provide((name, options) => captureVariants(page, name, selectLanguage([locale!]), options)),
  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', event => errors.push(String(event.error().stack)));
      context.on('console', message => {
        // Chromium logs every refused or offline request, which tests cause on purpose.
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
          errors.push(message.text());
        }
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
