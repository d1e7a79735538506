import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema, type LoginRequest } from '@surimono/contracts/auth';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '@/api/RequestError';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useAppNavigation } from '@/navigation/routes';
import { useLoginMutation } from '@/queries/auth';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

/** The credentials typed so far, which carry over between signing in and registering. */
export interface CredentialsFormProps {
  credentials: LoginRequest;
  onChange(changes: Partial<LoginRequest>): void;
}

export function SignInForm({ credentials, onChange }: CredentialsFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const login = useLoginMutation();
  const form = useForm({ resolver: zodResolver(loginRequestSchema), defaultValues: credentials });

  async function sendCredentials(request: LoginRequest) {
    try {
      await login.mutateAsync(request);
    } catch (error) {
      if (!hasErrorCode(error, 'email_unverified')) {
        throw error;
      }
      navigation.navigate('VerifySignIn', request);
    }
  }

  const { submitForm, isSubmitting, formError } = useFormSubmit(form, sendCredentials, {
    invalid_credentials: 'password',
  });
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={email => onChange({ email })}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        onChangeText={password => onChange({ password })}
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
      <View>
        <Button label={t('account.welcome.signIn')} loading={isSubmitting} onPress={submitForm} />
        <Button
          variant="plain"
          label={t('account.welcome.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: credentials.email })}
        />
      </View>
    </>
  );
}
