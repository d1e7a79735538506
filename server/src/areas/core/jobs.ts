import { deleteFiles } from '../../modules/media/jobs';
import { collectUploads } from '../../modules/uploads/jobs';
import type { AreaJobs, EmptyPayload } from '../area';

export interface CoreJobPayloads {
  deleteFiles: { storagePaths?: string[]; directories?: string[] };
  collectUploads: EmptyPayload;
}

export const coreJobs: AreaJobs<CoreJobPayloads> = {
  handlers: { deleteFiles, collectUploads },
  schedules: { collectUploads: '17 * * * *' },
};
