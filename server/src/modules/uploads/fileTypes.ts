/** Patterns over a file's first bytes, read as Latin-1. */
const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF.{4}WEBP/s,
};

const HEADER_BYTE_LENGTH = 32;

export type FileType = keyof typeof SIGNATURES;

export const FILE_TYPES = Object.keys(SIGNATURES) as FileType[];

/** Recognizes a file by its content, so that no other format ever reaches a decoder. */
export function detectFileType(bytes: Uint8Array): FileType | undefined {
  const header = Buffer.from(bytes.subarray(0, HEADER_BYTE_LENGTH)).toString('latin1');
  return FILE_TYPES.find(fileType => SIGNATURES[fileType].test(header));
}
