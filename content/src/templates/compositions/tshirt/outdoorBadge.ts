import { defineComposition } from '../../defineComposition';

/** A landscape in a badge shape, with a club's name across its foot. */
export const OUTDOOR_BADGE = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-hiking-club',
      titles: ['Hiking club tee', '山の会のT'],
      tags: 'outdoor hiking mountain camp アウトドア 登山 山 キャンプ',
      colour: 'Natural',
      lead: 'TAKE THE LONG WAY',
      heading: 'Slow Hikers',
      caption: 'のんびり山の会　標高より、おやつ',
      imageKey: 'image/mountains-sunset',
      maskKey: 'shape/circle',
      displayFont: 'caprasimo-400',
      leadFont: 'josefin-sans-700',
      bodyFont: 'zen-maru-gothic-900',
      textColor: '#5A2040',
    },
    {
      key: 'tee-surf-club',
      titles: ['Surf club tee', 'サーフクラブT'],
      tags: 'outdoor surf sea summer サーフィン 海 夏 アウトドア',
      colour: 'Navy',
      lead: 'EARLY BIRDS GET WAVES',
      heading: 'Asanagi Surf',
      caption: '朝凪サーフクラブ　日の出に集合',
      imageKey: 'image/beach-turquoise',
      maskKey: 'badge/wavy',
      displayFont: 'pacifico-400',
      leadFont: 'staatliches-400',
      bodyFont: 'm-plus-1p-700',
      textColor: '#FFF3D1',
    },
  ],
  draw(canvas, variant) {
    const { textColor } = variant;
    canvas.addRingText(variant.lead, [500, 490, 410], variant.leadFont, textColor, {
      fontSize: 80,
      letterSpacing: 0.14,
      maxArc: 150,
    });
    canvas.addMaskedPhoto({ imageKey: variant.imageKey }, [160, 150, 680, 680], variant.maskKey);
    canvas.addText(variant.heading, [50, 850, 900, 165], variant.displayFont, textColor);
    canvas.addText(variant.caption, [130, 1085, 740, 50], variant.bodyFont, textColor, {
      letterSpacing: 0.08,
    });
  },
});
