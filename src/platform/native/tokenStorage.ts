import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../PlatformServices';

const service = 'app.surimono.session';

export const tokenStorage: TokenStorage = {
  async readToken() {
    // An Android device transfer copies the ciphertext without its key; the member signs in again.
    const credentials = await getGenericPassword({ service }).catch(() => null);
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    await setGenericPassword('token', token, {
      service,
      // iOS may start the app while the device is locked. The token stays out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
