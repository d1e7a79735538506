import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** Returns the result of `loadValue`, which must be memoized. A rejection goes to the error boundary. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): Value | undefined {
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState<{ loadValue: typeof loadValue; value: Value }>();
  useEffect(() => {
    let isCurrent = true;
    loadValue().then(value => isCurrent && setResult({ loadValue, value }), showBoundary);
    return () => {
      isCurrent = false;
    };
  }, [loadValue, showBoundary]);
  return result?.loadValue === loadValue ? result.value : undefined;
}
