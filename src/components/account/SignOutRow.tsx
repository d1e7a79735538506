import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useShowError } from '@/hooks/useShowError';
import { useLogoutMutation } from '@/queries/account';

export function SignOutRow() {
  const { t } = useTranslation();
  const showError = useShowError();
  const logout = useLogoutMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsyncedCount = useStore(useWorkspace().designs.store, ({ drafts }) =>
    isConfirming
      ? [...drafts.values()].filter(draft => draft.localDirty && !draft.isDeleted).length
      : 0,
  );
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="muted"
        label={t('account.signOut.label')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.label')}
        loading={logout.isPending}
        onConfirm={() => logout.mutate(undefined, { onError: showError })}
        onClose={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && (
          <Notice
            tone="warning"
            message={t('account.signOut.unsynced', { count: unsyncedCount })}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
