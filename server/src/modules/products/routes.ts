import { productListSchema } from '@surimono/contracts/products';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { CATALOG_READ_CONFIG } from '../catalog/responseCache';
import { listProducts } from './repository';

export function registerProductRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/products',
    { config: CATALOG_READ_CONFIG, schema: { response: { 200: productListSchema } } },
    () => listProducts(database),
  );
}
