import { registerAccountRoutes } from '../../modules/account/routes';
import { registerAuthRoutes } from '../../modules/auth/routes';
import { registerBackgroundRemovalRoutes } from '../../modules/backgroundRemoval/routes';
import {
  canReadAttachment,
  deleteChatData,
  findAttachedUploads,
} from '../../modules/chat/attachments';
import { registerChatRoutes } from '../../modules/chat/routes';
import { findUploadsInDesigns } from '../../modules/designs/repository';
import { registerDesignRoutes } from '../../modules/designs/routes';
import { registerHealthRoutes } from '../../modules/health/routes';
import { registerMediaRoutes } from '../../modules/media/routes';
import { registerUploadRoutes } from '../../modules/uploads/routes';
import type { Area } from '../area';

export const coreArea: Area = {
  registerRoutes(app, dependencies) {
    registerHealthRoutes(app, dependencies);
    registerAuthRoutes(app, dependencies);
    registerAccountRoutes(app, dependencies);
    registerDesignRoutes(app, dependencies);
    registerUploadRoutes(app, dependencies);
    registerBackgroundRemovalRoutes(app, dependencies);
    registerMediaRoutes(app, dependencies);
    registerChatRoutes(app, dependencies);
  },
  canReadMedia: canReadAttachment,
  findReferencedUploads: async (database, storagePaths) => [
    ...(await findUploadsInDesigns(database, storagePaths)),
    ...(await findAttachedUploads(database, storagePaths)),
  ],
  onAccountDeletion: deleteChatData,
};
