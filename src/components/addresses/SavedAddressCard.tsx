import type { SavedAddress } from '@surimono/contracts/addresses';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { StatusPill } from '@/components/common/StatusPill';
import { useDeleteAddressMutation, useSaveAddressMutation } from '@/queries/addresses';
import { spacing } from '@/theme';
import { AddressText } from './AddressText';

export function SavedAddressCard({ address, onEdit }: { address: SavedAddress; onEdit(): void }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion' | null>(null);
  const saveAddress = useSaveAddressMutation();
  const deleteAddress = useDeleteAddressMutation();
  const closeSheet = () => setOpenSheet(null);
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        {address.isDefault && <StatusPill tone="accent" label={t('commerce.addresses.default')} />}
        <AddressText address={address} />
      </View>
      <IconButton
        icon={Ellipsis}
        label={t('commerce.addresses.options', { name: address.name })}
        onPress={() => setOpenSheet('menu')}
        style={styles.menuButton}
      />
      <MenuSheet
        visible={openSheet === 'menu'}
        title={address.name}
        items={[
          { label: t('commerce.addresses.edit'), icon: Pencil, onPress: onEdit },
          {
            label: t('commerce.addresses.makeDefault'),
            icon: Star,
            disabled: address.isDefault,
            onPress: () => saveAddress.mutate({ ...address, isDefault: true }),
          },
          {
            label: t('common.delete'),
            icon: Trash,
            destructive: true,
            onPress: () => setOpenSheet('deletion'),
          },
        ]}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        destructive
        visible={openSheet === 'deletion'}
        title={t('commerce.addresses.deleteTitle')}
        message={t('commerce.addresses.deleteMessage')}
        confirmLabel={t('commerce.addresses.deleteConfirm')}
        onConfirm={() => {
          closeSheet();
          deleteAddress.mutate(address.id);
        }}
        onClose={closeSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1, gap: spacing.sm },
  menuButton: { margin: -spacing.sm },
});
