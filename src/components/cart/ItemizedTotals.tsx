import type { OrderItem } from '@surimono/contracts/orders';
import type { Totals } from '@surimono/contracts/pricing';
import { Divider } from '@/components/common/Divider';
import { GoodsRow } from './GoodsRow';
import { LinePriceRow } from './LinePriceRow';
import { TotalsTable } from './TotalsTable';

/** The read-only lines and totals of a cart or an order, as the children of a Card. */
export function ItemizedTotals({ purchase }: { purchase: Totals & { items: OrderItem[] } }) {
  return (
    <>
      {purchase.items.map(item => (
        <GoodsRow key={item.id} item={item} thumbnailSize={68}>
          <LinePriceRow unitPriceJpy={item.unitPriceJpy} quantity={item.quantity} />
        </GoodsRow>
      ))}
      <Divider />
      <TotalsTable totals={purchase} />
    </>
  );
}
