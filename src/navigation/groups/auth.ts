import type { LoginRequest } from '@surimono/contracts/auth';
import { ForgotPasswordScreen } from '@/screens/ForgotPasswordScreen';
import { LegalScreen } from '@/screens/LegalScreen';
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen';
import { VerifySignInScreen } from '@/screens/VerifySignInScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import type { ScreenList } from '../routes';

export type AuthRoutes = {
  Welcome: undefined;
  /** Holds a password, so this stack's state must never be persisted or linked. */
  VerifySignIn: LoginRequest;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Legal: { document: 'terms' | 'privacy' };
};

export const authScreens: ScreenList<AuthRoutes> = {
  Welcome: { component: WelcomeScreen },
  VerifySignIn: { component: VerifySignInScreen },
  ForgotPassword: { component: ForgotPasswordScreen },
  ResetPassword: { component: ResetPasswordScreen },
  Legal: { component: LegalScreen },
};
