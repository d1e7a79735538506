import type { Artwork } from '@surimono/document';
import { ApiError } from '../http/apiError';
import { convertSvgToArtwork } from '../modules/artwork/convertSvgToArtwork';
import { SvgConversionError } from '../modules/artwork/svgConversionError';

export function convertSvgFile(bytes: Uint8Array): Artwork {
  try {
    return convertSvgToArtwork(new TextDecoder().decode(bytes));
  } catch (error) {
    throw error instanceof SvgConversionError ? new ApiError(error.code, error.message) : error;
  }
}
