import type { SavedAddress } from '@surimono/contracts/addresses';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressForm } from '@/components/addresses/AddressForm';
import { SavedAddressCard } from '@/components/addresses/SavedAddressCard';
import { TextCardsSkeleton } from '@/components/checkout/TextCardsSkeleton';
import { Button } from '@/components/common/Button';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { useAddressesQuery } from '@/queries/addresses';

export function AddressesScreen() {
  const { t } = useTranslation();
  const query = useAddressesQuery();
  const [form, setForm] = useState<{ address?: SavedAddress } | null>(null);
  const addAction = { icon: Plus, label: t('commerce.addresses.add'), onPress: () => setForm({}) };

  if (form) {
    return (
      <Screen
        key="form"
        scroll
        title={t(form.address ? 'commerce.addresses.edit' : 'commerce.addresses.add')}
      >
        <AddressForm
          address={form.address}
          submitLabel={t('common.save')}
          onSaved={() => setForm(null)}
          onCancel={() => setForm(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      title={t('commerce.addresses.title')}
      footer={Boolean(query.data?.length) && <Button {...addAction} />}
    >
      <QueryView query={query} skeleton={<TextCardsSkeleton />}>
        {addresses =>
          addresses.length === 0 ? (
            <EmptyView
              icon={MapPin}
              title={t('commerce.addresses.emptyTitle')}
              message={t('commerce.addresses.emptyMessage')}
              action={addAction}
            />
          ) : (
            addresses.map(address => (
              <SavedAddressCard
                key={address.id}
                address={address}
                onEdit={() => setForm({ address })}
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
