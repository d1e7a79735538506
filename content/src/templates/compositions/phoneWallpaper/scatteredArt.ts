import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** Six illustrations around a large one, below the lock screen's clock. */
export const SCATTERED_ART = defineComposition({
  formatKey: 'phone-wallpaper',
  size: [1290, 2796],
  variants: [
    {
      key: 'wallpaper-sweets',
      titles: ['Café sweets wallpaper', '喫茶スイーツの壁紙'],
      tags: 'sweets cafe cute retro スイーツ 喫茶 かわいい レトロ 待ち受け',
      label: 'きょうのごほうび',
      centerArt: 'food/pudding',
      arts: [
        'food/cream-soda',
        'food/shortcake',
        'food/doughnut',
        'food/coffee',
        'food/pancakes',
        'food/strawberry',
      ],
      pattern: ['pattern/gingham', '#F7AEBD'],
      displayFont: 'kaisei-decol-700',
      background: '#FFF5EC',
      accent: '#C9364A',
    },
    {
      key: 'wallpaper-summer',
      titles: ['Japanese summer wallpaper', '日本の夏の壁紙'],
      tags: 'summer goldfish shaved-ice 夏 金魚 かき氷 和風 待ち受け',
      label: 'ずっと、なつやすみ',
      centerArt: 'food/kakigori',
      arts: [
        'japan/lantern',
        'japan/kingyo',
        'japan/asagao',
        'food/watermelon',
        'japan/uchiwa',
        'food/lemon',
      ],
      pattern: ['pattern/seigaiha', '#C5E6F2'],
      displayFont: 'kaisei-opti-700',
      background: '#E6F5FA',
      accent: '#1F5C99',
    },
    {
      key: 'wallpaper-animals',
      titles: ['Animal friends wallpaper', 'ゆるいどうぶつの壁紙'],
      tags: 'animal cute cat dog 動物 かわいい 猫 犬 待ち受け',
      label: 'ぼちぼちいこう',
      centerArt: 'mascot/calico',
      arts: [
        'mascot/snow-tit',
        'mascot/shiba',
        'mascot/sheep',
        'mascot/sleeping-tabby',
        'mascot/penguin',
        'mascot/rabbit',
      ],
      pattern: ['pattern/polka-dots', '#FFEBA3'],
      displayFont: 'yusei-magic-400',
      background: '#FCDD72',
      accent: '#2F7F70',
    },
  ],
  draw(canvas, variant) {
    const { accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 258);
    canvas.addArt(['badge/wavy', accent], [335, 1250, 620, 620]);
    canvas.addArt(variant.centerArt, [450, 1350, 390, 410]);
    variant.arts.forEach((art, index) => {
      const angle = (index * Math.PI) / 3;
      const [x, y] = [645 + 495 * Math.sin(angle), 1560 - 560 * Math.cos(angle)];
      canvas.addArt(art, [x - 150, y - 170, 300, 340], { rotation: index % 2 === 0 ? -8 : 8 });
    });
    canvas.addPill(variant.label, [245, 2350, 800, 140], variant.displayFont, WHITE, accent);
  },
});
