import heicDecoder from 'heic-decode';
import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { limitLongEdge } from '../media/renditions';

/** The length of a PNG's signature and IHDR chunk. */
const PNG_HEADER_BYTE_LENGTH = 33;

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
  if (!icc) {
    return image;
  }
  const png = await limitLongEdge(image, maxEdgePx).png({ compressionLevel: 0 }).toBuffer();
  return sharp(attachProfile(png, icc));
}
