import type { text as english } from '../en/text';
import type { Translation } from '../Translation';

export const text: Translation<typeof english> = {};
