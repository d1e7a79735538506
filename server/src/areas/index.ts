import type { Area } from './area';
import { catalogArea } from './catalog';
import { commerceArea } from './commerce';
import { coreArea } from './core';
import { staffArea } from './staff';

export const AREAS: readonly Area[] = [coreArea, catalogArea, commerceArea, staffArea];
