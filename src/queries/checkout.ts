import { useAddressesQuery } from './addresses';
import { useCartQuery } from './cart';
import { usePaymentConfigQuery } from './payments';

/** Combines the three queries that Checkout needs before it can show its steps. */
export function useCheckoutQuery() {
  const cart = useCartQuery();
  const addresses = useAddressesQuery();
  const paymentConfig = usePaymentConfigQuery();
  return {
    data: cart.data &&
      addresses.data &&
      paymentConfig.data && { cart: cart.data, addresses: addresses.data, ...paymentConfig.data },
    error: cart.error ?? addresses.error ?? paymentConfig.error,
    refetch: () => Promise.all([cart.refetch(), addresses.refetch(), paymentConfig.refetch()]),
  };
}
