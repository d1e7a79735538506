import { Anchor, Text } from '@mantine/core';
import type { StaffOrder } from '@surimono/contracts/staff/orders';
import { Link } from 'react-router';
import { useLocale } from '../../hooks/useLocale';
import { AddressBlock } from './AddressBlock';

export function RecipientDetails({ order: { address, member } }: { order: StaffOrder }) {
  const { t } = useLocale();
  return (
    <div>
      {address && <AddressBlock address={address} />}
      <Text size="sm" c="dimmed">
        {member?.email ?? t('orders.deletedAccount')}
      </Text>
      {member && (
        <Anchor component={Link} to={`/chat/${member.id}`} size="sm" fw={600}>
          {t('orders.messageMember', { name: member.displayName })}
        </Anchor>
      )}
    </div>
  );
}
