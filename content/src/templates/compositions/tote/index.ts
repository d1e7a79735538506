import { RING_EMBLEM } from './ringEmblem';

export const TOTE_COMPOSITIONS = [RING_EMBLEM];
