import { CHANNEL_BAND } from './channelBand';
import { CHANNEL_PHOTO } from './channelPhoto';
import { LEADERBOARD } from './leaderboard';
import { RECTANGLE_OFFER } from './rectangleOffer';
import { SKYSCRAPER } from './skyscraper';

export const OTHER_BANNERS_COMPOSITIONS = [
  SKYSCRAPER,
  RECTANGLE_OFFER,
  CHANNEL_BAND,
  CHANNEL_PHOTO,
  LEADERBOARD,
];
