/** The HTTP status of each image conversion and background removal error code. */
export const imageErrorStatuses = {
  pdf_password_protected: 422,
  pdf_fonts_not_embedded: 422,
  pdf_page_blank: 422,
  /** Converting the file exceeded the server's time limit. */
  file_too_complex: 422,
  background_removal_timeout: 504,
} as const;
