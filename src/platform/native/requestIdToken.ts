import { authorize } from 'react-native-app-auth';
import { z } from 'zod';
import type { PlatformServices } from '../PlatformServices';

/** Info.plist and android/app/build.gradle register the scheme. */
const REDIRECT_URL = 'app.surimono:/oauth-redirect';

/**
 * react-native-app-auth has no error code for a closed browser. Its message is AppAuth's: fixed
 * English on Android, and on iOS a localized sentence around the error domain and the code -3.
 */
const cancellationSchema = z.union([
  z.object({ code: z.literal('access_denied') }),
  z.object({
    message: z.string().regex(/User cancelled flow|org\.openid\.appauth\.general\D*-3\b/),
  }),
]);

export const requestIdToken: PlatformServices['requestIdToken'] = async ({ issuer, clientId }) => {
  try {
    const { idToken } = await authorize({
      issuer,
      clientId,
      redirectUrl: REDIRECT_URL,
      scopes: ['openid', 'email', 'profile'],
    });
    return idToken;
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
};
