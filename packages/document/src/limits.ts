export const MAX_LAYER_COUNT = 500;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_DOCUMENT_BYTES = 2 * 1024 * 1024;
export const MAX_DOCUMENT_SIDE_PX = 8000;
export const MAX_QR_URL_LENGTH = 500;
