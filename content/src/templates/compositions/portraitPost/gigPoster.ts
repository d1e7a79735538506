import { defineComposition } from '../../defineComposition';

/** A block of bold pattern over a flush-left title and a ruled row of details. */
export const GIG_POSTER = defineComposition({
  formatKey: 'portrait-post',
  size: [1080, 1350],
  variants: [
    {
      key: 'jazz-night',
      titles: ['Record night poster', 'レコードナイトの告知'],
      tags: 'music live dj poster 音楽 ライブ レコード フライヤー レトロ',
      heading: 'VINYL NIGHT',
      lead: '針を落として、朝まで踊ろう。',
      date: '6.19 SAT',
      details: 'OPEN 19:00／前売 2,500円\n地下一階 ホールみみずく',
      pattern: 'pattern/retro-circles',
      tileWidth: 270,
      displayFont: 'anton-400',
      bodyFont: 'zen-kaku-gothic-new-900',
      background: '#F6EBD3',
      textColor: '#33262A',
      accent: '#D4561E',
      motifs: [
        [
          ['shape/circle', '#F6EBD3'],
          [180, 45, 720, 720],
        ],
        ['retro/record', [200, 65, 680, 680]],
      ],
    },
    {
      key: 'design-market',
      titles: ['Design market poster', 'デザイン市の告知'],
      tags: 'market art geometric poster マルシェ 文化祭 幾何学 ポスター イベント',
      heading: 'かたちの市',
      lead: 'つくる人と、つかう人が出会う二日間。',
      date: '11.6 SAT',
      details: '10:00–17:00／入場無料\n旧れんが倉庫　出店80組',
      pattern: 'pattern/bauhaus',
      tileWidth: 540,
      displayFont: 'dela-gothic-one-400',
      bodyFont: 'm-plus-1p-700',
      background: '#FAF6EE',
      textColor: '#1D3557',
      accent: '#D23B32',
      motifs: [],
    },
  ],
  draw(canvas, variant) {
    const { displayFont, bodyFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, [0, 0, 1080, 810], variant.tileWidth);
    canvas.addMotifs(variant.motifs);
    canvas.addLeftText(variant.heading, [60, 840, 960, 220], displayFont, textColor, {
      letterSpacing: 0.02,
    });
    canvas.addLeftText(variant.lead, [64, 1070, 950, 48], bodyFont, textColor, {
      letterSpacing: 0.1,
    });
    canvas.addRect([64, 1156, 952, 6], textColor);
    canvas.addLeftText(variant.date, [64, 1186, 420, 110], displayFont, variant.accent);
    canvas.addRightText(variant.details, [520, 1192, 496, 98], bodyFont, textColor, {
      lineHeight: 1.55,
    });
  },
});
