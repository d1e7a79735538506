import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@surimono/contracts/auth';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/auth/EmailField';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCorrectEmailMutation } from '@/queries/account';

export function EmailCorrectionForm({ onSent }: { onSent(): void }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const correction = useCorrectEmailMutation();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: useCurrentUser().email },
  });

  function confirmCorrection() {
    showToast({ tone: 'success', message: t('account.code.resent') });
    onSent();
  }

  const { submitForm, isSubmitting, formError } = useFormSubmit(
    form,
    ({ email }) => correction.mutateAsync(email, { onSuccess: confirmCorrection }),
    { email_taken: 'email' },
  );
  return (
    <>
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
      <Button label={t('account.reset.sendCode')} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
