import { formatAddressLines, formatPhoneNumber, type Address } from '@surimono/contracts/addresses';
import { View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';

export function AddressText({ address }: { address: Address }) {
  return (
    <View>
      <ThemedText bold>{address.name}</ThemedText>
      <ThemedText tone="muted">
        {[...formatAddressLines(address), formatPhoneNumber(address.phone)].join('\n')}
      </ThemedText>
    </View>
  );
}
