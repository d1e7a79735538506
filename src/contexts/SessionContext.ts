import type { User } from '@surimono/contracts/users';
import type { SessionState } from '@/store/sessionStore';
import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSession] = createRequiredContext<SessionState>('SessionContext');

export function useHttpClient() {
  return useSession().http;
}

/** Returns the signed-in user. Every screen but the sign-in screens has one. */
export function useCurrentUser(): User {
  const { user } = useSession();
  if (!user) {
    throw new Error('useCurrentUser was called without a session');
  }
  return user;
}
