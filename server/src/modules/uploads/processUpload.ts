import { isFileTruncated } from '@surimono/contracts/fileTruncation';
import { detectFileType, FILE_TYPES, type FileType } from '@surimono/contracts/fileTypes';
import {
  MAX_IMAGE_EDGE_PX,
  RENDITION_EDGE_PX,
  type UploadPurpose,
} from '@surimono/contracts/uploads';
import sharp from 'sharp';
import { ApiError } from '../../http/apiError';
import type { DecodedImage } from './decodedImage';
import { decodeImage } from './decodeImage';
import {
  createDerivedData,
  encodeUpload,
  isFullyTransparent,
  type ProcessedUpload,
  type StoredExtension,
} from './encodeUpload';

const PRINT_RENDER_FILE_TYPES: FileType[] = ['png', 'webp'];

const DECODED_EDGE_PX: Record<UploadPurpose, number> = {
  image: MAX_IMAGE_EDGE_PX,
  chatAttachment: MAX_IMAGE_EDGE_PX,
  thumbnail: RENDITION_EDGE_PX.proxy,
  printRender: MAX_IMAGE_EDGE_PX,
};

/** Photographs stay lossy, and everything else lossless. */
function selectExtension(fileType: FileType, { channels }: DecodedImage): StoredExtension {
  if (fileType === 'jpeg' || (fileType === 'heic' && channels === 3)) {
    return 'jpg';
  }
  return fileType === 'webp' ? 'webp' : 'png';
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
    throw new ApiError(
      'unsupported_file_type',
      `The content of file is not one of: ${acceptedTypes.join(', ')}`,
    );
  }
  if (isFileTruncated(bytes, fileType)) {
    throw new ApiError('file_corrupt', `The ${fileType} file is truncated`);
  }

  const image = await decodeImage(bytes, fileType, DECODED_EDGE_PX[purpose]);
  if (fileType === 'pdf' && isFullyTransparent(image)) {
    throw new ApiError('pdf_page_blank', 'Page 1 of the PDF is blank');
  }
  if (purpose === 'printRender') {
    const { width, height } = await sharp(bytes).metadata();
    const derivedData = await createDerivedData(image);
    return { ...derivedData, bytes, extension: fileType, widthPx: width, heightPx: height };
  }
  return encodeUpload(image, selectExtension(fileType, image));
}
