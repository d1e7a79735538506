/** The HTTP status of each catalog error code. */
export const catalogErrorStatuses = {
  /** The license forbids commercial use or derivative works. */
  license_not_allowed: 422,
  /** The creator, license or provider that the credit line needs is missing. */
  attribution_incomplete: 422,
} as const;
