import { CUSTOM_FORMAT_KEY, type FormatGroup } from '@surimono/contracts/formats';
import type { DigitalFormatInput } from '@surimono/server/modules/catalog/inputs';

type FormatRow = [
  key: string,
  group: FormatGroup,
  name: string,
  nameJa: string,
  widthPx: number,
  heightPx: number,
];

const FORMAT_ROWS: FormatRow[] = [
  ['square-post', 'squarePost', 'Square post', '正方形の投稿', 1080, 1080],
  ['portrait-post', 'portraitPost', 'Portrait post', '縦長の投稿', 1080, 1350],
  ['story', 'story', 'Story', 'ストーリー', 1080, 1920],
  ['video-thumbnail', 'videoThumbnail', 'Video thumbnail', '動画サムネイル', 1280, 720],
  ['short-post', 'shortPost', 'Short-post image', '横長の投稿', 1600, 900],
  ['header', 'header', 'Header', 'ヘッダー', 1500, 500],
  ['phone-wallpaper', 'phoneWallpaper', 'Phone wallpaper', 'スマホ壁紙', 1290, 2796],
  ['ad-banner', 'adBanner', 'Ad banner', '広告バナー', 1200, 628],
  ['banner-300x250', 'otherBanners', 'Rectangle banner', 'レクタングルバナー', 300, 250],
  ['banner-728x90', 'otherBanners', 'Leaderboard banner', '横長バナー', 728, 90],
  ['banner-160x600', 'otherBanners', 'Skyscraper banner', '縦長バナー', 160, 600],
  ['banner-2560x1440', 'otherBanners', 'Channel banner', 'チャンネルバナー', 2560, 1440],
  [CUSTOM_FORMAT_KEY, 'custom', 'Custom', 'カスタムサイズ', 1080, 1080],
];

export const DIGITAL_FORMATS: DigitalFormatInput[] = FORMAT_ROWS.map(
  ([key, group, name, nameJa, widthPx, heightPx]) => ({
    key,
    group,
    name,
    nameJa,
    widthPx,
    heightPx,
  }),
);
