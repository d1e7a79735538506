import type { effects as english } from '../en/effects';
import type { Translation } from '../Translation';

export const effects: Translation<typeof english> = {};
