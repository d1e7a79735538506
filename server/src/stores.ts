import { createStorage, type Storage } from './adapters/storage';
import { databaseEnvironmentSchema, storageEnvironmentSchema } from './configuration';
import { createDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { type Environment, parseEnvironment } from './environment';
import { createLogger } from './logger';

export interface Stores {
  database: Database;
  storage: Storage;
}

/** Opens the migrated database and the storage for an operator command, which needs nothing else. */
export async function openStores(environment: Environment): Promise<Stores> {
  const configuration = parseEnvironment(
    { database: databaseEnvironmentSchema, storage: storageEnvironmentSchema },
    environment,
  );
  const logger = createLogger('warn');
  await migrateDatabase(configuration.database.url, logger);
  return {
    database: createDatabase(configuration.database, logger),
    storage: createStorage(configuration.storage),
  };
}
