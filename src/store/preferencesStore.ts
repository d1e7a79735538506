import type { Language } from '@surimono/contracts/fields';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/platform/PlatformServices';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

/** Creates the store of the settings that belong to the device and not to a member. */
export function createPreferencesStore(keyValueStorage: KeyValueStorage) {
  return createStore<Preferences>()(
    persist((): Preferences => ({ appearance: 'system', language: 'system' }), {
      name: 'v1/preferences',
      storage: createJSONStorage(() => keyValueStorage),
      skipHydration: true,
    }),
  );
}
