import { BUSINESS_CARD } from './businessCard';
import { CIRCLE_CUT } from './circleCut';
import { POSTCARD } from './postcard';
import { PRICE_CARD } from './priceCard';
import { STAMP_CARD } from './stampCard';

export const CUSTOM_COMPOSITIONS = [POSTCARD, BUSINESS_CARD, CIRCLE_CUT, PRICE_CARD, STAMP_CARD];
