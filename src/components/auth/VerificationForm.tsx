import { zodResolver } from '@hookform/resolvers/zod';
import { codeSchema, verifyEmailRequestSchema } from '@surimono/contracts/auth';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { Screen } from '@/components/common/Screen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { CodeField } from './CodeField';
import { FormIntroduction } from './FormIntroduction';
import { ResendCodeButton } from './ResendCodeButton';

interface VerificationFormProps {
  email: string;
  sendCode(code: string): Promise<unknown>;
}

/** The code screen, for a member who is signed in or is signing in. */
export function VerificationForm({
  email,
  sendCode,
  children,
}: PropsWithChildren<VerificationFormProps>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(verifyEmailRequestSchema),
    defaultValues: { code: '' },
  });
  const { submitForm, isSubmitting, formError } = useFormSubmit(
    form,
    ({ code }) => sendCode(code),
    {
      invalid_code: 'code',
    },
  );
  return (
    <Screen
      scroll
      title={t('account.verification.title')}
      footer={
        <Button
          label={t('account.verification.submit')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction icon={MailOpen} message={t('account.verification.message')} email={email} />
      <CodeField
        control={form.control}
        name="code"
        onChangeText={text => codeSchema.safeParse(text).success && submitForm()}
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
      <ResendCodeButton purpose="verification" email={email} />
      {children}
    </Screen>
  );
}
