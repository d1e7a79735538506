import { useTranslation } from 'react-i18next';
import { VerificationForm } from '@/components/auth/VerificationForm';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { ScreenProps } from '@/navigation/routes';
import { useVerifyEmailMutation } from '@/queries/account';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const showToast = useShowToast();
  const verification = useVerifyEmailMutation();

  function confirmVerification() {
    showToast({ tone: 'success', message: t('account.verification.done') });
    navigation.goBack();
  }

  return (
    <VerificationForm
      email={email}
      sendCode={code => verification.mutateAsync(code, { onSuccess: confirmVerification })}
    />
  );
}
