import type { chat as english } from '../en/chat';
import type { Translation } from '../Translation';

export const chat: Translation<typeof english> = {};
