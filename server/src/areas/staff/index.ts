import { registerConsoleRoutes } from '../../modules/console/routes';
import { registerProductionRoutes } from '../../modules/production/routes';
import { registerShippingRoutes } from '../../modules/shipping/routes';
import { registerStaffAssetRoutes } from '../../modules/staffCatalog/assetRoutes';
import { registerStaffEffectRoutes } from '../../modules/staffCatalog/effectRoutes';
import { registerStaffProductRoutes } from '../../modules/staffCatalog/productRoutes';
import { registerSynonymRoutes } from '../../modules/staffCatalog/synonymRoutes';
import { registerStaffTemplateRoutes } from '../../modules/staffCatalog/templateRoutes';
import { registerOrderQueueRoutes } from '../../modules/staffOrders/routes';
import type { Area } from '../area';

export const staffArea: Area = {
  async registerRoutes(app, dependencies) {
    registerOrderQueueRoutes(app, dependencies);
    registerProductionRoutes(app, dependencies);
    registerShippingRoutes(app, dependencies);
    registerStaffTemplateRoutes(app, dependencies);
    registerStaffAssetRoutes(app, dependencies);
    registerStaffEffectRoutes(app, dependencies);
    registerSynonymRoutes(app, dependencies);
    registerStaffProductRoutes(app, dependencies);
    await registerConsoleRoutes(app, dependencies.configuration.consoleDirectory);
  },
};
