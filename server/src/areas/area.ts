import type { User } from '@surimono/contracts/users';
import type { Database, Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';
import type { App } from '../http/types';

/** A group of modules: its routes, and its part in operations that span the whole server. */
export interface Area {
  registerRoutes(app: App, dependencies: Dependencies): void | Promise<void>;
  /** Grants access to a private file beyond the user's own uploads. */
  canReadMedia?(database: Database, user: User, storagePath: string): Promise<boolean>;
  /** Returns those of `storagePaths` that the area refers to; the others may be deleted. */
  findReferencedUploads?(database: Database, storagePaths: string[]): Promise<string[]>;
  /** Runs before the design's row is deleted, for what a cascading foreign key cannot do. */
  onDesignDeletion?(
    transaction: Transaction,
    design: { id: string; ownerId: string },
  ): Promise<void>;
  /** Runs before the user's row is deleted, for what a cascading foreign key cannot do. */
  onAccountDeletion?(transaction: Transaction, userId: string): Promise<void>;
}

export type EmptyPayload = Record<string, never>;

/** Separate from `Area`, so that API processes do not load the handlers' libraries. */
export interface AreaJobs<Payloads> {
  /** A handler that throws is retried with exponential backoff, so it must be safe to run twice. */
  handlers: {
    [Name in keyof Payloads]: (
      dependencies: Dependencies,
      payload: Payloads[Name],
    ) => Promise<void>;
  };
  /** Cron patterns in UTC, for jobs with an `EmptyPayload`. */
  schedules?: { [Name in keyof Payloads]?: string };
}
