import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton, getField } from './controls';

interface Credentials {
  email: string;
  password: string;
}

async function fillCredentials(page: Page, t: TFunction, { email, password }: Credentials) {
  await getField(page, t('account.fields.email')).fill(email);
  await getField(page, t('account.fields.password')).fill(password);
}

export async function submitSignIn(page: Page, t: TFunction, credentials: Credentials) {
  await fillCredentials(page, t, credentials);
  await getButton(page, t('account.welcome.signIn')).click();
}

export async function submitRegistration(page: Page, t: TFunction, credentials: Credentials) {
  await page.getByRole('tab', { name: t('account.welcome.register') }).click();
  await getField(page, t('account.fields.displayName')).fill('Test Member');
  await fillCredentials(page, t, credentials);
  await getButton(page, t('account.welcome.createAccount')).click();
}
