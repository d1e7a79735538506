/** The HTTP status of each staff error code. */
export const staffErrorStatuses = {} as const;
