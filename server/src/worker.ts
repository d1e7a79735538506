import { loadConfiguration } from './configuration';
import { migrateDatabase } from './database/migrate';
import { closeDependencies, createDependencies } from './dependencies';
import { startJobRunner } from './jobs/runner';
import { runProgram, waitForShutdownSignal } from './lifecycle';

runProgram(async () => {
  const configuration = loadConfiguration(process.env);
  const dependencies = createDependencies(configuration);
  await migrateDatabase(configuration.database.url, dependencies.logger);
  const runner = await startJobRunner(dependencies);

  await Promise.race([waitForShutdownSignal(), runner.promise]);
  dependencies.logger.info('Draining jobs');
  await runner.stop();
  await closeDependencies(dependencies);
});
