import { loadConfiguration } from './configuration';
import { migrateDatabase } from './database/migrate';
import { closeDependencies, createDependencies } from './dependencies';
import { startJobRunner } from './jobs/runner';
import { runProgram, waitForShutdownSignal } from './lifecycle';

runProgram(async () => {
  const configuration = loadConfiguration(process.env);
  const dependencies = createDependencies(configuration);
  await migrateDatabase(configuration.database.url, dependencies.logger);
  const runner = startJobRunner(dependencies);

  await waitForShutdownSignal();
  dependencies.logger.info('Draining jobs');
  await runner.stop();
  await closeDependencies(dependencies);
});
