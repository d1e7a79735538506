import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/contexts/PlatformContext';
import type { PermissionKind } from '@/platform/PlatformServices';
import { ConfirmationSheet } from './ConfirmationSheet';

interface PermissionSheetProps {
  kind: PermissionKind;
  visible: boolean;
  onClose(): void;
}

/** The settings prompt for a permission that the member has denied. */
export function PermissionSheet({ kind, visible, onClose }: PermissionSheetProps) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  return (
    <ConfirmationSheet
      visible={visible}
      title={t(`common.permissions.${kind}.title`)}
      message={t(`common.permissions.${kind}.message`)}
      confirmLabel={t('common.permissions.openSettings')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        void permissions.openSettings();
      }}
    />
  );
}
