/** Patterns over a file's first bytes, read as Latin-1. */
const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF.{4}WEBP/s,
  // AVIF shares the generic brands `mif1` and `msf1`, so one of HEVC's has to follow them.
  heic: /^.{4}ftyp(m[is]f1(.{4}){1,8}?)?he[iv][cx]/s,
  // PDF viewers accept a header anywhere in the first kilobyte.
  pdf: /%PDF-\d/,
};

export const HEADER_BYTE_LENGTH = 1024;

export type FileType = keyof typeof SIGNATURES;

export const FILE_TYPES = Object.keys(SIGNATURES) as FileType[];

/** Recognizes a file by its content, so that no other format ever reaches a decoder. */
export function detectFileType(bytes: Uint8Array): FileType | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_LENGTH));
  return FILE_TYPES.find(fileType => SIGNATURES[fileType].test(header));
}
