import { VerificationForm } from '@/components/auth/VerificationForm';
import type { ScreenProps } from '@/navigation/routes';
import { useLoginMutation } from '@/queries/auth';

export function VerifySignInScreen({ route }: ScreenProps<'VerifySignIn'>) {
  const login = useLoginMutation();
  return (
    <VerificationForm
      email={route.params.email}
      sendCode={code => login.mutateAsync({ ...route.params, code })}
    />
  );
}
