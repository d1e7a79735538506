export interface WorkerTables {
  /** `poolId` is the `locked_by` of the jobs that the worker is running. */
  workerLeases: { poolId: string; expiresAt: Date };
}
