import { useQuery } from '@tanstack/react-query';
import { fetchFormats } from '@/api/formats';
import { useHttpClient } from '@/contexts/SessionContext';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export function useFormatsQuery() {
  const http = useHttpClient();
  return useQuery({
    queryKey: ['formats'],
    queryFn: () => fetchFormats(http),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
