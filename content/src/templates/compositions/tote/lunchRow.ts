import { defineComposition } from '../../defineComposition';

/** Three illustrations in a row between two lines of text, for wide bags. */
export const LUNCH_ROW = defineComposition({
  formatKey: 'tote-160x100',
  size: [1600, 1000],
  variants: [
    {
      key: 'tote-lunch',
      titles: ['Lunch bag', 'おべんとうトート'],
      tags: 'lunch food cute ランチバッグ お弁当 おにぎり かわいい',
      colour: 'Natural',
      heading: 'おひるがたのしみ',
      caption: 'LUNCH TIME 12:00',
      arts: ['food/fried-egg', 'food/onigiri', 'food/strawberry'],
      displayFont: 'mochiy-pop-one-400',
      captionFont: 'fredoka-700',
      textColor: '#C4361F',
    },
    {
      key: 'tote-dog-walk',
      titles: ['Dog walk bag', 'おさんぽバッグ'],
      tags: 'dog walk pet 犬 柴犬 さんぽ ペット',
      colour: 'Navy',
      formatKey: 'tote-220x180',
      heading: 'さんぽ、いく？',
      caption: 'RAIN OR SHINE',
      arts: [['solid/paw-print', '#F5D9A8'], 'mascot/shiba', ['solid/bone', '#F5D9A8']],
      displayFont: 'zen-maru-gothic-900',
      captionFont: 'londrina-solid-900',
      textColor: '#FFFFFF',
    },
    {
      key: 'tote-analogue',
      titles: ['Analogue club tote', 'アナログ同好会のトート'],
      tags: 'music record cassette retro 音楽 レコード カセット レトロ',
      colour: 'Natural',
      formatKey: 'tote-300x250',
      heading: 'アナログ同好会',
      caption: 'REWIND AND PLAY AGAIN',
      arts: ['retro/cassette', 'retro/record', 'retro/camera'],
      displayFont: 'dela-gothic-one-400',
      captionFont: 'righteous-400',
      textColor: '#1B5F5B',
    },
  ],
  draw(canvas, variant) {
    const { textColor } = variant;
    canvas.addText(variant.heading, [100, 60, 1400, 200], variant.displayFont, textColor, {
      letterSpacing: 0.05,
    });
    variant.arts.forEach((art, index) => {
      canvas.addArt(art, [90 + index * 490, 320, 440, 440]);
    });
    canvas.addText(variant.caption, [200, 825, 1200, 110], variant.captionFont, textColor, {
      letterSpacing: 0.18,
    });
  },
});
