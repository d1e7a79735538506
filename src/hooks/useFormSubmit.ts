import type { ErrorCode } from '@surimono/contracts/errors';
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { RequestError } from '@/api/RequestError';
import { useErrorMessage } from './useErrorMessage';

/**
 * Submits a form, ignoring repeats while a request is in flight. An error whose code is in
 * `fieldsByErrorCode` appears beside that field; any other is returned as `formError`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
) {
  const getErrorMessage = useErrorMessage();
  const isSendingRef = useRef(false);
  const { isSubmitting, errors } = form.formState;

  async function sendValidValues(values: Output) {
    try {
      await sendValues(values);
    } catch (error) {
      const field = error instanceof RequestError && fieldsByErrorCode[error.code as ErrorCode];
      form.setError(field || 'root', { type: 'server', message: getErrorMessage(error) });
    }
  }

  async function submitForm() {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      await form.handleSubmit(sendValidValues)();
      isSendingRef.current = false;
    }
  }

  return { submitForm, isSubmitting, formError: errors.root?.message };
}
