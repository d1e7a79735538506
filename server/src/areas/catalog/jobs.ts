import type { AreaJobs } from '../area';

export interface CatalogJobPayloads {}

export const catalogJobs: AreaJobs<CatalogJobPayloads> = { handlers: {} };
