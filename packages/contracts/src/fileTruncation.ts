import type { FileType } from './fileTypes';

const JPEG_START_OF_SCAN = 0xda;

function findLastText(bytes: Uint8Array, text: string): number {
  let index = bytes.length;
  while (index > 0) {
    index = bytes.lastIndexOf(text.charCodeAt(0), index - 1);
    if (String.fromCharCode(...bytes.subarray(index, index + text.length)) === text) {
      return index;
    }
  }
  return -1;
}

/** Skips the header segments, whose EXIF thumbnail has markers of its own. */
function findJpegScan(bytes: Uint8Array, view: DataView): number {
  let offset = 2;
  while (offset + 4 <= bytes.length) {
    if (bytes[offset] !== 0xff || bytes[offset + 1] === 0xff) {
      offset += 1;
    } else if (bytes[offset + 1] === JPEG_START_OF_SCAN) {
      return offset;
    } else {
      offset += 2 + view.getUint16(offset + 2);
    }
  }
  return bytes.length;
}

/** Returns the declared end of the media data box. Some cameras append data that is not a box. */
function findMediaDataEnd(bytes: Uint8Array, view: DataView): number {
  let offset = 0;
  while (offset + 16 <= bytes.length) {
    const type = String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
    // A size of 1 refers to a 64-bit size, and a size of 0 extends to the end of the file.
    const size = view.getUint32(offset + (view.getUint32(offset) === 1 ? 12 : 0));
    offset = size === 0 ? bytes.length : offset + size;
    if (type === 'mdat') {
      break;
    }
  }
  return offset;
}

/** Tests whether a file ends early. Most decoders draw the part that is there, without an error. */
export function isFileTruncated(bytes: Uint8Array, fileType: FileType): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  switch (fileType) {
    case 'jpeg':
      return findLastText(bytes, '\xff\xd9') < findJpegScan(bytes, view);
    case 'png':
      return findLastText(bytes, 'IEND\xae\x42\x60\x82') < 0;
    case 'webp':
      return view.getUint32(4, true) + 8 > bytes.length;
    case 'heic':
      return findMediaDataEnd(bytes, view) > bytes.length;
    case 'pdf':
      return findLastText(bytes, '%%EOF') <= findLastText(bytes, ' obj');
  }
}
