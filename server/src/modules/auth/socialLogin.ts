import type { Session, SocialLoginRequest } from '@surimono/contracts/auth';
import { truncateText } from '@surimono/contracts/fields';
import { MAX_DISPLAY_NAME_LENGTH } from '@surimono/contracts/users';
import { acquireAdvisoryLock } from '../../database/locks';
import type { Dependencies } from '../../dependencies';
import { insertUser, selectUser } from '../account/repository';
import { claimAccount } from './service';
import { createSession } from './sessions';

/** Signs in the linked account. A new identity is linked by its verified address, or registered. */
export async function logInWithProvider(
  { database, identityVerifier }: Dependencies,
  { provider, idToken, language }: SocialLoginRequest,
): Promise<Session> {
  const { subject, email, name } = await identityVerifier.verifyIdToken(provider, idToken);
  const authSubject = `${provider}:${subject}`;

  return database.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, `identity:${authSubject}`);
    const linkedUser = await transaction
      .selectFrom('socialIdentities')
      .innerJoin('users', 'users.id', 'socialIdentities.userId')
      .selectAll('users')
      .where(expression => expression.and({ provider, subject }))
      .executeTakeFirst();
    if (linkedUser) {
      return createSession(transaction, linkedUser);
    }

    const displayName = truncateText(
      name?.trim() || email.replace(/@.*/, ''),
      MAX_DISPLAY_NAME_LENGTH,
    );
    await insertUser(transaction, {
      authSubject,
      email,
      displayName,
      language,
      emailVerified: true,
    });
    const account = await selectUser(transaction, { email })
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const user = account.emailVerified
      ? account
      : await claimAccount(transaction, account.id, null);
    await transaction
      .insertInto('socialIdentities')
      .values({ provider, subject, userId: user.id })
      .execute();
    return createSession(transaction, user);
  });
}
