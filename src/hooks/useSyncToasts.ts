import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShowToast } from '@/contexts/ToastContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useErrorMessage } from './useErrorMessage';
import { useSyncEvent } from './useSyncEvent';

/** Tells the member about conflicts, refusals and storage faults, on whichever screen they are. */
export function useSyncToasts(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();

  // Most damage is found at start-up, before any screen can listen for its event.
  const hasDamagedFile = useStore(useWorkspace().statusStore, status => status.hasDamagedFile);
  const reportDamage = useEffectEvent(() =>
    showToast({ tone: 'warning', message: t('common.sync.fileDamaged') }),
  );
  useEffect(() => {
    if (hasDamagedFile) {
      reportDamage();
    }
  }, [hasDamagedFile]);

  useSyncEvent(event => {
    switch (event.type) {
      case 'localWriteFailed':
        return showToast({ tone: 'danger', message: t('common.sync.localWriteFailed') });
      case 'conflictCopy':
      case 'recovered':
        return showToast({
          tone: 'warning',
          message: t(`common.sync.${event.type}`, { title: event.title }),
        });
      case 'designRefused':
        return showToast({
          tone: 'danger',
          message: t('common.sync.designRefused', {
            title: event.title,
            reason: getErrorMessage(event.refusal),
          }),
        });
      case 'uploadRefused':
      case 'operationRefused':
        return showToast({
          tone: 'danger',
          message: t(`common.sync.${event.type}`, { reason: getErrorMessage(event.refusal) }),
        });
    }
  });
}
