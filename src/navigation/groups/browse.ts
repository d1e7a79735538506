import { FormatPickerScreen } from '@/screens/FormatPickerScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { MyDesignsScreen } from '@/screens/MyDesignsScreen';
import { TemplateDetailScreen } from '@/screens/TemplateDetailScreen';
import type { ScreenList, TabList } from '../routes';

export type BrowseRoutes = {
  FormatPicker: { sourceDesignId?: string; productId?: string } | undefined;
  TemplateDetail: { templateId: string };
};

export const browseScreens: ScreenList<BrowseRoutes> = {
  FormatPicker: { component: FormatPickerScreen },
  TemplateDetail: { component: TemplateDetailScreen },
};

export const browseTabs: TabList<'Home' | 'MyDesigns'> = {
  Home: { component: HomeScreen },
  MyDesigns: { component: MyDesignsScreen },
};
