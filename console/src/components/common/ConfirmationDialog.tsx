import { Button, Group, Text } from '@mantine/core';
import { useLocale } from '../../hooks/useLocale';
import { Dialog } from './Dialog';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isPending,
  onConfirm,
  onClose,
}: ConfirmationDialogProps) {
  const { t } = useLocale();
  return (
    <Dialog title={title} onClose={onClose}>
      <Text size="sm" c="dimmed">
        {message}
      </Text>
      <Group justify="end" gap="xs" mt="lg">
        <Button variant="default" data-autofocus onClick={onClose}>
          {t('common.back')}
        </Button>
        <Button color={isDestructive ? 'red' : undefined} loading={isPending} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </Group>
    </Dialog>
  );
}
