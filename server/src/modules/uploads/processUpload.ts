import {
  MAX_IMAGE_EDGE_PX,
  RENDITION_EDGE_PX,
  type UploadPurpose,
} from '@surimono/contracts/uploads';
import sharp, { type Sharp } from 'sharp';
import { createThreadError } from '../../http/apiError';
import { encodeRenditions, type Renditions } from '../media/renditions';
import { type DecodedImage, decodeImage } from './decodeImage';
import { detectFileType, FILE_TYPES, type FileType } from './fileTypes';

interface EncodedImage {
  bytes: Uint8Array;
  extension: string;
}

export interface ProcessedUpload extends EncodedImage {
  widthPx: number;
  heightPx: number;
  isBlank: boolean;
  renditions: Renditions;
}

const PRINT_RENDER_FILE_TYPES: FileType[] = ['png', 'webp'];

const DECODED_EDGE_PX: Record<UploadPurpose, number> = {
  image: MAX_IMAGE_EDGE_PX,
  chatAttachment: MAX_IMAGE_EDGE_PX,
  thumbnail: RENDITION_EDGE_PX.proxy,
  printRender: MAX_IMAGE_EDGE_PX,
};

function isFullyTransparent({ pixels, channels }: DecodedImage): boolean {
  if (channels !== 4) {
    return false;
  }
  for (let offset = 3; offset < pixels.length; offset += 4) {
    if (pixels[offset] !== 0) {
      return false;
    }
  }
  return true;
}

/** Photographs stay lossy, and everything else lossless. Raw pixels carry no metadata. */
async function encodeOriginal(image: Sharp, fileType: FileType): Promise<EncodedImage> {
  switch (fileType) {
    case 'jpeg':
      return {
        extension: 'jpg',
        bytes: await image.jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer(),
      };
    case 'webp':
      return { extension: 'webp', bytes: await image.webp({ quality: 95, effort: 2 }).toBuffer() };
    default:
      return {
        extension: 'png',
        bytes: await image.png({ compressionLevel: 3, adaptiveFiltering: true }).toBuffer(),
      };
  }
}

/** Validates a file and produces what is stored for it. A print render keeps its bytes. */
export async function processUpload(input: {
  bytes: Uint8Array;
  purpose: UploadPurpose;
}): Promise<ProcessedUpload> {
  const { bytes, purpose } = input;
  const acceptedTypes = purpose === 'printRender' ? PRINT_RENDER_FILE_TYPES : FILE_TYPES;
  const fileType = detectFileType(bytes);
  if (!fileType || !acceptedTypes.includes(fileType)) {
    throw createThreadError(
      'unsupported_file_type',
      `The content of file is not one of: ${acceptedTypes.join(', ')}`,
    );
  }

  const decoded = await decodeImage(bytes, fileType, DECODED_EDGE_PX[purpose]);
  const { pixels, ...raw } = decoded;
  const derived = {
    isBlank: isFullyTransparent(decoded),
    renditions: await encodeRenditions(sharp(pixels, { raw })),
  };
  if (purpose === 'printRender') {
    const { width, height } = await sharp(bytes).metadata();
    return { ...derived, bytes, extension: fileType, widthPx: width, heightPx: height };
  }
  const original = await encodeOriginal(sharp(pixels, { raw }), fileType);
  return { ...derived, ...original, widthPx: raw.width, heightPx: raw.height };
}
