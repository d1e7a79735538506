/** The HTTP status of each commerce error code. */
export const commerceErrorStatuses = {} as const;
