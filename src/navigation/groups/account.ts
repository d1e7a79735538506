import type { ScreenList, TabList } from '../routes';

export type AccountRoutes = {
  VerifyEmail: undefined;
};

export const accountScreens: ScreenList<AccountRoutes> = {};

export const accountTabs: TabList = {};
