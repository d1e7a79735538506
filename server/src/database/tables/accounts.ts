import type { Language } from '@surimono/contracts/fields';
import type { Role } from '@surimono/contracts/users';
import type { ColumnType, Generated } from 'kysely';

export type CodePurpose = 'verification' | 'passwordReset';

export interface AccountTables {
  users: {
    id: Generated<string>;
    authSubject: string;
    email: string;
    displayName: string;
    role: Generated<Role>;
    language: Generated<Language>;
    emailVerified: Generated<boolean>;
    passwordHash: string | null;
    createdAt: Generated<Date>;
  };
  socialIdentities: { provider: string; subject: string; userId: string };
  sessions: { tokenHash: string; userId: string; expiresAt: Date };
  emailCodes: {
    userId: string;
    purpose: CodePurpose;
    /** Null until the mail job has generated the code. */
    codeHash: string | null;
    expiresAt: Date;
  };
  attemptCounters: { keyHash: string; attemptCount: number; expiresAt: Date };
  idempotencyKeys: {
    userId: string;
    scope: string;
    key: string;
    fingerprint: string;
    result: ColumnType<unknown, string, never>;
    expiresAt: Generated<Date>;
  };
}
