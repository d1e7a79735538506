import { useLocalStorage } from '@mantine/hooks';
import type { Language } from '@surimono/contracts/fields';

export function useLanguagePreference() {
  return useLocalStorage<Language>({
    key: 'surimono-console/language',
    defaultValue: navigator.language.startsWith('ja') ? 'ja' : 'en',
    getInitialValueInEffect: false,
  });
}
