import { registerAssetRoutes } from '../../modules/assets/routes';
import { registerCatalogResponseCache } from '../../modules/catalog/responseCache';
import { registerEffectPresetRoutes } from '../../modules/effectPresets/routes';
import { registerFavouriteRoutes } from '../../modules/favourites/routes';
import { registerFormatRoutes } from '../../modules/formats/routes';
import { registerProductRoutes } from '../../modules/products/routes';
import { registerTemplateRoutes } from '../../modules/templates/routes';
import type { Area } from '../area';

export const catalogArea: Area = {
  registerRoutes(app, dependencies) {
    registerCatalogResponseCache(app, dependencies.database);
    registerFormatRoutes(app, dependencies);
    registerProductRoutes(app, dependencies);
    registerAssetRoutes(app, dependencies);
    registerTemplateRoutes(app, dependencies);
    registerFavouriteRoutes(app, dependencies);
    registerEffectPresetRoutes(app, dependencies);
  },
};
