import { emailSchema } from '@surimono/contracts/auth';
import { displayNameSchema } from '@surimono/contracts/users';
import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { ConfigurationError } from '../environment';
import { runProgram } from '../lifecycle';
import { selectUser, updateUser } from '../modules/account/repository';
import { createVerifiedUser } from '../modules/account/service';
import { openStores } from '../stores';

const USAGE = 'Usage: npm run staff:create -- --email <address> [--name <display name>]';
const PASSWORD_BYTE_LENGTH = 15;

const argumentsSchema = z.object({ email: emailSchema, name: displayNameSchema.default('Staff') });

function parseArguments() {
  try {
    const options = { email: { type: 'string' }, name: { type: 'string' } } as const;
    return argumentsSchema.parse(parseArgs({ options }).values);
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new ConfigurationError(`${problem}\n${USAGE}`);
  }
}

/** Returns the message for the operator. */
async function createStaff(database: Database, email: string, displayName: string) {
  const password = randomBytes(PASSWORD_BYTE_LENGTH).toString('base64url');
  if (await createVerifiedUser(database, { email, displayName, password, role: 'staff' })) {
    return `Created the staff account ${email} with the password ${password}`;
  }
  const user = await selectUser(database, { email }).executeTakeFirstOrThrow();
  if (!user.emailVerified) {
    throw new ConfigurationError(
      `${email} is registered but unverified, so it may be someone else's account. ` +
        'Reset its password in the app, then run this command again.',
    );
  }
  await updateUser(database, user.id, { role: 'staff' });
  return `Gave the staff role to the existing account ${email}; its password is unchanged`;
}

runProgram(async () => {
  const { email, name } = parseArguments();
  const { database } = await openStores(process.env);
  console.log(await createStaff(database, email, name));
  await database.destroy();
});
