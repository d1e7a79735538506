import type { images as english } from '../en/images';
import type { Translation } from '../Translation';

export const images: Translation<typeof english> = {};
