import { formatListSchema } from '@surimono/contracts/formats';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { listFormats } from './repository';

export function registerFormatRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/formats',
    { config: { access: 'member' }, schema: { response: { 200: formatListSchema } } },
    () => listFormats(database),
  );
}
