import sharp from 'sharp';

// Each image is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

export { createCutout } from '../modules/backgroundRemoval/createCutout';
