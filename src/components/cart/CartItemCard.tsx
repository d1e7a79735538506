import type { CartItem } from '@surimono/contracts/cart';
import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import { formatJpy } from '@surimono/contracts/pricing';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { ThemedText } from '@/components/common/ThemedText';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { QueuedLine } from '@/hooks/useQueuedLines';
import { useLocale } from '@/i18n/useLocale';
import { useAppNavigation } from '@/navigation/routes';
import { GoodsRow } from './GoodsRow';
import { OutdatedProofNotice } from './OutdatedProofNotice';
import { QuantityError } from './QuantityError';
import { QuantityStepper } from './QuantityStepper';
import { QueuedLineStatus } from './QueuedLineStatus';

interface CartItemCardProps {
  item: CartItem;
  /** A newer proof for this line that the server has not accepted yet. */
  queuedProof: QueuedLine | undefined;
  isQuantityInvalid: boolean;
  onQuantityChange(quantity: number | null): void;
  onRemove(): void;
}

export function CartItemCard({
  item,
  queuedProof,
  isQuantityInvalid,
  onQuantityChange,
  onRemove,
}: CartItemCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { designId } = item;
  // A reordered line keeps its render whatever the design becomes.
  const isReordered = item.documentHash === null;
  const goodsLabel = formatGoodsLabel(item, useLocale().language);
  const isProofWaiting = queuedProof?.refusal === null;
  return (
    <Card>
      <GoodsRow
        item={item}
        action={
          designId !== null &&
          !isReordered && (
            <IconButton
              icon={Pencil}
              iconSize={20}
              tone="muted"
              label={t('commerce.cart.editDesign', { goods: goodsLabel })}
              onPress={() => navigation.navigate('Editor', { designId })}
            />
          )
        }
      >
        <ThemedText variant="footnote" tone="muted" tabular>
          {t('commerce.unitPrice', { price: formatJpy(item.unitPriceJpy) })}
        </ThemedText>
        {isReordered && (
          <ThemedText variant="footnote" tone="muted">
            {t('commerce.cart.reordered')}
          </ThemedText>
        )}
      </GoodsRow>
      {!item.isAvailable && (
        <Notice
          tone="danger"
          title={t('commerce.cart.unavailable')}
          message={t('commerce.cart.unavailableMessage')}
        />
      )}
      {item.isAvailable && item.previousUnitPriceJpy !== null && (
        <Notice
          tone="warning"
          message={t('commerce.cart.repriced', {
            previousPrice: formatJpy(item.previousUnitPriceJpy),
            price: formatJpy(item.unitPriceJpy),
          })}
        />
      )}
      {queuedProof && queuedProof.refusal?.code !== 'render_outdated' && (
        <QueuedLineStatus line={queuedProof} />
      )}
      {item.isAvailable && item.isRenderOutdated && designId !== null && !isProofWaiting && (
        <OutdatedProofNotice designId={designId} variantId={item.variantId} />
      )}
      {item.isAvailable ? (
        <View style={styles.controls}>
          <QuantityStepper
            goodsLabel={goodsLabel}
            value={item.quantity}
            disabled={!isOnline}
            onChange={onQuantityChange}
          />
          <IconButton
            icon={Trash}
            iconSize={20}
            tone="muted"
            label={t('commerce.cart.removeGoods', { goods: goodsLabel })}
            disabled={!isOnline}
            onPress={onRemove}
          />
          <ThemedText variant="headline" tabular style={styles.lineTotal}>
            {formatJpy(item.lineTotalJpy)}
          </ThemedText>
        </View>
      ) : (
        <Button
          compact
          variant="tonal"
          icon={Trash}
          label={t('commerce.cart.remove')}
          disabled={!isOnline}
          onPress={onRemove}
        />
      )}
      {isQuantityInvalid && <QuantityError />}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  lineTotal: { flexGrow: 1, textAlign: 'right' },
});
