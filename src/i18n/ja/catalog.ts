import type { catalog as english } from '../en/catalog';
import type { Translation } from '../Translation';

export const catalog: Translation<typeof english> = {};
