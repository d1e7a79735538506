import { useUnreadChatCount } from '@/queries/chat';
import { AccountScreen } from '@/screens/AccountScreen';
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen';
import { ChatScreen } from '@/screens/ChatScreen';
import { ChatThreadScreen } from '@/screens/ChatThreadScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { LegalScreen } from '@/screens/LegalScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import { VerifyEmailScreen } from '@/screens/VerifyEmailScreen';
import type { ScreenList, TabList } from '../routes';
import type { AuthRoutes } from './auth';

export type AccountRoutes = {
  VerifyEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Legal: AuthRoutes['Legal'];
  Licenses: undefined;
  ChatThread: { userId: string; displayName: string };
};

export const accountScreens: ScreenList<AccountRoutes> = {
  VerifyEmail: { component: VerifyEmailScreen },
  ChangePassword: { component: ChangePasswordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  Legal: { component: LegalScreen },
  Licenses: { component: LicensesScreen },
  ChatThread: { component: ChatThreadScreen },
};

export const accountTabs: TabList<'Chat' | 'Account'> = {
  Chat: { component: ChatScreen, useBadgeCount: useUnreadChatCount },
  Account: { component: AccountScreen },
};
