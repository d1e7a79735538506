import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormIntroduction } from '@/components/auth/FormIntroduction';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ThemedText } from '@/components/common/ThemedText';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useDeleteAccountMutation } from '@/queries/account';

const CONSEQUENCES = ['removed', 'openOrders', 'pastOrders'] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccountMutation(() =>
    showToast({ message: t('account.deletion.done') }),
  );
  return (
    <Screen
      scroll
      title={t('account.deletion.title')}
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label={t('account.deletion.start')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <FormIntroduction
        icon={UserX}
        tone="danger"
        message={t('account.deletion.message')}
        email={email}
      />
      <Card>
        {CONSEQUENCES.map(consequence => (
          <View key={consequence}>
            <ThemedText bold>{t(`account.deletion.${consequence}.title`)}</ThemedText>
            <ThemedText tone="muted">{t(`account.deletion.${consequence}.message`)}</ThemedText>
          </View>
        ))}
      </Card>
      <ConfirmationSheet
        destructive
        visible={isConfirming}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        loading={deletion.isPending}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      >
        {deletion.isError && <Notice tone="danger" message={getErrorMessage(deletion.error)} />}
      </ConfirmationSheet>
    </Screen>
  );
}
