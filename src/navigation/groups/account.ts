import { AccountScreen } from '@/screens/AccountScreen';
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { LegalScreen } from '@/screens/LegalScreen';
import { VerifyEmailScreen } from '@/screens/VerifyEmailScreen';
import type { ScreenList, TabList } from '../routes';
import type { AuthRoutes } from './auth';

export type AccountRoutes = {
  VerifyEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Legal: AuthRoutes['Legal'];
};

export const accountScreens: ScreenList<AccountRoutes> = {
  VerifyEmail: { component: VerifyEmailScreen },
  ChangePassword: { component: ChangePasswordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  Legal: { component: LegalScreen },
};

export const accountTabs: TabList = {
  Account: { component: AccountScreen },
};
