import { cartOperations } from './cartOperations';
import { chatOperations } from './chatOperations';
import type { Operation } from './defineOperation';
import { setTemplateFavourite } from './setTemplateFavourite';

export const operations: Operation[] = [setTemplateFavourite, ...cartOperations, ...chatOperations];
