import { MAX_RECIPIENT_NAME_LENGTH } from '@surimono/contracts/addresses';
import type { Order } from '@surimono/contracts/orders';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocale } from '@/i18n/useLocale';
import { useShareReceiptMutation } from '@/queries/orders';

interface ReceiptSheetProps {
  order: Order;
  visible: boolean;
  onClose(): void;
}

export function ReceiptSheet({ order, visible, onClose }: ReceiptSheetProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const getErrorMessage = useErrorMessage();
  const shareReceipt = useShareReceiptMutation(order);
  const [addressee, setAddressee] = useState(order.address?.name ?? '');
  return (
    <Sheet
      visible={visible}
      title={t('commerce.receipt.title')}
      onClose={onClose}
      footer={
        <Button
          icon={Download}
          label={t('commerce.receipt.download')}
          loading={shareReceipt.isPending}
          onPress={() => shareReceipt.mutate({ language, addressee }, { onSuccess: onClose })}
        />
      }
    >
      <TextField
        label={t('commerce.receipt.addressee')}
        hint={t('commerce.receipt.addresseeHint')}
        value={addressee}
        maxLength={MAX_RECIPIENT_NAME_LENGTH}
        onChangeText={setAddressee}
      />
      {shareReceipt.isError && (
        <Notice tone="danger" message={getErrorMessage(shareReceipt.error)} />
      )}
    </Sheet>
  );
}
