import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A full photo with a masthead and cover lines. */
export const MAGAZINE_COVER = defineComposition({
  formatKey: 'portrait-post',
  size: [1080, 1350],
  variants: [
    {
      key: 'magazine-mountains',
      titles: ['Hiking magazine cover', '雑誌風・山の特集'],
      tags: 'magazine hiking mountain photo 雑誌風 登山 山 写真 アウトドア',
      masthead: 'RIDGES',
      issue: '山と暮らす人の本　2027年 6月号',
      heading: '朝いちばんの\n山へ行こう。',
      topics: 'はじめての山小屋泊／軽くなる道具えらび／下山ごはん',
      photo: { query: 'distant peak', imageKey: 'image/mountains-dawn', imageFocus: { x: 0.3 } },
      displayFont: 'gloock-400',
      bodyFont: 'shippori-mincho-b1-800',
      mastheadColor: '#1C3550',
      accent: '#FFE08A',
      shadeColor: '#0F1F30',
    },
    {
      key: 'magazine-port-town',
      titles: ['Travel magazine cover', '雑誌風・港町の特集'],
      tags: 'magazine travel sea photo 雑誌風 旅行 海 写真 夕焼け',
      masthead: 'Tabiji',
      issue: '週末の旅案内　第12号',
      heading: '夕暮れが\nきれいな港町。',
      topics: '坂道さんぽ地図／海の見える宿／市場で朝ごはん',
      photo: { query: 'cliffside village', imageKey: 'image/sea-sunset', photoFocus: { x: 0.55 } },
      displayFont: 'playfair-display-900-italic',
      bodyFont: 'zen-kaku-gothic-new-900',
      mastheadColor: '#FFFFFF',
      accent: '#FFC29B',
      shadeColor: '#231326',
    },
    {
      key: 'magazine-wildlife',
      titles: ['Nature magazine cover', '雑誌風・森の特集'],
      tags: 'magazine nature forest photo 雑誌風 自然 森 動物 写真',
      masthead: 'KOMOREBI',
      issue: '自然観察マガジン　2027 秋',
      heading: '森のとなりで\n耳をすます。',
      topics: '足あと図鑑／双眼鏡入門／どんぐりの見分けかた',
      photo: { query: 'fawn grazing', imageKey: 'image/forest-night', photoFocus: { x: 0.72 } },
      displayFont: 'londrina-solid-900',
      bodyFont: 'zen-maru-gothic-900',
      mastheadColor: '#FBD84A',
      accent: '#FBD84A',
      shadeColor: '#0B1A10',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, mastheadColor, shadeColor } = variant;
    canvas.setBackground(shadeColor);
    canvas.addPhoto(variant.photo, canvas.bounds);
    canvas.addGradient([0, 750, 1080, 600], [`${shadeColor}00`, `${shadeColor}D9`]);
    canvas.addText(variant.issue, [70, 56, 940, 36], bodyFont, mastheadColor, {
      letterSpacing: 0.25,
    });
    canvas.addText(variant.masthead, [60, 112, 960, 260], variant.displayFont, mastheadColor, {
      letterSpacing: 0.03,
    });
    canvas.addPill('特集', [70, 880, 150, 64], bodyFont, shadeColor, variant.accent);
    canvas.addLeftText(variant.heading, [66, 960, 800, 260], bodyFont, WHITE, { lineHeight: 1.25 });
    canvas.addLeftText(variant.topics, [70, 1244, 940, 38], bodyFont, variant.accent);
  },
});
