import { useSearchParams } from 'react-router';

/** The order whose drawer covers the current page. */
export function useOpenOrder() {
  const [searchParams, setSearchParams] = useSearchParams();
  const { order: openOrderId, ...otherParameters } = Object.fromEntries(searchParams);
  return {
    openOrderId,
    openOrder: (orderId: string) => setSearchParams({ ...otherParameters, order: orderId }),
    closeOrder: () => setSearchParams(otherParameters),
  };
}
