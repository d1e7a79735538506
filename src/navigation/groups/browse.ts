import { MyDesignsScreen } from '@/screens/MyDesignsScreen';
import type { ScreenList, TabList } from '../routes';

export type BrowseRoutes = {
  FormatPicker: { sourceDesignId?: string; productId?: string } | undefined;
  TemplateDetail: { templateId: string };
};

export const browseScreens: ScreenList<BrowseRoutes> = {};

export const browseTabs: TabList = { MyDesigns: { component: MyDesignsScreen } };
