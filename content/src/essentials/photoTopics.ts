import type { CategoryInput } from '@surimono/server/modules/catalog/inputs';

type TopicRow = [key: string, name: string, nameJa: string, keywords: string];

const TOPIC_ROWS: TopicRow[] = [
  ['flowers', 'Flowers', '花', 'flower sakura sunflower hydrangea wisteria rose tulip nemophila'],
  ['sky', 'Sky', '空', 'sky cloud sunset sunrise rainbow'],
  ['sea', 'Sea', '海', 'sea beach coast island bay'],
  ['mountains', 'Mountains', '山', 'mountain valley plateau'],
  ['nature', 'Nature', '自然', 'nature forest lake river waterfall grass'],
  ['night', 'Night', '夜', 'night 夜景 星空 fireworks illumination'],
  ['city', 'City', '街', 'city street building bridge factory'],
  ['japan', 'Japan', '和', 'shrine temple castle torii pagoda 和風'],
  ['festivals', 'Festivals', 'お祭り', 'festival fireworks lantern'],
  ['animals', 'Animals', '動物', 'animal cat dog bird deer fish'],
  ['people', 'People', '人物', 'person woman man child family'],
  ['food', 'Food', '食べ物', 'food fruit sweets coffee sushi'],
  ['spring', 'Spring', '春', 'spring sakura'],
  ['summer', 'Summer', '夏', 'summer sunflower fireworks beach'],
  ['autumn', 'Autumn', '秋', 'autumn 紅葉 ginkgo'],
  ['winter', 'Winter', '冬', 'winter snow ice'],
];

/** Topics match by keyword, so that imported photos need no category of their own. */
export const PHOTO_TOPICS: CategoryInput[] = TOPIC_ROWS.map(([key, name, nameJa, keywords]) => ({
  kind: 'stockImage',
  key,
  name,
  nameJa,
  keywords: keywords.split(' '),
}));
