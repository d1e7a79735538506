import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import { usePlatform } from '@/contexts/PlatformContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { getWorkspacePath } from '@/sync/workspace';
import { useShowError } from './useShowError';

/** A small value that this device keeps for the member, such as recent searches. */
export function useStoredValue<Value>(name: string, schema: z.ZodType<Value>, defaultValue: Value) {
  const { keyValueStorage } = usePlatform();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const storageKey = `${getWorkspacePath(useCurrentUser().id)}/values/${name}`;
  const options = {
    queryKey: ['storedValue', storageKey],
    async queryFn() {
      const json = await keyValueStorage.getItem(storageKey);
      return json === null ? defaultValue : schema.catch(defaultValue).parse(JSON.parse(json));
    },
    networkMode: 'always',
    staleTime: Infinity,
  } as const;

  async function updateValue(update: (previous: Value) => Value) {
    await queryClient.ensureQueryData(options);
    const value = update(queryClient.getQueryData<Value>(options.queryKey) ?? defaultValue);
    queryClient.setQueryData<unknown>(options.queryKey, value);
    await keyValueStorage.setItem(storageKey, JSON.stringify(value)).catch(showError);
  }

  return [useQuery(options).data ?? defaultValue, updateValue] as const;
}
