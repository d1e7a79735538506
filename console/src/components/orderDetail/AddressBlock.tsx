import { type Address, formatAddressLines, formatPhoneNumber } from '@surimono/contracts/addresses';

export function AddressBlock({ address }: { address: Address }) {
  return (
    <div lang="ja" style={{ whiteSpace: 'pre-line' }}>
      <strong>{address.name}</strong>
      <div>{[...formatAddressLines(address), formatPhoneNumber(address.phone)].join('\n')}</div>
    </div>
  );
}
