import heicDecoder from 'heic-decode';
import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { limitLongEdge } from '../media/renditions';

/** The length of a PNG's signature and IHDR chunk. */
const PNG_HEADER_BYTE_LENGTH = 33;
/** A color box that names the Display P3 primaries (code point 12) instead of holding a profile. */
const DISPLAY_P3_BOX = 'colrnclx\x00\x0c';

/** Labels the pixels of `png` with `profile`. sharp's `withIccProfile` would convert them instead. */
function attachProfile(png: Buffer, profile: Buffer): Buffer {
  const typeAndData = Buffer.concat([Buffer.from('iCCPprofile\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(typeAndData.length + 8);
  chunk.writeUInt32BE(typeAndData.length - 4);
  typeAndData.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(typeAndData), chunk.length - 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTE_LENGTH),
    chunk,
    png.subarray(PNG_HEADER_BYTE_LENGTH),
  ]);
}

async function findNamedProfile(bytes: Uint8Array): Promise<Buffer | undefined> {
  if (!Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).includes(DISPLAY_P3_BOX)) {
    return undefined;
  }
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await pixel.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/**
 * Returns the primary image, upright and with its color profile. sharp reads a HEIC file's
 * `metadata` but has no HEVC decoder, and heic-decode returns pixels without their profile.
 */
export async function decodeHeic(
  bytes: Uint8Array,
  { icc, hasAlpha, pagePrimary = 0 }: Metadata,
  maxEdgePx: number,
): Promise<Sharp> {
  const images = await heicDecoder.all({ buffer: bytes });
  const { data, width, height } = await images[pagePrimary]!.decode().finally(images.dispose);
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  if (!hasAlpha) {
    image.removeAlpha();
  }
  const profile = icc ?? (await findNamedProfile(bytes));
  if (!profile) {
    return image;
  }
  const png = await limitLongEdge(image, maxEdgePx).png({ compressionLevel: 0 }).toBuffer();
  return sharp(attachProfile(png, profile));
}
