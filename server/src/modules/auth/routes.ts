import {
  changePasswordRequestSchema,
  codeRequestSchema,
  identityProviderSchema,
  loginRequestSchema,
  registerRequestSchema,
  resetPasswordRequestSchema,
  sessionSchema,
  socialLoginRequestSchema,
  verifyEmailRequestSchema,
} from '@surimono/contracts/auth';
import { userSchema } from '@surimono/contracts/users';
import type { Dependencies } from '../../dependencies';
import { getBearerToken } from '../../http/accessControl';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { requestCode } from './codes';
import {
  changePassword,
  correctEmail,
  ensureVerificationCode,
  logIn,
  registerUser,
  resetPassword,
  verifyEmail,
} from './service';
import { revokeSession } from './sessions';
import { logInWithProvider } from './socialLogin';

const SESSION_RESPONSE = { 200: sessionSchema };
const CODE_ROUTES = [
  { url: '/auth/verification-code', purpose: 'verification' },
  { url: '/auth/password-reset-code', purpose: 'passwordReset' },
] as const;

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  const { database, configuration } = dependencies;

  app.post(
    '/auth/register',
    {
      config: { access: 'public' },
      schema: { body: registerRequestSchema, response: SESSION_RESPONSE },
    },
    request => registerUser(database, request.body),
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { body: loginRequestSchema, response: SESSION_RESPONSE },
    },
    request => logIn(database, request.body),
  );

  app.get(
    '/auth/providers',
    { config: { access: 'public' }, schema: { response: { 200: identityProviderSchema.array() } } },
    () => configuration.identityProviders,
  );

  app.post(
    '/auth/social',
    {
      config: { access: 'public' },
      schema: { body: socialLoginRequestSchema, response: SESSION_RESPONSE },
    },
    request => logInWithProvider(dependencies, request.body),
  );

  app.post(
    '/auth/logout',
    { config: { access: 'member' }, schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await revokeSession(database, getBearerToken(request));
      return reply.status(204).send();
    },
  );

  for (const { url, purpose } of CODE_ROUTES) {
    app.post(
      url,
      {
        config: { access: 'public' },
        schema: { body: codeRequestSchema, response: NO_CONTENT_RESPONSE },
      },
      async (request, reply) => {
        await requestCode(database, request.body.email, purpose);
        return reply.status(204).send();
      },
    );
  }

  app.post(
    '/auth/ensure-verification-code',
    { config: { access: 'member' }, schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await ensureVerificationCode(database, request.user.email);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/correct-email',
    {
      config: { access: 'member' },
      schema: { body: codeRequestSchema, response: { 200: userSchema } },
    },
    ({ user, body }) => correctEmail(database, user.id, body.email),
  );

  app.post(
    '/auth/verify-email',
    {
      config: { access: 'member' },
      schema: { body: verifyEmailRequestSchema, response: { 200: userSchema } },
    },
    async ({ user, body }) => {
      if (!user.emailVerified) {
        await verifyEmail(database, user.email, body.code);
      }
      return { ...user, emailVerified: true };
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config: { access: 'public' },
      schema: { body: resetPasswordRequestSchema, response: SESSION_RESPONSE },
    },
    request => resetPassword(database, request.body),
  );

  app.post(
    '/auth/change-password',
    {
      config: { access: 'member' },
      schema: { body: changePasswordRequestSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      const session = { user: request.user, token: getBearerToken(request) };
      await changePassword(database, session, request.body);
      return reply.status(204).send();
    },
  );
}
