import { registerHealthRoutes } from '../../modules/health/routes';
import { registerMediaRoutes } from '../../modules/media/routes';
import { registerUploadRoutes } from '../../modules/uploads/routes';
import type { Area } from '../area';

export const coreArea: Area = {
  registerRoutes(app, dependencies) {
    registerHealthRoutes(app, dependencies);
    registerUploadRoutes(app, dependencies);
    registerMediaRoutes(app, dependencies);
  },
};
