import { registerAddressRoutes } from '../../modules/addresses/routes';
import { findCartRenderPaths } from '../../modules/cart/repository';
import { registerCartRoutes } from '../../modules/cart/routes';
import { detachMemberOrders } from '../../modules/orders/anonymization';
import { canReadOrderFile } from '../../modules/orders/orderFiles';
import { registerOrderRoutes } from '../../modules/orders/routes';
import { registerStaffOrderRoutes } from '../../modules/orders/staffRoutes';
import { registerPaymentRoutes } from '../../modules/payments/routes';
import { registerReceiptRoutes } from '../../modules/receipts/routes';
import type { Area } from '../area';

export const commerceArea: Area = {
  registerRoutes(app, dependencies) {
    registerAddressRoutes(app, dependencies);
    registerCartRoutes(app, dependencies);
    registerOrderRoutes(app, dependencies);
    registerPaymentRoutes(app, dependencies);
    registerReceiptRoutes(app, dependencies);
    registerStaffOrderRoutes(app, dependencies);
  },
  canReadMedia: canReadOrderFile,
  findReferencedUploads: findCartRenderPaths,
  onAccountDeletion: detachMemberOrders,
};
