import { Table, Text } from '@mantine/core';
import { formatCarrierName } from '@surimono/contracts/carriers';
import { trackingErrorSchema, type TrackingRow } from '@surimono/contracts/staff/shipping';
import { useLocale } from '../../hooks/useLocale';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { TrackingOutcome } from './TrackingOutcome';

export function TrackingPreview({ rows }: { rows: TrackingRow[] }) {
  const { t, language } = useLocale();
  if (rows.length === 0) {
    return <Notice tone="warning">{t('shipping.import.noRows')}</Notice>;
  }
  const errorCount = rows.filter(row => trackingErrorSchema.safeParse(row.outcome).success).length;
  return (
    <>
      {errorCount > 0 && (
        <Notice tone="warning">{t('shipping.import.errorCount', { count: errorCount })}</Notice>
      )}
      <Panel>
        <Table>
          <Table.Thead>
            <Table.Tr>
              <Table.Th>{t('shipping.import.line')}</Table.Th>
              <Table.Th>{t('orders.fields.order')}</Table.Th>
              <Table.Th>{t('shipping.trackingNo')}</Table.Th>
              <Table.Th w="48%">{t('shipping.import.result')}</Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.map(row => (
              <Table.Tr key={row.lineNumber}>
                <Table.Td c="dimmed">{row.lineNumber}</Table.Td>
                <Table.Td maw={200}>
                  <Text size="sm" fw={700} truncate>
                    {row.orderNumber}
                  </Text>
                  <Text size="xs" c="dimmed" truncate>
                    {row.recipientName}
                  </Text>
                </Table.Td>
                <Table.Td maw={220}>
                  <Text size="sm" truncate>
                    {row.trackingNo}
                  </Text>
                  <Text size="xs" c="dimmed" truncate>
                    {formatCarrierName(row.carrier, language)}
                  </Text>
                </Table.Td>
                <Table.Td>
                  <TrackingOutcome row={row} />
                </Table.Td>
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Panel>
    </>
  );
}
