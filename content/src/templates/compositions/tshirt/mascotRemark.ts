import { defineComposition } from '../../defineComposition';

/** A mascot with one handwritten remark. */
export const MASCOT_REMARK = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-sauna-bear',
      titles: ['Bath-time bear tee', 'ととのいしろくまT'],
      tags: 'bear sauna onsen cute しろくま サウナ 温泉 ゆるい',
      colour: 'Heather grey',
      isNew: true,
      remark: 'ととのいました',
      caption: 'HOT BATH CLUB',
      art: 'mascot/bathing-bear',
      artHeight: 660,
      displayFont: 'yusei-magic-400',
      captionFont: 'londrina-solid-900',
      textColor: '#1B2C55',
    },
    {
      key: 'tee-sleepy-cat',
      titles: ['Sleepy cat tee', 'あしたやるねこT'],
      tags: 'cat sleep funny cute 猫 ねこ おもしろ ゆるい',
      colour: 'White',
      remark: 'あしたやる。',
      caption: 'maybe tomorrow',
      art: 'mascot/sleeping-tabby',
      artHeight: 440,
      displayFont: 'kiwi-maru-400',
      captionFont: 'caveat-700',
      textColor: '#33262A',
    },
    {
      key: 'tee-walk-dog',
      titles: ['Stubborn shiba tee', 'まだ帰らない柴犬T'],
      tags: 'dog shiba walk cute 犬 柴犬 さんぽ ゆるい',
      colour: 'Natural',
      remark: 'まだ帰りません',
      caption: 'ONE MORE WALK',
      art: 'mascot/shiba',
      artHeight: 680,
      displayFont: 'zen-maru-gothic-900',
      captionFont: 'fredoka-700',
      textColor: '#2C5A3F',
    },
  ],
  draw(canvas, variant) {
    const { textColor, artHeight } = variant;
    canvas.addText(variant.remark, [70, 40, 860, 210], variant.displayFont, textColor, { arc: 36 });
    canvas.addArt(variant.art, [120, 270, 760, artHeight]);
    canvas.addText(
      variant.caption,
      [200, 315 + artHeight, 600, 84],
      variant.captionFont,
      textColor,
      { letterSpacing: 0.08 },
    );
  },
});
