import { type CatalogJobPayloads, catalogJobs } from './catalog/jobs';
import { type CommerceJobPayloads, commerceJobs } from './commerce/jobs';
import { type CoreJobPayloads, coreJobs } from './core/jobs';
import { type StaffJobPayloads, staffJobs } from './staff/jobs';

export interface JobPayloads
  extends CoreJobPayloads, CatalogJobPayloads, CommerceJobPayloads, StaffJobPayloads {}

export const AREA_JOBS = [coreJobs, catalogJobs, commerceJobs, staffJobs];
