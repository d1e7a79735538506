import type { print as english } from '../en/print';
import type { Translation } from '../Translation';

export const print: Translation<typeof english> = {
  product: {
    tool: '色・サイズ',
    name: '{{product}} / {{color}}',
    color: 'カラー',
    size: 'サイズ',
    taxIncluded: '税込',
    skinTone: '肌の色',
    skinToneOption: '肌の色 {{number}}',
    skinToneNote: '肌の色はプレビュー用です。シールは透明です。',
    printArea: '印刷範囲 {{w}} × {{h}} mm',
  },
  check: {
    title: '印刷チェック',
    warningCount_other: '印刷の注意点 {{count}}件',
    background: '背景',
    selectLayer: 'このレイヤーを選択します',
    showMore: 'さらに表示',
    passedTitle: 'このまま印刷できます',
    passedMessage: '解像度・配置・色・線の細さに問題は見つかりませんでした。',
    blankTitle: '印刷する内容がありません',
    blankMessage: '印刷範囲の中に、文字や写真、イラストを追加しましょう。',
  },
  warnings: {
    low_resolution: {
      title: '解像度が足りません',
      message:
        'この大きさでは{{dpi}}dpiになり、ぼやけることがあります。{{minimumDpi}}dpi以上がおすすめです。',
      fix: '{{minimumDpi}}dpiまで縮小',
    },
    clipped: {
      title: '端が切れています',
      message: '印刷範囲からはみ出した部分は印刷されません。',
      fix: '範囲内に収める',
    },
    outside: {
      title: '印刷範囲の外にあります',
      message: 'この位置のままでは印刷されません。',
      fix: '範囲内に移動',
    },
    short_bleed: {
      title: '塗り足しが足りません',
      message: '印刷がわずかにずれると、端にすき間ができることがあります。',
      fix: '塗り足しまで広げる',
    },
    semi_transparent: {
      title: '半透明の部分があります',
      message: '濃い色の生地では、半透明やぼかした影がまだらに印刷されます。',
      fix: '不透明にする',
    },
    white_box: {
      title: '画像に白い背景があります',
      message: '白い部分も印刷されるため、四角い枠のように見えます。',
      fix: '白を透明にする',
    },
    low_contrast: {
      title: '本体の色と似ています',
      message: '本体の色になじんで、見えにくくなります。',
      fix: '見やすくする',
    },
    matching_background: {
      title: '本体とほぼ同じ色です',
      message: '背景もインクで印刷されるため、うっすらと四角く見えます。',
      fix: '背景をなしにする',
    },
    small_text: {
      title: '文字が小さすぎます',
      message: '現在{{sizePt}}ptです。{{minimumSizePt}}pt未満の文字はつぶれることがあります。',
      fix: '{{minimumSizePt}}ptまで拡大',
    },
    thin_stroke: {
      title: '線が細すぎます',
      message:
        'いちばん細い線は{{widthMm}}mmです。{{minimumWidthMm}}mm未満の線はかすれることがあります。',
      fix: '{{minimumWidthMm}}mmまで太くする',
    },
    missing_glyph: {
      title: '印刷できない文字があります',
      message: '「{{characters}}」はどのフォントにもないため、空白になります。',
      fix: 'この文字を削除',
    },
  },
  preview: {
    tool: '3Dプレビュー',
    title: '3Dプレビュー',
    model: '{{name}}の3Dモデル',
    hint: 'ドラッグで回転・ピンチで拡大',
    sides: { front: '正面', angle: 'ななめ', side: '側面', back: '背面' },
    save: '画像を保存',
    share: '画像を共有',
    addToCart: '数量の選択へ',
    refitted: 'このサイズに合わせて調整しました。元のデザインは変わりません。',
    failedTitle: '3Dを表示できません',
    failedMessage: '平面のプレビューで確認して、このまま注文できます。',
    unavailableTitle: '3Dプレビューはありません',
    unavailableMessage: '3Dプレビューは、Tシャツとトートバッグで使えます。',
  },
};
