import { ExportScreen } from '@/screens/ExportScreen';
import type { ScreenList } from '../routes';

export type OutputRoutes = {
  Export: { designId: string };
};

export const outputScreens: ScreenList<OutputRoutes> = { Export: { component: ExportScreen } };
