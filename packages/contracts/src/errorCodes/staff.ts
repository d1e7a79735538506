/** The HTTP status of each staff error code. */
export const staffErrorStatuses = {
  /** The catalog already has a file with this content. */
  asset_duplicate: 409,
  /** `details` is an `UnencodableAddresses`. */
  characters_not_encodable: 422,
  csv_column_duplicate: 422,
  csv_column_missing: 422,
  csv_encoding_mismatch: 422,
  /** `details.lineNumber` is where parsing stopped. */
  csv_malformed: 422,
  csv_too_many_rows: 413,
  production_files_pending: 409,
  svg_invalid: 422,
  svg_too_large: 413,
  /** `message` ends with the name of the feature, after a colon. */
  svg_unsupported_feature: 422,
  /** The product has an active variant of this size and color. */
  variant_exists: 409,
} as const;
