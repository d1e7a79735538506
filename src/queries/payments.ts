import { useQuery } from '@tanstack/react-query';
import { fetchPaymentConfig, fetchSeller } from '@/api/payments';
import { useHttpClient } from '@/contexts/SessionContext';

export function usePaymentConfigQuery() {
  const http = useHttpClient();
  return useQuery({ queryKey: ['paymentConfig'], queryFn: () => fetchPaymentConfig(http) });
}

export function useSellerQuery() {
  const http = useHttpClient();
  return useQuery({ queryKey: ['seller'], queryFn: () => fetchSeller(http) });
}
