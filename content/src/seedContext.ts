import type { CatalogService } from '@surimono/server/modules/catalog/service';

/** `small` has every format and product but only a sample of the rest, for browser tests. */
export type SeedScope = 'small' | 'full';

export interface SeedProgress {
  stage: string;
  completedCount: number;
  totalCount: number;
}

export interface SeedContext {
  catalog: CatalogService;
  scope: SeedScope;
  reportProgress(progress: SeedProgress): void;
}
