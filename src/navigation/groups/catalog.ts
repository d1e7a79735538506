import type { AssetSource } from '@surimono/contracts/assets';
import { MaterialPickerScreen } from '@/screens/MaterialPickerScreen';
import { StockPickerScreen } from '@/screens/StockPickerScreen';
import type { ScreenList } from '../routes';

export type CatalogRoutes = {
  StockPicker: { designId: string; source?: AssetSource; replaceLayerId?: string };
  MaterialPicker: { designId: string };
};

export const catalogScreens: ScreenList<CatalogRoutes> = {
  StockPicker: { component: StockPickerScreen },
  MaterialPicker: { component: MaterialPickerScreen },
};
