import { Button } from '@mantine/core';
import { ClipboardList, ListChecks } from 'lucide-react';
import { Link } from 'react-router';
import { useLocale } from '../../hooks/useLocale';

const ICONS = { tickets: ClipboardList, pickList: ListChecks };

export type PrintSheet = keyof typeof ICONS;

/** Opens a printable sheet in a new tab, which leaves the selection in place. */
export function PrintLink({ sheet, orderIds }: { sheet: PrintSheet; orderIds: string[] }) {
  const { t } = useLocale();
  const Icon = ICONS[sheet];
  return (
    <Button
      component={Link}
      to={`/print/${sheet}?orders=${orderIds.join()}`}
      target="_blank"
      variant="default"
      leftSection={<Icon size={16} />}
    >
      {t(`orders.print.${sheet}`)}
    </Button>
  );
}
