import type { print as english } from '../en/print';
import type { Translation } from '../Translation';

export const print: Translation<typeof english> = {};
