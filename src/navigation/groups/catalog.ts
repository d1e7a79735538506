import type { ScreenList } from '../routes';

export type CatalogRoutes = {
  StockPicker: { designId: string; source?: 'builtin' | 'provider'; replaceLayerId?: string };
};

export const catalogScreens: ScreenList<CatalogRoutes> = {};
