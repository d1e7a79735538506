import type { SavedAddress } from '@surimono/contracts/addresses';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { deleteAddress, fetchAddresses, fetchPostalAreas, saveAddress } from '@/api/addresses';
import type { HttpClient } from '@/api/httpClient';
import { useHttpClient } from '@/contexts/SessionContext';
import { useShowError } from '@/hooks/useShowError';

const ADDRESSES_KEY = ['addresses'];

export function useAddressesQuery() {
  const http = useHttpClient();
  return useQuery({ queryKey: ADDRESSES_KEY, queryFn: () => fetchAddresses(http) });
}

function useAddressMutation<Input>(
  sendRequest: (http: HttpClient, input: Input) => Promise<SavedAddress[]>,
) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(http, input),
    onSuccess: addresses => queryClient.setQueryData(ADDRESSES_KEY, addresses),
    onError: useShowError(),
  });
}

export const useSaveAddressMutation = () => useAddressMutation(saveAddress);
export const useDeleteAddressMutation = () => useAddressMutation(deleteAddress);

/** A mutation, because its result edits a form once and only the latest call may do so. */
export function usePostalLookupMutation() {
  const http = useHttpClient();
  return useMutation({
    mutationFn: async (postalCode: string) => (await fetchPostalAreas(http, postalCode)).items,
  });
}
