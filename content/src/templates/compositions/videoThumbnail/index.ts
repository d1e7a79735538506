import { EXPLAINER } from './explainer';
import { GAME_DIALOG } from './gameDialog';
import { LIVE_STREAM } from './liveStream';
import { MUSIC_VIDEO } from './musicVideo';
import { PLAYLIST } from './playlist';
import { REACTION } from './reaction';
import { TRAVEL_VLOG } from './travelVlog';
import { VERSUS } from './versus';

export const VIDEO_THUMBNAIL_COMPOSITIONS = [
  LIVE_STREAM,
  TRAVEL_VLOG,
  REACTION,
  PLAYLIST,
  EXPLAINER,
  MUSIC_VIDEO,
  VERSUS,
  GAME_DIALOG,
];
