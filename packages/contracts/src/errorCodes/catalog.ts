/** The HTTP status of each catalog error code. */
export const catalogErrorStatuses = {} as const;
