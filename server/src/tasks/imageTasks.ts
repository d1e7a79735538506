import sharp from 'sharp';

// Each image is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

export { encodeRendition } from '../modules/media/renditions';
export { processUpload } from '../modules/uploads/processUpload';
