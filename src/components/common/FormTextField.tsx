import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The member-facing text for a failed validation. An error of type `server` shows its own message. */
  errorMessage: string | ((error: FieldError) => string);
}

/** A TextField bound to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });

  function describeError(error: FieldError) {
    if (error.type === 'server') {
      return error.message;
    }
    return typeof errorMessage === 'string' ? errorMessage : errorMessage(error);
  }

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error && describeError(fieldState.error)}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
