import { zodResolver } from '@hookform/resolvers/zod';
import { registerRequestSchema } from '@surimono/contracts/auth';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRegisterMutation } from '@/queries/auth';
import { DisplayNameField } from './DisplayNameField';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import type { CredentialsFormProps } from './SignInForm';

export function RegistrationForm({ credentials, onChange }: CredentialsFormProps) {
  const { t } = useTranslation();
  const registration = useRegisterMutation();
  const form = useForm({
    resolver: zodResolver(registerRequestSchema),
    defaultValues: { displayName: '', ...credentials },
  });
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, registration.mutateAsync, {
    email_taken: 'email',
  });
  return (
    <>
      <DisplayNameField
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={email => onChange({ email })}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        onChangeText={password => onChange({ password })}
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
      <Button
        label={t('account.welcome.createAccount')}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
