import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { QueuedLine } from '@/hooks/useQueuedLines';
import { useShowError } from '@/hooks/useShowError';
import { GoodsRow } from './GoodsRow';
import { QueuedLineStatus } from './QueuedLineStatus';
import { LinePriceRow } from './LinePriceRow';

export function QueuedLineCard({ line }: { line: QueuedLine }) {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const showError = useShowError();
  const { payload } = line;
  // A request in flight cannot be withdrawn; its line can be removed once it has arrived.
  const isSending = useIsOnline() && !line.refusal;
  return (
    <Card>
      <GoodsRow item={{ ...payload, renderPath: payload.renderRef }}>
        <LinePriceRow unitPriceJpy={payload.variant.unitPriceJpy} quantity={payload.quantity} />
      </GoodsRow>
      <QueuedLineStatus line={line} />
      {!isSending && (
        <Button
          compact
          variant="tonal"
          icon={Trash}
          label={t('commerce.cart.remove')}
          onPress={() => outbox.removeEntry(line.id).catch(showError)}
        />
      )}
    </Card>
  );
}
