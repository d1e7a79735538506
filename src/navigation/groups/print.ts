import type { ScreenList } from '../routes';

export type PrintRoutes = {
  Preview3d: { designId: string };
};

export const printScreens: ScreenList<PrintRoutes> = {};
