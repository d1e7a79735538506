import { useQuery } from '@tanstack/react-query';
import { fetchEffectPresets } from '@/api/effectPresets';
import { useHttpClient } from '@/contexts/SessionContext';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export function useEffectPresetsQuery() {
  const http = useHttpClient();
  return useQuery({
    queryKey: ['effectPresets'],
    queryFn: () => fetchEffectPresets(http),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
