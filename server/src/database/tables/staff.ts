import type { ProductionFile, ProductionSet } from '@surimono/contracts/staff/production';
import type { Generated, JSONColumnType } from 'kysely';

export interface StaffTables {
  productionSets: {
    orderId: string;
    status: Generated<ProductionSet['status']>;
    files: JSONColumnType<ProductionFile[], string | undefined>;
    /** When its job was last queued or started. */
    attemptedAt: Generated<Date>;
  };
}
