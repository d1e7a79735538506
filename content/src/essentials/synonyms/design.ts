export const DESIGN_SYNONYMS = `
background, backdrop, 背景, はいけい
wallpaper, 壁紙, かべがみ
texture, 質感, テクスチャ, テクスチャー
pattern, 模様, 柄, もよう, パターン
japanese pattern, wagara, 和柄, わがら
paper, 紙, かみ, ペーパー
washi, japanese paper, 和紙, わし
watercolour, watercolor, 水彩, すいさい
marble, 大理石, だいりせき, マーブル
wood grain, 木目, もくめ
fabric, cloth, 布, 生地, ぬの
gradient, グラデーション
bokeh, 玉ボケ, たまぼけ
abstract, 抽象, ちゅうしょう
geometric, 幾何学, きかがく
stripe, 縞, しましま, ストライプ
polka dot, 水玉, みずたま
checkered, chequered, ichimatsu, 市松, いちまつ
frame, border, 枠, わく, フレーム
speech bubble, speech balloon, 吹き出し, ふきだし
arrow, 矢印, やじるし
circle, 丸, 円形, まる
triangle, 三角, さんかく
square, 四角, 正方形, しかく
sparkle, glitter, 輝き, きらきら
calligraphy, 書道, 筆文字, しょどう, ふでもじ
brush, 筆, ふで
ink, 墨, すみ, インク
cute, kawaii, 可愛い, かわいい
cool, かっこいい, クール
stylish, お洒落, おしゃれ
simple, minimal, シンプル, ミニマル
retro, vintage, レトロ, ヴィンテージ, ビンテージ
neon, ネオン
pastel, パステル
colourful, colorful, 色とりどり, カラフル
aerial, 空撮, くうさつ
red, 赤, 赤い, 赤色, あか, あかい, レッド
orange, 橙, オレンジ
yellow, 黄色, 黄色い, きいろ, イエロー
green, 緑, 緑色, みどり, グリーン
blue, 青, 青い, 青色, あお, あおい, ブルー
purple, violet, 紫, むらさき, パープル
pink, 桃色, ピンク
brown, 茶色, ちゃいろ, ブラウン
white, 白, 白い, しろ, しろい, ホワイト
grey, gray, 灰色, はいいろ, グレー
black, 黒, 黒い, くろ, くろい, ブラック
gold, golden, 金色, きんいろ, ゴールド
silver, 銀色, ぎんいろ, シルバー
`;
