import type { CodeOwner } from '../../modules/auth/codes';
import { deleteExpiredRows, sendCodeMail } from '../../modules/auth/jobs';
import { deleteFiles } from '../../modules/media/jobs';
import { collectUploads } from '../../modules/uploads/jobs';
import type { AreaJobs, EmptyPayload } from '../area';

export interface CoreJobPayloads {
  deleteFiles: { storagePaths?: string[]; directories?: string[] };
  collectUploads: EmptyPayload;
  deleteExpiredRows: EmptyPayload;
  sendCodeMail: CodeOwner;
}

export const coreJobs: AreaJobs<CoreJobPayloads> = {
  handlers: { deleteFiles, collectUploads, deleteExpiredRows, sendCodeMail },
  schedules: { collectUploads: '17 * * * *', deleteExpiredRows: '47 * * * *' },
};
