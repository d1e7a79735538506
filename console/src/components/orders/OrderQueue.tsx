import type { StaffOrderSummary } from '@surimono/contracts/staff/orders';
import { useState } from 'react';
import { OrderTable } from './OrderTable';
import { SelectionBar } from './SelectionBar';

/** Only orders on the page count as selected, so a bulk action never reaches one that staff cannot see. */
export function OrderQueue({ orders }: { orders: StaffOrderSummary[] }) {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const selectedOrders = orders.filter(order => checkedIds.includes(order.id));
  return (
    <>
      <OrderTable
        orders={orders}
        selectedIds={selectedOrders.map(order => order.id)}
        onSelect={setCheckedIds}
      />
      {selectedOrders.length > 0 && (
        <SelectionBar orders={selectedOrders} onClear={() => setCheckedIds([])} />
      )}
    </>
  );
}
