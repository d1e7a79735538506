import type { Area } from '../area';

export const staffArea: Area = {
  registerRoutes() {},
};
