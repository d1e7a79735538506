import { formatAddressLines, type Address, type SavedAddress } from '@surimono/contracts/addresses';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressForm } from '@/components/addresses/AddressForm';
import { AddressText } from '@/components/addresses/AddressText';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { CheckoutStep } from './CheckoutStep';

interface AddressStepProps {
  savedAddresses: SavedAddress[];
  /** Null shows the form for a new address. */
  address: Address | null;
  onChange(address: Address | null): void;
}

export function AddressStep({ savedAddresses, address, onChange }: AddressStepProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [previousAddress, setPreviousAddress] = useState<Address | null>(null);

  function chooseAddress(nextAddress: Address | null) {
    setIsChoosing(false);
    setPreviousAddress(address);
    onChange(nextAddress);
  }

  return (
    <CheckoutStep
      stepNumber={1}
      title={t('commerce.checkout.addressStep')}
      status={address ? 'complete' : 'current'}
      onChange={() => setIsChoosing(true)}
    >
      {address ? (
        <AddressText address={address} />
      ) : (
        <AddressForm
          submitLabel={t('commerce.checkout.useAddress')}
          onSaved={onChange}
          onCancel={previousAddress ? () => onChange(previousAddress) : undefined}
        />
      )}
      <Sheet
        visible={isChoosing}
        layout="flush"
        title={t('commerce.checkout.addressStep')}
        onClose={() => setIsChoosing(false)}
      >
        {savedAddresses.map(savedAddress => (
          <ListRow
            key={savedAddress.id}
            icon={MapPin}
            tone="primary"
            label={savedAddress.name}
            description={formatAddressLines(savedAddress).join(' ')}
            trailing={null}
            onPress={() => chooseAddress(savedAddress)}
          />
        ))}
        <ListRow
          icon={Plus}
          label={t('commerce.addresses.add')}
          trailing={null}
          onPress={() => chooseAddress(null)}
        />
      </Sheet>
    </CheckoutStep>
  );
}
