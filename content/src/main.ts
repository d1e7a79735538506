import { runProgram } from '@surimono/server/lifecycle';
import { createCatalogService } from '@surimono/server/modules/catalog/service';
import { openStores } from '@surimono/server/stores';
import { createProgressPrinter } from './progressPrinter';
import { seedCatalog } from './seed';

runProgram(async () => {
  const stores = await openStores(process.env);
  const catalog = createCatalogService(stores);
  await seedCatalog({ catalog, scope: 'full', reportProgress: createProgressPrinter() });
  await stores.database.destroy();
  console.log('The starter catalogue is seeded. New templates appear as the worker renders them.');
});
