import { formatListSchema } from '@surimono/contracts/formats';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { CATALOG_READ_CONFIG } from '../catalog/responseCache';
import { listFormats } from './repository';

export function registerFormatRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/formats',
    { config: CATALOG_READ_CONFIG, schema: { response: { 200: formatListSchema } } },
    () => listFormats(database),
  );
}
