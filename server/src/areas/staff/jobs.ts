import { createProductionFiles, queueProductionFiles } from '../../modules/production/jobs';
import type { AreaJobs, EmptyPayload } from '../area';

export interface StaffJobPayloads {
  createProductionFiles: { orderId: string };
  queueProductionFiles: EmptyPayload;
}

export const staffJobs: AreaJobs<StaffJobPayloads> = {
  handlers: { createProductionFiles, queueProductionFiles },
  schedules: { queueProductionFiles: '* * * * *' },
};
