import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailCorrectionForm } from '@/components/account/EmailCorrectionForm';
import { VerificationForm } from '@/components/auth/VerificationForm';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { ScreenProps } from '@/navigation/routes';
import { useValidVerificationCode, useVerifyEmailMutation } from '@/queries/account';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const showToast = useShowToast();
  const verification = useVerifyEmailMutation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const stopCorrecting = () => setIsCorrecting(false);
  useValidVerificationCode();

  function confirmVerification() {
    showToast({ tone: 'success', message: t('account.verification.done') });
    navigation.goBack();
  }

  return (
    <VerificationForm
      email={email}
      sendCode={code => verification.mutateAsync(code, { onSuccess: confirmVerification })}
    >
      <Button
        variant="tonal"
        label={t('account.verification.correctEmail')}
        onPress={() => setIsCorrecting(true)}
      />
      <Sheet
        visible={isCorrecting}
        title={t('account.verification.correctEmail')}
        onClose={stopCorrecting}
      >
        <EmailCorrectionForm onSent={stopCorrecting} />
      </Sheet>
    </VerificationForm>
  );
}
