export const errors = {
  asset_duplicate: 'This file is already in the catalogue.',
  attribution_incomplete:
    'A provider photo needs a provider and a licence, and an attribution licence needs a creator.',
  csv_column_duplicate: 'Two columns are headed “{{column}}”. Remove one of them.',
  csv_column_missing:
    'No header row has both “Order number” and “Tracking number”. Check the headings and the encoding.',
  csv_encoding_mismatch:
    "This isn't text in the chosen encoding. Choose another one, or save the sheet as “CSV UTF-8”.",
  csv_malformed: 'A quotation mark is still open at line {{lineNumber}}. Close it and try again.',
  csv_too_many_rows: 'A file can have up to {{maximum, number}} rows. Split it and try again.',
  file_corrupt: 'This file is damaged or incomplete.',
  file_empty: 'This file is empty.',
  file_too_large: 'A file can be up to 20 MB.',
  forbidden: "This account isn't a staff account.",
  email_unverified: 'Verify this e-mail address in the app first.',
  internal_error: 'Something went wrong. Try again.',
  invalid_credentials: 'The e-mail or password is wrong.',
  invalid_request: "Something entered isn't valid. Check it and try again.",
  invalid_transition: "Someone else has just changed this order, so your change wasn't made.",
  license_not_allowed:
    "This licence forbids commercial use or editing, so the work can't be offered.",
  network_error: "Can't reach the server. Check your connection.",
  no_production_files: 'Unpaid and cancelled orders have no print files.',
  not_found: 'This no longer exists.',
  production_files_pending:
    "The print files of {{orderNumber}} aren't ready. Leave it out, or try again later.",
  server_busy: 'The server is busy. Try again in a moment.',
  service_unavailable: 'The server is unavailable. Try again in a moment.',
  svg_invalid: "This isn't a usable SVG file: {{cause}}",
  svg_too_large: 'Simplify this artwork. {{cause}}.',
  svg_unsupported_feature: "The app can't draw this SVG feature: {{cause}}",
  too_many_attempts: 'Too many attempts. Try again in a few minutes.',
  too_many_pixels: 'An image can have up to 110 megapixels.',
  unsupported_file_type: 'Use a JPG, PNG, WebP or HEIC image.',
  upload_not_found: 'An image is no longer on the server. Add it again.',
  uploads_failed: "{{failedCount}} of the files couldn't be added. Each one shows why.",
};
