import type { Stores } from '@surimono/server/stores';

export interface DevSeedOptions {
  scope: 'small' | 'full';
  /** Throws once the stack is stopping, which ends the seed. */
  reportProgress(progress: { stage: string; completedCount: number; totalCount: number }): void;
}

/** Seeds what the app cannot start without. */
export async function seedDevEssentials(_stores: Stores): Promise<void> {}

/** Seeds the rest of the starter catalog and the sample photos. */
export async function seedDevContent(_stores: Stores, _options: DevSeedOptions): Promise<void> {}
