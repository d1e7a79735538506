import { useCallback } from 'react';
import { useShowToast } from '@/contexts/ToastContext';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows an error as a toast. */
export function useShowError() {
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error: unknown) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    [showToast, getErrorMessage],
  );
}
