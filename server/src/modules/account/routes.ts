import { updateAccountRequestSchema, userSchema } from '@surimono/contracts/users';
import type { Dependencies } from '../../dependencies';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { toUser, updateUser } from './repository';
import { deleteAccount } from './service';

export function registerAccountRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/account',
    { config: { access: 'member' }, schema: { response: { 200: userSchema } } },
    request => request.user,
  );

  app.patch(
    '/account',
    {
      config: { access: 'member' },
      schema: { body: updateAccountRequestSchema, response: { 200: userSchema } },
    },
    async ({ user, body }) =>
      Object.keys(body).length === 0
        ? user
        : toUser(await updateUser(dependencies.database, user.id, body)),
  );

  app.delete(
    '/account',
    { config: { access: 'member' }, schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteAccount(dependencies, request.user.id);
      return reply.status(204).send();
    },
  );
}
