import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { deleteExhaustedJobs } from '../../jobs/queue';
import { selectUser } from '../account/repository';
import { composeCodeMail } from './codeMail';
import { type CodeOwner, generateCode } from './codes';

const EXPIRING_TABLES = [
  'sessions',
  'emailCodes',
  'attemptCounters',
  'idempotencyKeys',
  'workerLeases',
] as const;

export async function sendCodeMail({ database, mailer }: Dependencies, owner: CodeOwner) {
  const code = await generateCode(database, owner);
  const user = await selectUser(database, { id: owner.userId }).executeTakeFirst();
  if (code && user) {
    await mailer.sendMail({
      to: user.email,
      ...composeCodeMail(user.language, owner.purpose, code),
    });
  }
}

export async function deleteExpiredRows({ database }: Dependencies): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database
      .deleteFrom(table)
      .where('expiresAt', '<', sql<Date>`now()`)
      .execute();
  }
  await deleteExhaustedJobs(database);
}
