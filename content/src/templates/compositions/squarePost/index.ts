import { SALE_BADGE } from './saleBadge';
import { SEASONAL_GREETING } from './seasonalGreeting';

export const SQUARE_POST_COMPOSITIONS = [SALE_BADGE, SEASONAL_GREETING];
