import type { ScreenList } from '../routes';

export type AuthRoutes = {
  Welcome: undefined;
};

export const authScreens: ScreenList<AuthRoutes> = {};
