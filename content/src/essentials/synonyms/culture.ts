export const CULTURE_SYNONYMS = `
japan, 日本, にほん, にっぽん
japanese style, 和風, わふう
city, town, urban, 街, 都市, 都会, まち, とかい
village, countryside, 村, 集落, 田舎, いなか
street, streetscape, 街並み, 町並み, 路地, まちなみ
road, path, 道, 道路, みち, どうろ
building, architecture, 建物, 建築, たてもの, ビル
house, home, 家, 住宅, いえ
room, interior, 部屋, 室内, へや, インテリア
window, 窓, まど
bridge, 橋, 大橋, はし
tower, 塔, タワー
lighthouse, 灯台, とうだい
harbour, harbor, port, 港, 漁港, みなと
factory, industrial, 工場, こうじょう
station, 駅, えき
school, 学校, がっこう
shop, store, 店, お店, みせ, ショップ
park, 公園, こうえん
garden, 庭, 庭園, にわ, ていえん
castle, 城, お城, 天守閣, しろ, おしろ
shrine, jinja, 神社, 神宮, じんじゃ
temple, 寺, お寺, 寺院, てら, おてら
torii, 鳥居, とりい
pagoda, 五重塔, 三重塔
buddha, 仏像, 大仏, 石仏, ぶつぞう
church, 教会, 天主堂, きょうかい
hot spring, onsen, 温泉, おんせん
festival, matsuri, 祭, 祭り, お祭り, まつり, フェスティバル
fireworks, hanabi, 花火, はなび
lantern, 提灯, 灯籠, ちょうちん, ランタン
illumination, イルミネーション, ライトアップ
carp streamer, koinobori, 鯉のぼり, こいのぼり
kimono, 着物, きもの
yukata, 浴衣, ゆかた
new year, 正月, お正月, 新年, 年賀, しょうがつ, おしょうがつ, しんねん, ねんが
christmas, xmas, クリスマス
halloween, ハロウィン, ハロウィーン
valentine, バレンタイン
birthday, 誕生日, 生誕祭, たんじょうび, バースデー
wedding, 結婚, 結婚式, けっこん, ウェディング
celebration, congratulations, お祝い, おいわい, おめでとう
anniversary, 記念日, 周年, きねんび
graduation, 卒業, そつぎょう
thanks, thank you, 感謝, かんしゃ, ありがとう
gift, present, 贈り物, ギフト, プレゼント
travel, trip, journey, 旅, 旅行, たび, りょこう
camp, キャンプ
hiking, hiker, trekking, 登山, とざん, ハイキング
train, railway, 電車, 鉄道, 列車, でんしゃ, てつどう
car, 車, 自動車, くるま
bicycle, bike, 自転車, じてんしゃ
boat, ship, 船, 舟, ふね, ボート
aeroplane, airplane, plane, 飛行機, ひこうき
person, people, 人, 人物, ひと, じんぶつ
woman, women, 女性, じょせい
man, men, 男性, だんせい
girl, 女の子, 少女, おんなのこ
boy, 男の子, 少年, おとこのこ
child, children, kid, 子供, 子ども, こども
family, 家族, かぞく
friend, 友達, 友人, ともだち
face, 顔, かお
smile, 笑顔, えがお, スマイル
hand, 手
heart, ハート
love, 愛, 恋, 恋愛, れんあい
food, meal, 食べ物, 料理, たべもの, りょうり, グルメ > sushi, 寿司, ramen, ラーメン, cake, ケーキ, bread, fruit, 果物
drink, beverage, 飲み物, のみもの, ドリンク
coffee, 珈琲, コーヒー
cafe, 喫茶店, 喫茶, きっさてん, カフェ
tea, 茶, お茶, 紅茶, おちゃ
matcha, 抹茶, まっちゃ
sake, 日本酒, にほんしゅ
beer, ビール
sweets, dessert, お菓子, おかし, スイーツ, デザート
cake, ケーキ
bread, bakery, パン, ベーカリー
rice, 米, ご飯, ごはん
sushi, 寿司, 鮨, すし
ramen, ラーメン
meat, 肉, にく
egg, 卵, 玉子, たまご
fruit, 果物, くだもの, フルーツ
vegetable, 野菜, やさい
apple, 林檎, りんご
strawberry, 苺, いちご
peach, 桃, もも
music, 音楽, おんがく, ミュージック
concert, gig, ライブ, コンサート
band, バンド
book, 本, 書籍, ほん
sport, スポーツ
football, soccer, サッカー
baseball, 野球, やきゅう
team, チーム
game, gaming, ゲーム
manga, comic, 漫画, まんが, コミック
anime, アニメ
doujin, doujinshi, fanzine, 同人, 同人誌, どうじん
fan event, convention, 即売会, そくばいかい
price list, menu, お品書き, おしながき, メニュー
new release, 新刊, しんかん
oshi, 推し, 推し活, おしかつ
idol, アイドル
livestream, streaming, 配信, はいしん
notice, announcement, 告知, お知らせ, こくち, おしらせ
event, イベント
sale, discount, 割引, セール
business, office, 仕事, しごと, ビジネス, オフィス
umbrella, 傘, かさ
balloon, 風船, ふうせん, バルーン
crown, 王冠, おうかん
ghost, 幽霊, お化け, おばけ
angel, 天使, てんし
`;
