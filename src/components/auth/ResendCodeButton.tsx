import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodePurpose } from '@/api/auth';
import { Button } from '@/components/common/Button';
import { useShowToast } from '@/contexts/ToastContext';
import { useShowError } from '@/hooks/useShowError';
import { useRequestCodeMutation } from '@/queries/auth';

/** A new code revokes the last one, so the member waits for that mail before asking again. */
const COOLDOWN_SECONDS = 30;

export function ResendCodeButton({ purpose, email }: { purpose: CodePurpose; email: string }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = useShowError();
  const codeRequest = useRequestCodeMutation(purpose);
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    if (remainingSeconds > 0) {
      const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
      return () => clearTimeout(timer);
    }
  }, [remainingSeconds]);

  function confirmResend() {
    setRemainingSeconds(COOLDOWN_SECONDS);
    showToast({ tone: 'success', message: t('account.code.resent') });
  }

  return (
    <Button
      variant="plain"
      label={
        remainingSeconds > 0
          ? t('account.code.resendLater', { seconds: remainingSeconds })
          : t('account.code.resend')
      }
      disabled={remainingSeconds > 0}
      loading={codeRequest.isPending}
      onPress={() => codeRequest.mutate(email, { onSuccess: confirmResend, onError: showError })}
    />
  );
}
