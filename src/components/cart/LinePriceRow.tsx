import { calculateLineTotal, formatJpy, type PricedLine } from '@surimono/contracts/pricing';
import { SummaryRow } from './SummaryRow';

export function LinePriceRow(line: PricedLine) {
  return (
    <SummaryRow
      label={`${formatJpy(line.unitPriceJpy)} × ${line.quantity}`}
      value={formatJpy(calculateLineTotal(line))}
    />
  );
}
