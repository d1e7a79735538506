import type {
  ChangePasswordRequest,
  IdentityProvider,
  RegisterRequest,
  Session,
} from '@surimono/contracts/auth';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  changePassword,
  fetchIdentityProviders,
  logIn,
  logInWithProvider,
  registerAccount,
  requestCode,
  resetPassword,
  type CodePurpose,
} from '@/api/auth';
import type { HttpClient } from '@/api/httpClient';
import { usePlatform } from '@/contexts/PlatformContext';
import { useHttpClient, useSession } from '@/contexts/SessionContext';
import { useLocale } from '@/i18n/useLocale';

/** A mutation that starts the session that `requestSession` returns, if it returns one. */
function useSessionMutation<Input>(
  requestSession: (http: HttpClient, input: Input) => Promise<Session | null>,
) {
  const { http, startSession } = useSession();
  return useMutation({
    // The variables hold a password, so they leave the cache with the screen.
    gcTime: 0,
    async mutationFn(input: Input) {
      const session = await requestSession(http, input);
      if (session) {
        await startSession(session);
      }
    },
  });
}

export function useLoginMutation() {
  return useSessionMutation(logIn);
}

export function useRegisterMutation() {
  const { language } = useLocale();
  return useSessionMutation((http, request: RegisterRequest) =>
    registerAccount(http, { ...request, language }),
  );
}

export function useResetPasswordMutation() {
  return useSessionMutation(resetPassword);
}

export function useIdentityProvidersQuery() {
  const http = useHttpClient();
  return useQuery({ queryKey: ['identityProviders'], queryFn: () => fetchIdentityProviders(http) });
}

export function useSocialLoginMutation() {
  const { requestIdToken } = usePlatform();
  const { language } = useLocale();
  return useSessionMutation(async (http, provider: IdentityProvider) => {
    const idToken = await requestIdToken(provider);
    return idToken ? logInWithProvider(http, { provider: provider.id, idToken, language }) : null;
  });
}

export function useRequestCodeMutation(purpose: CodePurpose) {
  const http = useHttpClient();
  return useMutation({ mutationFn: (email: string) => requestCode(http, purpose, email) });
}

export function useChangePasswordMutation() {
  const http = useHttpClient();
  return useMutation({
    gcTime: 0,
    mutationFn: (request: ChangePasswordRequest) => changePassword(http, request),
  });
}
