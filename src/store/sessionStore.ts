import type { Session } from '@surimono/contracts/auth';
import { userSchema, type User } from '@surimono/contracts/users';
import { createStore } from 'zustand/vanilla';
import { HttpClient } from '@/api/httpClient';
import type { PlatformServices } from '@/platform/PlatformServices';
import { eraseWorkspace } from '@/sync/workspace';

const USER_KEY = 'v1/sessionUser';

export interface SessionState {
  user: User | null;
  /** Carries the token of `user`. */
  http: HttpClient;
  /** The previous session was ended by the server. */
  hasExpired: boolean;
  startSession(session: Session): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Returns to Welcome. Local drafts stay unless `erasesLocalData` is set. */
  endSession(options?: { erasesLocalData?: boolean; hasExpired?: boolean }): Promise<void>;
}

/** Restores the session from the device alone, so that the app starts offline. */
export async function loadSessionStore(services: PlatformServices) {
  const { apiUrl, fileTransfer, tokenStorage, keyValueStorage } = services;
  const [storedToken, userJson] = await Promise.all([
    tokenStorage.readToken(),
    keyValueStorage.getItem(USER_KEY),
  ]);
  // The iOS keychain outlives an uninstall, so a token without a user is not a session.
  const storedSession =
    storedToken && userJson
      ? { token: storedToken, user: userSchema.parse(JSON.parse(userJson)) }
      : null;

  return createStore<SessionState>((setState, getState) => {
    function describeSession(session: Session | null) {
      const http: HttpClient = new HttpClient({
        apiUrl,
        fileTransfer,
        fetch,
        token: session?.token,
        onUnauthenticated() {
          if (session && getState().http === http) {
            void getState().endSession({ hasExpired: true });
          }
        },
      });
      return { user: session?.user ?? null, http };
    }

    return {
      ...describeSession(storedSession),
      hasExpired: false,
      async startSession(session) {
        // In this order, an interruption never pairs one member's token with another's drafts.
        await keyValueStorage.removeItem(USER_KEY);
        await tokenStorage.writeToken(session.token);
        await keyValueStorage.setItem(USER_KEY, JSON.stringify(session.user));
        setState({ ...describeSession(session), hasExpired: false });
      },
      async updateUser(user) {
        if (getState().user?.id === user.id) {
          setState({ user });
          await keyValueStorage.setItem(USER_KEY, JSON.stringify(user));
        }
      },
      async endSession({ erasesLocalData = false, hasExpired = false } = {}) {
        const { user } = getState();
        setState({ ...describeSession(null), hasExpired });
        await Promise.all([tokenStorage.clearToken(), keyValueStorage.removeItem(USER_KEY)]);
        if (user && erasesLocalData) {
          await eraseWorkspace(user.id, services);
        }
      },
    };
  });
}
