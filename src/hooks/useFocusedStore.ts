import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Like `useStore`, but a change causes a render only while the screen is focused, so that edits do
 * not render the screens beneath the editor.
 */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    useCallback(
      (onChange: () => void) => (isFocused ? store.subscribe(onChange) : () => {}),
      [store, isFocused],
    ),
    () => selectValue(store.getState()),
  );
}
