import { authorize } from 'react-native-app-auth';
import { requestIdToken } from '@/platform/native/requestIdToken';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const PROVIDER = { issuer: 'https://id.test', clientId: 'surimono' };

test('returns the ID token of a flow that redirects to the app', async () => {
  authorize.mockResolvedValue({ idToken: 'id-token', accessToken: 'access-token' });
  expect(await requestIdToken(PROVIDER)).toBe('id-token');
  expect(authorize).toHaveBeenCalledWith(
    expect.objectContaining({ ...PROVIDER, redirectUrl: 'app.surimono:/oauth-redirect' }),
  );
});

test.each([
  ['authentication_error', 'User cancelled flow'],
  ['authentication_failed', 'The operation failed. (org.openid.appauth.general error -3.)'],
  ['authentication_failed', '操作を完了できませんでした。（org.openid.appauth.generalエラー-3）'],
  ['access_denied', 'Consent was refused'],
])('returns null for the cancellation %s: %s', async (code, message) => {
  authorize.mockRejectedValue(Object.assign(new Error(message), { code }));
  expect(await requestIdToken(PROVIDER)).toBeNull();
});

test('rejects on a network error', async () => {
  const error = new Error('The operation failed. (org.openid.appauth.general error -5.)');
  authorize.mockRejectedValue(error);
  await expect(requestIdToken(PROVIDER)).rejects.toBe(error);
});
