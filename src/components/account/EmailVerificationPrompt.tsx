import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/routes';

/** Leads to the code screen. It renders nothing once the address is verified. */
export function EmailVerificationPrompt({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useCurrentUser().emailVerified) {
    return null;
  }
  return (
    <Notice
      icon={Mail}
      title={t('account.verification.title')}
      message={t('account.verification.prompt')}
      action={{
        label: t('account.verification.enterCode'),
        onPress: () => navigation.navigate('VerifyEmail'),
      }}
      style={style}
    />
  );
}
