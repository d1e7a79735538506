import { latin1toString } from '@exodus/bytes/single-byte.js';
import { unzlibSync } from 'fflate';

/** Every supported format stores its profile before the pixels. */
const MAX_HEADER_BYTES = 256 * 1024;
const SIGNATURE_OFFSET = 36;
const TAG_TABLE_OFFSET = 128;
const TAG_ENTRY_BYTES = 12;
const PRIMARY_TAGS = ['rXYZ', 'gXYZ', 'bXYZ'];
const XYZ_D50_TO_LINEAR_SRGB = [
  [3.1338561, -1.6168667, -0.4906146],
  [-0.9787684, 1.9161415, 0.033454],
  [0.0719453, -0.2289914, 1.4052427],
];
/** sRGB profiles from different vendors differ by less than this. */
const IDENTITY_TOLERANCE = 0.005;

/** Returns bytes that start with the ICC profile of a PNG, JPEG or WebP file. */
function findProfile(file: Uint8Array): Uint8Array | null {
  const header = latin1toString(file.subarray(0, MAX_HEADER_BYTES));
  if (!header.startsWith('\x89PNG')) {
    const offset = header.search(/RGB XYZ [^]{12}acsp/);
    return offset < 0 ? null : file.subarray(header.indexOf('acsp', offset) - SIGNATURE_OFFSET);
  }
  const view = new DataView(file.buffer, file.byteOffset, file.byteLength);
  for (let offset = 8; offset + 8 <= header.length; offset += view.getUint32(offset) + 12) {
    if (header.startsWith('iCCP', offset + 4)) {
      // The chunk holds a name, its terminator, a compression method and the compressed profile.
      const start = header.indexOf('\0', offset + 8) + 2;
      return unzlibSync(file.subarray(start, offset + 8 + view.getUint32(offset)));
    }
  }
  return null;
}

/** Returns the XYZ coordinates of red, green and blue; fewer if the profile has no matrix. */
function readPrimaries(profile: Uint8Array): number[][] {
  const view = new DataView(profile.buffer, profile.byteOffset, profile.byteLength);
  const tagOffsets = new Map(
    Array.from({ length: view.getUint16(TAG_TABLE_OFFSET + 2) }, (_, index) => {
      const offset = TAG_TABLE_OFFSET + 4 + index * TAG_ENTRY_BYTES;
      return [latin1toString(profile.subarray(offset, offset + 4)), view.getUint32(offset + 4)];
    }),
  );
  return PRIMARY_TAGS.flatMap(tag => tagOffsets.get(tag) ?? []).map(tagOffset =>
    [8, 12, 16].map(offset => view.getInt32(tagOffset + offset) / 0x10000),
  );
}

function findPrimaries(file: Uint8Array): number[][] {
  try {
    const profile = findProfile(file);
    return profile ? readPrimaries(profile) : [];
  } catch {
    // Decoders ignore a malformed profile.
    return [];
  }
}

/** Returns the rows of the matrix from the file's linear RGB to linear sRGB; null for sRGB. */
export function readSrgbConversion(file: Uint8Array): number[][] | null {
  const primaries = findPrimaries(file);
  const rows = XYZ_D50_TO_LINEAR_SRGB.map(weights =>
    primaries.map(primary => primary.reduce((sum, value, axis) => sum + value * weights[axis]!, 0)),
  );
  const isIdentity = rows.every((row, rowIndex) =>
    row.every((value, index) => Math.abs(value - Number(index === rowIndex)) < IDENTITY_TOLERANCE),
  );
  return primaries.length < PRIMARY_TAGS.length || isIdentity ? null : rows;
}
