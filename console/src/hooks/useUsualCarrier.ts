import { useLocalStorage } from '@mantine/hooks';
import { CARRIERS } from '@surimono/contracts/carriers';

/** The carrier that was last used in this browser. */
export function useUsualCarrier() {
  return useLocalStorage({
    key: 'surimono-console/carrier',
    defaultValue: CARRIERS[0]?.key ?? '',
    getInitialValueInEffect: false,
  });
}
