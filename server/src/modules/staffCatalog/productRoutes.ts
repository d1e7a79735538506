import { idParamsSchema } from '@surimono/contracts/fields';
import { productChangesSchema, variantFieldsSchema } from '@surimono/contracts/staff/products';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { editVariant, saveVariant } from './variants';

export function registerStaffProductRoutes(app: App, { database }: Dependencies): void {
  const config = { access: 'staff' } as const;
  const commonSchema = { params: idParamsSchema, response: NO_CONTENT_RESPONSE };
  const variantOptions = { config, schema: { ...commonSchema, body: variantFieldsSchema } };

  app.put(
    '/staff/products/:id',
    { config, schema: { ...commonSchema, body: productChangesSchema } },
    async ({ params: { id }, body }, reply) => {
      await database
        .updateTable('products')
        .set(body)
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `No product has id ${id}`));
      return reply.status(204).send();
    },
  );

  app.post('/staff/products/:id/variants', variantOptions, async ({ params, body }, reply) => {
    await saveVariant(database, params.id, body);
    return reply.status(204).send();
  });

  app.put('/staff/variants/:id', variantOptions, async ({ params, body }, reply) => {
    await editVariant(database, params.id, body);
    return reply.status(204).send();
  });
}
