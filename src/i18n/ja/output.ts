import type { output as english } from '../en/output';
import type { Translation } from '../Translation';

export const output: Translation<typeof english> = {};
