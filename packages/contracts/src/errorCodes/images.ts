/** The HTTP status of each image conversion and background removal error code. */
export const imageErrorStatuses = {} as const;
