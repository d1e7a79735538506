import type { User } from '@surimono/contracts/users';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deleteAccount, fetchAccount, updateAccount } from '@/api/account';
import { correctEmail, ensureVerificationCode, logOut, verifyEmail } from '@/api/auth';
import type { HttpClient } from '@/api/httpClient';
import { useCurrentUser, useSession } from '@/contexts/SessionContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/i18n/useLocale';

const ACCOUNT_KEY = ['account'];

function useUserMutation<Input>(sendRequest: (http: HttpClient, input: Input) => Promise<User>) {
  const { http, updateUser } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input: Input) {
      const user = await sendRequest(http, input);
      await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY });
      queryClient.setQueryData(ACCOUNT_KEY, user);
      await updateUser(user);
    },
  });
}

export function useUpdateAccountMutation() {
  return useUserMutation(updateAccount);
}

export function useVerifyEmailMutation() {
  return useUserMutation(verifyEmail);
}

export function useCorrectEmailMutation() {
  return useUserMutation(correctEmail);
}

/** Has a new code mailed on mount if the last has expired. If this fails, the member can resend. */
export function useValidVerificationCode(): void {
  const { http } = useSession();
  useEffect(() => void Promise.allSettled([ensureVerificationCode(http)]), [http]);
}

/** Keeps the stored user current, and the language of the member's mail equal to the app's. */
export function useAccountSync(): void {
  const { http, updateUser } = useSession();
  const mailLanguage = useCurrentUser().language;
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const { mutate: sendChanges } = useUpdateAccountMutation();
  const { data: user } = useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: ({ signal }) => fetchAccount(http, signal),
  });

  useEffect(() => {
    if (user) {
      void updateUser(user);
    }
  }, [user, updateUser]);

  useEffect(() => {
    if (isOnline && mailLanguage !== language) {
      sendChanges({ language });
    }
  }, [isOnline, mailLanguage, language, sendChanges]);
}

/** Signs out on this device at once, even offline. Drafts stay for the member's next sign-in. */
export function useLogoutMutation() {
  const { http, endSession } = useSession();
  const { flushWrites } = useWorkspace();
  return useMutation({
    async mutationFn() {
      await flushWrites();
      await endSession();
      // A token that could not be revoked is no longer stored anywhere, and expires unused.
      await Promise.allSettled([logOut(http)]);
    },
  });
}

/** `onDeleted` runs after the session has ended, and so after the calling screen has unmounted. */
export function useDeleteAccountMutation(onDeleted: () => void) {
  const { http, endSession } = useSession();
  const workspace = useWorkspace();
  return useMutation({
    async mutationFn() {
      await deleteAccount(http);
      workspace.setBackgroundSync(false);
      await workspace.flushWrites();
      await endSession({ erasesLocalData: true });
    },
    onSuccess: onDeleted,
  });
}
