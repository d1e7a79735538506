import type { AccountTables } from './accounts';
import type { CatalogTables } from './catalog';
import type { ChatTables } from './chat';
import type { CommerceTables } from './commerce';
import type { DesignTables } from './designs';
import type { StaffTables } from './staff';
import type { WorkerTables } from './workers';

export interface Tables
  extends
    AccountTables,
    CatalogTables,
    ChatTables,
    CommerceTables,
    DesignTables,
    StaffTables,
    WorkerTables {}
