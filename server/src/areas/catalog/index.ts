import type { Area } from '../area';

export const catalogArea: Area = {
  registerRoutes() {},
};
