import { Preview3dScreen } from '@/screens/Preview3dScreen';
import type { ScreenList } from '../routes';

export type PrintRoutes = {
  Preview3d: { designId: string };
};

export const printScreens: ScreenList<PrintRoutes> = {
  // The swipe-back gesture would compete with rotating the model.
  Preview3d: { component: Preview3dScreen, options: { gestureEnabled: false } },
};
