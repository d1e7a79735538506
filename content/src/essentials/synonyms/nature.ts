export const NATURE_SYNONYMS = `
nature, 自然, しぜん
landscape, scenery, 風景, 景色, ふうけい, けしき
sky, skies, 空, そら
blue sky, 青空, あおぞら
cloud, cloudy, 雲, くも
sea of clouds, 雲海, うんかい
sun, sunshine, 太陽, たいよう
sunset, dusk, twilight, 夕日, 夕陽, 夕焼け, 夕暮れ, 夕景, 日没, ゆうひ, ゆうやけ, ゆうぐれ, サンセット
sunrise, dawn, daybreak, 日の出, 朝日, 朝焼け, 夜明け, ひので, あさひ, あさやけ, よあけ
morning, 朝, 早朝, あさ
evening, 夕方, ゆうがた
night, 夜, よる
night view, nightscape, 夜景, やけい
starry sky, night sky, 星空, 夜空, ほしぞら, よぞら
star, 星, ほし, スター
milky way, galaxy, 天の川, 銀河, あまのがわ, ぎんが
moon, 月, つき
full moon, 満月, まんげつ
space, universe, 宇宙, うちゅう
aurora, northern lights, オーロラ
rainbow, 虹, にじ
rain, rainy, 雨, あめ
rainy season, 梅雨, つゆ
snow, snowy, 雪, ゆき
ice, 氷, こおり
glacier, 氷河, ひょうが
fog, mist, foggy, misty, 霧, 靄, きり
wind, 風, かぜ
lightning, thunder, 雷, 稲妻, かみなり, いなずま
storm, 嵐, あらし
light, 光, ひかり
shadow, silhouette, 影, かげ, シルエット
fire, flame, 火, 炎, ほのお
water, 水, みず
reflection, 反射, 水鏡, 映り込み, リフレクション
sea, ocean, 海, うみ > beach, ビーチ, coast
wave, 波, なみ
beach, 砂浜, 浜辺, 浜, すなはま, はまべ, ビーチ
coast, shore, seaside, 海岸, 海辺, かいがん, うみべ
island, 島, しま
cape, 岬, みさき
bay, 湾, 入り江
lake, 湖, みずうみ
pond, 池, いけ
marsh, swamp, wetland, 沼, 湿原, ぬま
river, 川, 河, かわ
waterfall, 滝, たき
mountain, mount, mt, 山, 岳, 山脈, やま
peak, summit, 山頂, 頂上, 峰, さんちょう
fuji, fujisan, mount fuji, mt fuji, 富士山, 富士, ふじさん
volcano, 火山, かざん
hill, 丘, おか
valley, gorge, canyon, 谷, 渓谷, 峡谷, たに, けいこく
plateau, highland, 高原, こうげん
cliff, 崖, 断崖, がけ
cave, 洞窟, どうくつ
rock, 岩, いわ
stone, 石, いし
sand, 砂, すな
desert, dune, 砂漠, 砂丘, さばく
forest, woodland, 森, 森林, 林, もり, しんりん
tree, 木, 樹木, じゅもく
leaf, leaves, 葉, 葉っぱ, はっぱ
autumn leaves, fall foliage, momiji, 紅葉, もみじ, こうよう
maple, 楓, かえで
ginkgo, 銀杏, いちょう
pine, 松, まつ
bamboo, 竹, たけ
palm tree, ヤシの木, 椰子, やし
moss, mossy, 苔, こけ
grass, lawn, 草, 芝生, くさ, しばふ
meadow, grassland, 草原, 野原, そうげん
field, 畑, はたけ
rice field, paddy, 田んぼ, 水田, たんぼ
rice terrace, 棚田, 千枚田, たなだ
plant, botanical, 植物, しょくぶつ, ボタニカル
flower, floral, 花, はな, フラワー > blossom, 桜, sunflower, ひまわり, hydrangea, 紫陽花, rose, 薔薇, tulip, nemophila
bouquet, 花束, はなたば, ブーケ
cherry blossom, sakura, 桜, 櫻, さくら
plum, 梅, うめ
sunflower, 向日葵, ひまわり
hydrangea, 紫陽花, あじさい
rose, 薔薇, ばら
wisteria, 藤
lotus, 蓮, はす
lily, 百合, ゆり
camellia, 椿, つばき
chrysanthemum, 菊, きく
morning glory, 朝顔, あさがお
cosmos, 秋桜, コスモス
spider lily, cluster amaryllis, 彼岸花, ひがんばな
canola, rapeseed, 菜の花, なのはな
lavender, ラベンダー
nemophila, ネモフィラ
dandelion, たんぽぽ
spring, 春, はる
summer, 夏, なつ
autumn, fall, 秋, あき
winter, 冬, ふゆ
animal, wildlife, 動物, どうぶつ, アニマル > cat, 猫, dog, 犬, bird, 野鳥, deer, 鹿, rabbit, うさぎ, horse, monkey, fox
cat, kitten, kitty, neko, 猫, 子猫, ねこ, こねこ, にゃんこ
dog, puppy, inu, 犬, 子犬, いぬ, こいぬ, わんこ
rabbit, bunny, 兎, うさぎ
bear, 熊, くま
deer, 鹿, しか
fox, 狐, きつね
raccoon dog, tanuki, 狸, たぬき
monkey, 猿, さる
horse, 馬, うま
cow, cattle, 牛, うし
pig, 豚, ぶた
sheep, 羊, ひつじ
mouse, mice, 鼠, ねずみ
tiger, 虎, とら
wolf, wolves, 狼, おおかみ
elephant, 象, ぞう
boar, 猪, いのしし
dragon, 龍, 竜, りゅう, ドラゴン
dinosaur, 恐竜, きょうりゅう
snake, 蛇, へび
turtle, 亀, かめ
frog, 蛙, かえる
bird, 鳥, 野鳥, 小鳥, とり, ことり
crane, 鶴, つる
swan, 白鳥, はくちょう
gull, seagull, かもめ, うみねこ
sparrow, 雀, すずめ
fish, 魚, さかな
goldfish, 金魚, きんぎょ
carp, koi, 鯉
whale, 鯨, くじら
crab, 蟹, かに
shell, seashell, 貝, 貝殻, かいがら
insect, bug, 虫, 昆虫, むし, こんちゅう
butterfly, 蝶, ちょうちょ
firefly, 蛍, ほたる
dragonfly, とんぼ
bee, 蜂, みつばち
`;
