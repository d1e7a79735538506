import type { ScreenList, TabList } from '../routes';

export type CommerceRoutes = {
  AddToCart: { designId: string; variantId?: string };
  Checkout: undefined;
  OrderConfirmation: { orderId: string };
  Orders: undefined;
  OrderDetail: { orderId: string };
  Addresses: undefined;
  SellerNotice: undefined;
};

export const commerceScreens: ScreenList<CommerceRoutes> = {};

export const commerceTabs: TabList = {};
