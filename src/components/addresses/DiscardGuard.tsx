import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';

/** Requires confirmation to leave the screen while `hasChanges` is true. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmationSheet
      destructive
      visible={blockedAction !== null}
      title={t('commerce.discard.title')}
      message={t('commerce.discard.message')}
      confirmLabel={t('commerce.discard.confirm')}
      cancelLabel={t('commerce.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
