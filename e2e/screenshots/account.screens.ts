import { createCredentials } from '../support/apiClient';
import { submitRegistration, submitSignIn } from '../support/authForms';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';

test('signed out', async ({ page, stack, t, captureScreen }) => {
  await page.goto(stack.appUrl);
  await page.getByRole('button', { name: 'Local ID' }).waitFor();
  await captureScreen('welcome');

  await page.getByRole('tab', { name: t('account.welcome.register') }).click();
  await captureScreen('welcome-register');

  await page.getByRole('tab', { name: t('account.welcome.signIn') }).click();
  await submitSignIn(page, t, createCredentials());
  await page.getByRole('alert').waitFor();
  await captureScreen('welcome-error');

  await getButton(page, t('account.welcome.forgotPassword')).click();
  await captureScreen('password-forgot');
  await getButton(page, t('account.reset.sendCode')).click();
  await getButton(page, t('account.reset.submit')).waitFor();
  await captureScreen('password-reset');
});

test('signed in', async ({ page, stack, t, captureScreen }) => {
  async function captureDestination(buttonName, screenName, exitLabel = t('common.back')) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(screenName);
    await getButton(page, exitLabel).click();
  }

  await page.goto(stack.appUrl);
  await submitRegistration(page, t, createCredentials());
  await page.getByRole('tab', { name: t('common.tabs.Account') }).click();
  await captureScreen('account');
  await getButton(page, t('account.verification.enterCode')).click();
  await captureScreen('account-verify-email');
  await captureDestination(
    t('account.verification.correctEmail'),
    'account-correct-email',
    t('common.close'),
  );
  await getButton(page, t('common.back')).click();
  await captureDestination(t('account.profile.edit'), 'account-profile', t('common.close'));
  await captureDestination(t('account.menu.language'), 'account-language', t('common.close'));
  await captureDestination(t('account.changePassword.title'), 'password-change');
  await captureDestination(t('account.legal.terms.title'), 'legal-terms');
  await captureDestination(t('account.legal.privacy.title'), 'legal-privacy');
  await captureDestination(t('account.signOut.label'), 'account-sign-out', t('common.close'));
  await captureDestination(t('account.deletion.title'), 'account-delete');

  await getButton(page, t('account.licenses.title')).click();
  await captureScreen('licenses');
  await page.getByRole('button', { name: 'Fluent Emoji Flat' }).click();
  await captureScreen('licenses-text');
});
