import { createContext, useContext } from 'react';

/** Creates a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(displayName: string) {
  const Context = createContext<Value | null>(null);
  Context.displayName = displayName;
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${displayName} has no provider above this component`);
    }
    return value;
  }
  return [Context, useValue] as const;
}
