import { productListSchema } from '@surimono/contracts/products';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { listProducts } from './repository';

export function registerProductRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/products',
    { config: { access: 'member' }, schema: { response: { 200: productListSchema } } },
    () => listProducts(database),
  );
}
