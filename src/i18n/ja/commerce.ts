import type { commerce as english } from '../en/commerce';
import type { Translation } from '../Translation';

export const commerce: Translation<typeof english> = {};
