import type { AreaJobs } from '../area';

export interface CommerceJobPayloads {}

export const commerceJobs: AreaJobs<CommerceJobPayloads> = { handlers: {} };
