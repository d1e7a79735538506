import { WHITE } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';
import { addPriceBadge } from '../../parts/addPriceBadge';

/** A dish in an arch above a checked counter, between two vertical headlines. */
export const CAFE_SPECIAL = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'cafe-cream-soda',
      titles: ['Cream soda', 'クリームソーダ'],
      tags: 'cafe retro menu drink カフェ 喫茶店 レトロ 新メニュー',
      isNew: true,
      heading: 'クリームソーダ',
      arch: 'MELON CREAM SODA',
      lead: 'あの夏の、\nみどり色。',
      shop: '純喫茶 ゆうなぎ',
      price: '680円',
      art: 'food/cream-soda',
      artBox: [340, 240, 360, 670],
      displayFont: 'kaisei-decol-700',
      bodyFont: 'zen-maru-gothic-700',
      background: '#FBF1DC',
      panelColor: '#F6B8C1',
      textColor: '#17694A',
      accent: '#D7372F',
    },
    {
      key: 'cafe-pudding',
      titles: ['Old-fashioned pudding', '昔ながらの固めプリン'],
      tags: 'cafe dessert sweets menu カフェ プリン スイーツ レトロ',
      heading: '自家製プリン',
      arch: 'CUSTARD PUDDING',
      lead: 'かため、\nほろにが。',
      shop: '喫茶とお菓子 こまどり',
      price: '520円',
      art: 'food/pudding',
      artBox: [270, 365, 500, 545],
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'kaisei-opti-700',
      background: '#1E3A6B',
      panelColor: '#FBEFD3',
      textColor: '#FFD866',
      accent: '#D9482F',
    },
    {
      key: 'cafe-shaved-ice',
      titles: ['Shaved ice season', 'かき氷はじめました'],
      tags: 'summer dessert menu 夏 かき氷 甘味処 新メニュー',
      heading: '生いちご氷',
      arch: 'STRAWBERRY ICE',
      lead: 'ふわり、\nはじめました。',
      shop: '甘味処 すずかぜ',
      price: '夏季\n限定',
      art: ['food/kakigori', '#33262A', '#FFFFFF', '#D23B32', '#3F86C4'],
      artBox: [285, 330, 470, 580],
      displayFont: 'yuji-syuku-400',
      bodyFont: 'zen-old-mincho-900',
      background: '#F5FAFB',
      panelColor: '#BFE2F5',
      textColor: '#173F73',
      accent: '#1F5FA8',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, bodyFont, textColor, accent, background } = variant;
    canvas.setBackground(background);
    canvas.addArt(['shape/arch', variant.panelColor], [232, 80, 576, 800], { stretches: true });
    canvas.addRect([0, 864, 1080, 216], WHITE);
    canvas.addPattern(['pattern/gingham', accent], [0, 864, 1080, 216], 108);
    canvas.addRingText(variant.arch, [520, 368, 228], 'young-serif-400', accent, {
      fontSize: 52,
      letterSpacing: 0.08,
      maxArc: 170,
    });
    canvas.addArt(variant.art, variant.artBox);
    canvas.addVerticalText(variant.heading, [850, 70, 160, 760], displayFont, textColor, {
      effects: createOutline(0.012, textColor),
    });
    canvas.addVerticalText(variant.lead, [64, 80, 140, 440], bodyFont, textColor, {
      lineHeight: 1.5,
      letterSpacing: 0.1,
    });
    addPriceBadge(canvas, variant.price, [140, 740, 105], {
      badge: ['badge/wavy', accent],
      fontId: bodyFont,
      textColor: WHITE,
    });
    canvas.addPill(variant.shop, [270, 948, 500, 84], bodyFont, textColor, background);
  },
});
