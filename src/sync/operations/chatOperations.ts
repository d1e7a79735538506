import type { Operation } from './defineOperation';

export const chatOperations: Operation[] = [];
