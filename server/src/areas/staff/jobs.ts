import type { AreaJobs } from '../area';

export interface StaffJobPayloads {}

export const staffJobs: AreaJobs<StaffJobPayloads> = { handlers: {} };
