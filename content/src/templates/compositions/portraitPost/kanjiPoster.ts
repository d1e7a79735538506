import { defineComposition } from '../../defineComposition';

/** One brush character filled with an image, inside an ink circle. */
export const KANJI_POSTER = defineComposition({
  formatKey: 'portrait-post',
  size: [1080, 1350],
  variants: [
    {
      key: 'new-sake',
      titles: ['New sake tasting', '新酒の蔵開き'],
      tags: 'sake calligraphy event gold 日本酒 蔵開き 筆文字 和風 高級',
      wordKey: 'word/sake',
      fillImageKey: 'image/foil-gold',
      paperImageKey: 'image/washi-indigo',
      lead: '搾りたてを、蔵で一献。',
      heading: '新酒 蔵開き',
      details: '2月20日(土) 十時より　雪あかり酒造',
      sealKey: 'seal/shun',
      displayFont: 'zen-old-mincho-900',
      background: '#1B3358',
      ringColor: '#3A5784',
      textColor: '#F8F0DC',
    },
    {
      key: 'first-tea',
      titles: ['First tea of the year', '新茶のご案内'],
      tags: 'tea calligraphy spring shop 新茶 お茶 筆文字 和風 八十八夜',
      wordKey: 'word/cha',
      fillImageKey: 'image/marbling-jade',
      paperImageKey: 'image/washi-natural',
      lead: '八十八夜の、摘みたて。',
      heading: '新茶 入りました',
      details: '5月2日(日) 発売　茶舗 あさつゆ園',
      sealKey: 'seal/ichigo-ichie',
      displayFont: 'kaisei-opti-700',
      background: '#EFE7D2',
      ringColor: '#BDD08C',
      textColor: '#1D4232',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addTexture(variant.paperImageKey);
    canvas.addArt(['brush/enso', variant.ringColor], [50, 130, 900, 820]);
    const maskSourceLayerId = canvas.addArt(variant.wordKey, [200, 270, 620, 620]);
    canvas.addPhoto({ imageKey: variant.fillImageKey }, [200, 270, 620, 620], {
      maskSourceLayerId,
    });
    canvas.addVerticalText(variant.lead, [965, 70, 48, 560], displayFont, textColor, {
      letterSpacing: 0.15,
    });
    canvas.addArt(variant.sealKey, [870, 860, 120, 120]);
    canvas.addText(variant.heading, [100, 1060, 880, 112], displayFont, textColor, {
      letterSpacing: 0.15,
    });
    canvas.addText(variant.details, [100, 1210, 880, 44], displayFont, textColor, {
      letterSpacing: 0.1,
    });
  },
});
