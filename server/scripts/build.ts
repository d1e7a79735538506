import { buildServer } from './buildServer';

const inputPaths = await buildServer('dist');
console.log(`Built server/dist from ${inputPaths.length} modules`);
