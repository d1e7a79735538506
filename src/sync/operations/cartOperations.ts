import type { Operation } from './defineOperation';

export const cartOperations: Operation[] = [];
