import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { ThemedText } from './ThemedText';

interface ConfirmationSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmIcon?: LucideIcon;
  destructive?: boolean;
  loading?: boolean;
  onConfirm(): void;
  onClose(): void;
  onDismissed?(): void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  confirmIcon,
  destructive,
  loading,
  onConfirm,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmationSheetProps>) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'filled'}
            icon={confirmIcon ?? (destructive ? Trash : undefined)}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="tonal"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <ThemedText tone="muted">{message}</ThemedText>
      {children}
    </Sheet>
  );
}
