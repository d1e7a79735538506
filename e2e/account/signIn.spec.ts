import { createInMemoryAccounts } from '@surimono/dev/inMemoryAccounts';
import { createApiClient, createCredentials } from '../support/apiClient';
import { submitRegistration, submitSignIn } from '../support/authForms';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { readMailedCode } from '../support/inbox';

test('acceptance 1: a fresh install shows Welcome, and registering opens Home with no designs', async ({
  page,
  stack,
  t,
}) => {
  const credentials = createCredentials();
  await page.goto(stack.appUrl);
  await expect(page.getByRole('heading', { name: 'Surimono' })).toBeVisible();
  await submitRegistration(page, t, credentials);
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'My Designs' }).click();
  await expect(page.getByText('No designs yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Enter code').click();
  await getField(page, '6-digit code').fill(await readMailedCode(stack, credentials.email));
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(getButton(page, 'Enter code')).toBeHidden();
});

test('an unverified sign-in refuses the replaced code and accepts the resent one', async ({
  page,
  stack,
  t,
}) => {
  const credentials = createCredentials();
  await createApiClient(stack.apiUrl).post('/auth/register', { ...credentials, displayName: 'A' });
  const firstCode = await readMailedCode(stack, credentials.email);
  await page.goto(stack.appUrl);
  await submitSignIn(page, t, { ...credentials, email: credentials.email.toUpperCase() });
  await getButton(page, 'Send a new code').click();
  const secondCode = await readMailedCode(stack, credentials.email, 1);

  await getField(page, '6-digit code').fill(firstCode);
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await getField(page, '6-digit code').fill(secondCode);
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({ page, stack, member }) => {
  await page.goto(stack.appUrl);
  await getField(page, 'E-mail').fill(member.email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill(await readMailedCode(stack, member.email, 1));
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
  await expect(member.get('/account')).rejects.toThrow('401');
});

test('the configured provider signs a member in without a password', async ({ page, stack }) => {
  await page.goto(stack.appUrl);
  await getButton(page, 'Continue with Local ID').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('social@example.com')).toBeVisible();
  await expect(getButton(page, 'Change password')).toBeHidden();
});

test('registration shows each problem beside its field', async ({ page, stack, member, t }) => {
  await page.goto(stack.appUrl);
  await submitRegistration(page, t, { email: 'booth@example', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([/such as name@example.com/, /at least 8/]);
  await submitRegistration(page, t, member);
  await expect(page.getByRole('alert')).toHaveText([/already registered/]);
});

test('sign-in tells apart a 401, a timeout, no network and a 403', async ({ page, stack, t }) => {
  const credentials = createCredentials();
  const accounts = createInMemoryAccounts();
  await accounts.handleRequest('/auth/register', { ...credentials, displayName: 'A' });
  let isConnected = true;
  await page.route(`${stack.apiUrl}/**`, async (route, request) =>
    isConnected
      ? route.fulfill(
          await accounts.handleRequest(new URL(request.url()).pathname, request.postDataJSON()),
        )
      : route.abort('internetdisconnected'),
  );
  await page.clock.install();
  await page.goto(stack.appUrl);

  accounts.setMode(401);
  await submitSignIn(page, t, credentials);
  await expect(page.getByRole('alert')).toHaveText([t('account.errors.invalid_credentials')]);
  await expect(page.getByRole('button', { name: 'Continue with' })).toBeHidden();

  accounts.setMode('timeout');
  await Promise.all([page.waitForRequest('**/auth/login'), submitSignIn(page, t, credentials)]);
  await page.clock.fastForward('01:00');
  await expect(page.getByRole('alert')).toHaveText([t('common.errors.timeout')]);

  isConnected = false;
  await submitSignIn(page, t, credentials);
  await expect(page.getByRole('alert')).toHaveText([t('common.errors.no_network')]);
  isConnected = true;

  accounts.setMode(403);
  await submitSignIn(page, t, credentials);
  await expect(page.getByText("Your e-mail isn't verified yet")).toBeVisible();

  accounts.setMode('normal');
  await getField(page, '6-digit code').fill('123456');
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();

  // The next background request, the unread count at the latest, ends the session.
  accounts.setMode(401);
  await page.clock.fastForward('01:00');
  await expect(page.getByText(t('account.welcome.sessionExpired'))).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
