import { createOidcVerifier, type IdentityVerifier } from './adapters/identityVerifier';
import { createSmtpMailer, type Mailer } from './adapters/mailer';
import { createOnnxSegmenter, type Segmenter } from './adapters/segmenter';
import { createStorage } from './adapters/storage';
import { AREAS } from './areas';
import type { Area } from './areas/area';
import { type CommerceAdapters, createCommerceAdapters } from './areas/commerce/adapters';
import type { Configuration } from './configuration';
import { createDatabase } from './database/connection';
import { createLogger, type Logger } from './logger';
import type { Stores } from './stores';
import { createProcessPool, type ProcessPool } from './processPool/createProcessPool';
import type * as imageTasks from './tasks/imageTasks';

const IMAGE_QUEUE_LENGTH = 24;

export interface Dependencies extends Stores, CommerceAdapters {
  configuration: Configuration;
  logger: Logger;
  mailer: Mailer;
  identityVerifier: IdentityVerifier;
  imagePool: ProcessPool<typeof imageTasks>;
  segmenter: Segmenter;
  areas: readonly Area[];
}

/** Builds the production adapters. Connections and child processes are opened on first use. */
export function createDependencies(
  configuration: Configuration,
  logger = createLogger(configuration.logLevel),
): Dependencies {
  return {
    configuration,
    logger,
    database: createDatabase(
      { ...configuration.database, queryTimeoutMs: configuration.queryTimeoutMs },
      logger,
    ),
    storage: createStorage(configuration.storage),
    mailer: createSmtpMailer(configuration.mail, logger),
    identityVerifier: createOidcVerifier(configuration.identityProviders),
    imagePool: createProcessPool('imageTasks', {
      processCount: configuration.imageProcessCount,
      maxQueueLength: IMAGE_QUEUE_LENGTH,
    }),
    segmenter: createOnnxSegmenter(configuration.segmentation),
    areas: AREAS,
    ...createCommerceAdapters(configuration),
  };
}

export async function closeDependencies({
  database,
  imagePool,
  segmenter,
}: Dependencies): Promise<void> {
  await Promise.all([database.destroy(), imagePool.close(), segmenter.close()]);
}
