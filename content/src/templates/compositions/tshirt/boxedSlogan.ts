import { defineComposition } from '../../defineComposition';

/** Four large characters in a ruled box, with a translation on a bar. */
export const BOXED_SLOGAN = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-deadline',
      titles: ['Deadline tee', '締切厳守T'],
      tags: 'doujin slogan funny text 同人 締切 おもしろ 文字T',
      colour: 'White',
      heading: '締切\n厳守',
      translation: 'THE DEADLINE IS REAL',
      note: '※ 原稿はまだ白紙です',
      displayFont: 'noto-serif-jp-900',
      barFont: 'archivo-black-400',
      textColor: '#17161A',
      barTextColor: '#FFFFFF',
      accent: '#D2261F',
    },
    {
      key: 'tee-leave-on-time',
      titles: ['Leaving on time tee', '定時退社T'],
      tags: 'work slogan funny text 仕事 おもしろ 文字T ネタ',
      colour: 'Navy',
      heading: '定時\n退社',
      translation: 'SEE YOU TOMORROW',
      note: 'お先に失礼いたします',
      displayFont: 'zen-kaku-gothic-new-900',
      barFont: 'unbounded-900',
      textColor: '#FFFFFF',
      barTextColor: '#1F2A48',
      accent: '#FFD83D',
    },
    {
      key: 'tee-event-staff',
      titles: ['Event staff tee', '実行委員のスタッフT'],
      tags: 'staff event school festival スタッフ 文化祭 イベント 文字T',
      colour: 'Heather grey',
      heading: '実行\n委員',
      translation: 'FESTIVAL STAFF 2027',
      note: 'お困りの方は声をかけてください',
      displayFont: 'm-plus-rounded-1c-900',
      barFont: 'fredoka-700',
      textColor: '#14245C',
      barTextColor: '#FFFFFF',
      accent: '#14245C',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, accent } = variant;
    canvas.addRect([110, 50, 780, 920], null, { stroke: { color: accent, width: 22 } });
    canvas.addText(variant.heading, [160, 85, 680, 700], displayFont, textColor, {
      lineHeight: 1.05,
    });
    canvas.addRect([110, 820, 780, 150], accent);
    canvas.addText(variant.translation, [150, 862, 700, 76], variant.barFont, variant.barTextColor);
    canvas.addText(variant.note, [110, 1020, 780, 56], displayFont, textColor, {
      letterSpacing: 0.08,
    });
  },
});
