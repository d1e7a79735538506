import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A huge vertical title over a disc, with the date on a band below. */
export const FESTIVAL_POSTER = defineComposition({
  formatKey: 'portrait-post',
  size: [1080, 1350],
  variants: [
    {
      key: 'summer-festival',
      titles: ['Summer festival poster', '夏祭りのポスター'],
      tags: 'festival summer fireworks event 夏祭り 花火 盆踊り イベント 和風',
      heading: '夏祭り',
      lead: '踊って、食べて、夜空を見上げて。',
      date: '8.7 (土)',
      details: '17時から　川ぞい公園\n盆踊り・夜店・打ち上げ花火',
      displayFont: 'yuji-boku-400',
      bodyFont: 'zen-old-mincho-900',
      background: '#14224A',
      discColor: '#D8372B',
      textColor: '#FFF8E6',
      bandColor: '#F6C945',
      bandTextColor: '#14224A',
      pattern: ['pattern/seigaiha', '#2A4380'],
      motifs: [
        ['japan/fireworks', [-70, -50, 430, 430]],
        ['japan/fireworks-dots', [770, 770, 320, 320]],
        [['japan/uchiwa', '#D5B184', '#F6C945', '#14224A'], [70, 740, 250, 340], { rotation: -18 }],
      ],
    },
    {
      key: 'sakura-festival',
      titles: ['Cherry blossom festival', '桜まつりのポスター'],
      tags: 'festival sakura spring hanami 桜 さくら 花見 春 イベント',
      heading: '桜まつり',
      lead: '千本の春が、いっせいにひらく。',
      date: '4.3 (土)',
      details: '10時から　城あと広場\n野点・屋台・夜桜ライトアップ',
      displayFont: 'kaisei-decol-700',
      bodyFont: 'shippori-mincho-b1-800',
      background: '#F9CFD8',
      discColor: '#FFFAF5',
      textColor: '#8E2247',
      bandColor: '#8E2247',
      bandTextColor: '#FFFFFF',
      pattern: ['pattern/shippo', '#FFFFFF'],
      motifs: [
        [
          ['japan/sakura-branch', '#5F4034', '#F27FA3', '#FFFFFF'],
          [-110, 60, 480, 250],
        ],
        [['japan/sakura', '#F27FA3', '#FFFFFF'], [760, 800, 260, 250], { rotation: 14 }],
        [
          ['japan/dango', '#8A5A3A', '#6FA060', '#FFFFFF', '#F27FA3'],
          [70, 760, 230, 300],
        ],
      ],
    },
    {
      key: 'moon-viewing',
      titles: ['Moon-viewing evening', '観月会のポスター'],
      tags: 'moon autumn event tea お月見 十五夜 秋 イベント 和風',
      heading: '観月会',
      lead: '名月と、琴の音と、一服のお茶。',
      date: '9.15 (水)',
      details: '18時から　すすき野庭園\nお茶席は先着八十名さま',
      displayFont: 'shippori-mincho-b1-800',
      bodyFont: 'zen-kaku-gothic-new-700',
      background: '#8FA9AE',
      discColor: '#FBE9A4',
      textColor: '#16262D',
      bandColor: '#16262D',
      bandTextColor: '#FBE9A4',
      pattern: ['pattern/nowaki', '#DCE6E2'],
      motifs: [
        [
          ['japan/susuki', '#16262D'],
          [-20, 690, 440, 430],
        ],
        [
          ['japan/mist', '#F5F2E8'],
          [40, 250, 330, 130],
        ],
        ['japan/snow-rabbit', [740, 950, 250, 162]],
      ],
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor, bandTextColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, [0, 840, 1080, 270], 180);
    canvas.addCircle([540, 560, 370], variant.discColor);
    canvas.addMotifs(variant.motifs);
    canvas.addVerticalText(variant.heading, [365, 70, 350, 980], variant.displayFont, textColor, {
      align: 'center',
      effects: createOutline(0.006, textColor),
    });
    canvas.addVerticalText(variant.lead, [960, 70, 48, 640], bodyFont, textColor, {
      letterSpacing: 0.05,
    });
    canvas.addRect([0, 1110, 1080, 240], variant.bandColor);
    canvas.addLeftText(variant.date, [70, 1160, 400, 130], bodyFont, bandTextColor);
    canvas.addLeftText(variant.details, [520, 1170, 490, 120], bodyFont, bandTextColor, {
      lineHeight: 1.6,
    });
  },
});
