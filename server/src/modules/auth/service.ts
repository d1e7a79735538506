import type {
  ChangePasswordRequest,
  LoginRequest,
  RegisterRequest,
  ResetPasswordRequest,
  Session,
} from '@surimono/contracts/auth';
import type { Database, Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { insertUser, selectUser, toUser, updateUser, type UserRow } from '../account/repository';
import { countAttempt, resetAttempts } from './attemptLimits';
import {
  countCodeRequest,
  findUnexpiredCode,
  redeemCode,
  requestCode,
  scheduleCode,
} from './codes';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, revokeUserSessions } from './sessions';

const UNIQUE_VIOLATION_CODE = '23505';

export async function registerUser(
  database: Database,
  { password, ...profile }: RegisterRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return database.transaction().execute(async transaction => {
    const user = await insertUser(transaction, { ...profile, passwordHash });
    if (!user) {
      throw new ApiError('email_taken', 'email is already registered');
    }
    await scheduleCode(transaction, { userId: user.id, purpose: 'verification' });
    return createSession(transaction, user);
  });
}

export async function verifyEmail(database: Database, email: string, code: string): Promise<void> {
  await redeemCode(database, { email, code, purpose: 'verification' }, (transaction, userId) =>
    updateUser(transaction, userId, { emailVerified: true }),
  );
}

/** Mails a verification code, unless the last one is still valid. */
export async function ensureVerificationCode(database: Database, email: string): Promise<void> {
  if (!(await findUnexpiredCode(database, email, 'verification'))) {
    await requestCode(database, email, 'verification');
  }
}

/** Replaces an unverified address, revokes the codes sent to it and mails one to `email`. */
export async function correctEmail(database: Database, userId: string, email: string) {
  for (const subject of [`emailCorrection:${userId}`, `verification:${email}`]) {
    await countCodeRequest(database, subject);
  }
  return database.transaction().execute(async transaction => {
    const user = await updateUser(transaction, userId, { email }).catch(error => {
      throw error.code === UNIQUE_VIOLATION_CODE
        ? new ApiError('email_taken', 'email is already registered')
        : error;
    });
    // Checked under the row lock that the update took; the error rolls the update back.
    if (user.emailVerified) {
      throw new ApiError('invalid_request', 'Only an unverified email can be corrected');
    }
    await transaction.deleteFrom('emailCodes').where('userId', '=', userId).execute();
    await resetAttempts(transaction, 'code', `verification:${email}`);
    await scheduleCode(transaction, { userId, purpose: 'verification' });
    return toUser(user);
  });
}

async function findUserByPassword(database: Database, email: string, password: string) {
  await countAttempt(database, 'password', email);
  const user = await selectUser(database, { email }).executeTakeFirst();
  if (!(await verifyPassword(user?.passwordHash, password))) {
    return undefined;
  }
  await resetAttempts(database, 'password', email);
  return user;
}

/** Locks the user, unless the password that was just checked has been replaced in the meantime. */
function lockIfPasswordUnchanged(transaction: Transaction, { id, passwordHash }: UserRow) {
  return selectUser(transaction, { id })
    .where('passwordHash', '=', passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('invalid_credentials', 'password has changed'));
}

export async function logIn(
  database: Database,
  { email, password, code }: LoginRequest,
): Promise<Session> {
  const user = await findUserByPassword(database, email, password);
  if (!user) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  if (!user.emailVerified) {
    if (code === undefined) {
      await ensureVerificationCode(database, email);
      throw new ApiError('email_unverified', 'Repeat the request with the code sent to email');
    }
    await verifyEmail(database, email, code);
  }
  return database
    .transaction()
    .execute(async transaction =>
      createSession(transaction, await lockIfPasswordUnchanged(transaction, user)),
    );
}

/** Gives the account to the proven owner of its address, revoking its password and sessions. */
export async function claimAccount(
  transaction: Transaction,
  userId: string,
  passwordHash: string | null,
): Promise<UserRow> {
  const user = await updateUser(transaction, userId, { passwordHash, emailVerified: true });
  await revokeUserSessions(transaction, userId);
  await resetAttempts(transaction, 'password', user.email);
  await transaction.deleteFrom('emailCodes').where('userId', '=', userId).execute();
  return user;
}

export function resetPassword(
  database: Database,
  { email, code, newPassword }: ResetPasswordRequest,
): Promise<Session> {
  return redeemCode(
    database,
    { email, code, purpose: 'passwordReset' },
    async (transaction, userId) => {
      const user = await claimAccount(transaction, userId, await hashPassword(newPassword));
      return createSession(transaction, user);
    },
  );
}

export async function changePassword(
  database: Database,
  caller: Session,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const user = await findUserByPassword(database, caller.user.email, currentPassword);
  if (!user) {
    throw new ApiError('incorrect_password', 'currentPassword is incorrect');
  }
  const passwordHash = await hashPassword(newPassword);
  await database.transaction().execute(async transaction => {
    await lockIfPasswordUnchanged(transaction, user);
    await updateUser(transaction, user.id, { passwordHash });
    await revokeUserSessions(transaction, user.id, caller.token);
  });
}
