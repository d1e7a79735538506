import { useLocalStorage } from '@mantine/hooks';
import { TOKEN_STORAGE_KEY } from '../api/httpClient';

export function useSessionToken() {
  return useLocalStorage<string | null>({
    key: TOKEN_STORAGE_KEY,
    defaultValue: null,
    getInitialValueInEffect: false,
  });
}
