import { zodResolver } from '@hookform/resolvers/zod';
import { updateAccountRequestSchema } from '@surimono/contracts/users';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateAccountMutation } from '@/queries/account';

export function ProfileForm({ onSaved }: { onSaved(): void }) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const accountUpdate = useUpdateAccountMutation();
  const form = useForm({
    resolver: zodResolver(updateAccountRequestSchema),
    defaultValues: { displayName },
  });
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, changes =>
    accountUpdate.mutateAsync(changes, { onSuccess: onSaved }),
  );
  return (
    <>
      <DisplayNameField
        autoFocus
        control={form.control}
        name="displayName"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
      <Button label={t('common.save')} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
