import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Divider';
import { ThemedText } from '@/components/common/ThemedText';
import { useShowError } from '@/hooks/useShowError';
import { useIdentityProvidersQuery, useSocialLoginMutation } from '@/queries/auth';
import { spacing } from '@/theme';

/** One button for each provider that the server is configured with. */
export function SocialSignIn() {
  const { t } = useTranslation();
  const showError = useShowError();
  const providers = useIdentityProvidersQuery().data ?? [];
  const socialLogin = useSocialLoginMutation();
  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.rule} />
        <ThemedText variant="footnote" tone="muted">
          {t('account.welcome.or')}
        </ThemedText>
        <Divider style={styles.rule} />
      </View>
      {providers.map(provider => (
        <Button
          key={provider.id}
          variant="tonal"
          icon={LogIn}
          label={t('account.welcome.continueWith', { provider: provider.name })}
          disabled={socialLogin.isPending}
          loading={socialLogin.isPending && socialLogin.variables.id === provider.id}
          onPress={() => socialLogin.mutate(provider, { onError: showError })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1 },
});
