import { createApp } from './app';
import { loadConfiguration } from './configuration';
import { migrateDatabase } from './database/migrate';
import { closeDependencies, createDependencies } from './dependencies';
import { runProgram, waitForShutdownSignal } from './lifecycle';

runProgram(async () => {
  const configuration = loadConfiguration(process.env);
  const dependencies = createDependencies(configuration);
  await migrateDatabase(configuration.database.url, dependencies.logger);
  const app = await createApp(dependencies);
  await app.listen({ host: configuration.host, port: configuration.port });

  await waitForShutdownSignal();
  dependencies.logger.info('Draining requests');
  await app.close();
  await closeDependencies(dependencies);
});
