import type { Address } from '@surimono/contracts/addresses';
import { useCartBadgeCount } from '@/hooks/useCartBadgeCount';
import { AddressesScreen } from '@/screens/AddressesScreen';
import { AddToCartScreen } from '@/screens/AddToCartScreen';
import { CartScreen } from '@/screens/CartScreen';
import { CheckoutScreen } from '@/screens/CheckoutScreen';
import { OrderConfirmationScreen } from '@/screens/OrderConfirmationScreen';
import { OrderDetailScreen } from '@/screens/OrderDetailScreen';
import { OrdersScreen } from '@/screens/OrdersScreen';
import { ProofReviewScreen } from '@/screens/ProofReviewScreen';
import { SellerNoticeScreen } from '@/screens/SellerNoticeScreen';
import type { ScreenList, TabList } from '../routes';

export type CommerceRoutes = {
  AddToCart: { designId: string; variantId?: string };
  ProofReview: { designId: string; variantId: string };
  /** `address` preselects the address of a declined order. */
  Checkout: { address?: Address } | undefined;
  OrderConfirmation: { orderId: string };
  Orders: undefined;
  OrderDetail: { orderId: string };
  Addresses: undefined;
  SellerNotice: undefined;
};

export const commerceScreens: ScreenList<CommerceRoutes> = {
  AddToCart: { component: AddToCartScreen },
  ProofReview: { component: ProofReviewScreen },
  Checkout: { component: CheckoutScreen },
  OrderConfirmation: { component: OrderConfirmationScreen },
  Orders: { component: OrdersScreen },
  OrderDetail: { component: OrderDetailScreen },
  Addresses: { component: AddressesScreen },
  SellerNotice: { component: SellerNoticeScreen },
};

export const commerceTabs: TabList<'Cart'> = {
  Cart: { component: CartScreen, useBadgeCount: useCartBadgeCount },
};
