import { WHITE } from '../../../materials/colors';
import { createHardShadow } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** Overlapping windows of an old desktop, with a name in the largest. */
export const DESKTOP_WINDOWS = defineComposition({
  formatKey: 'header',
  size: [1500, 500],
  variants: [
    {
      key: 'header-pastel-desktop',
      titles: ['Pastel desktop header', 'ゆめかわウィンドウ'],
      tags: 'retro pixel pastel stream profile 平成レトロ ゆめかわ ドット 配信者',
      heading: 'おなまえ.exe',
      caption: 'ゲームとおしゃべりの配信をしています',
      status: 'よみこみ中…',
      imageKey: 'image/sky-pastel',
      art: 'mascot/rabbit',
      displayFont: 'dotgothic16-400',
      windowColor: '#FFF7FD',
      textColor: '#5B3FB0',
      accent: '#FF8FC4',
    },
    {
      key: 'header-chiptune',
      titles: ['Track maker header', '宅録アカウントのヘッダー'],
      tags: 'music retro cassette profile 音楽 作曲 宅録 カセット レトロ',
      heading: 'SIDE B',
      caption: '六畳の部屋から、毎月一曲とどけます',
      status: 'ろくおん中…',
      imageKey: 'image/hologram-dark',
      art: 'retro/cassette',
      displayFont: 'press-start-2p-400',
      windowColor: '#EAFBF3',
      textColor: '#0F5C5A',
      accent: '#19C79A',
    },
  ],
  draw(canvas, variant) {
    const { textColor, windowColor } = variant;
    canvas.setBackground(windowColor);
    canvas.addTexture(variant.imageKey);
    for (const [x, y, w, h] of [
      [110, 50, 330, 190],
      [400, 110, 720, 300],
      [1090, 60, 300, 320],
    ] as const) {
      canvas.addRect([x, y, w, h], windowColor, { stroke: { color: textColor, width: 5 } });
      canvas.addRect([x, y, w, 40], textColor);
      canvas.addRect([x + w - 34, y + 9, 22, 22], variant.accent);
    }
    canvas.addLeftText(variant.status, [136, 112, 240, 36], 'dotgothic16-400', textColor);
    canvas.addPattern(['pattern/stripes', variant.accent], [132, 168, 224, 36], 28);
    canvas.addText(variant.heading, [450, 190, 600, 112], variant.displayFont, textColor, {
      effects: createHardShadow(variant.accent),
    });
    canvas.addText(variant.caption, [450, 325, 600, 36], 'dotgothic16-400', textColor);
    canvas.addArt(variant.art, [1120, 125, 240, 230]);
    canvas.addArt(['sparkle/pixel', WHITE], [1380, 380, 90, 90]);
  },
});
