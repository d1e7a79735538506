import { useReducer } from 'react';

/** Returns a counter for an effect's dependencies, and the function that increments it to retry. */
export function useAttemptCount() {
  return useReducer((count: number) => count + 1, 0);
}
