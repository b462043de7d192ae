/** A word as written, followed by its reading when it has kanji. */
export type Word = readonly [written: string, kana?: string];

/** Parses a space-separated list of `written` or `written:kana`. */
function parseWords(list: string): Word[] {
  return list.split(' ').map((entry) => {
    const [written = '', kana] = entry.split(':');
    return [written, kana];
  });
}

/** Each word of a group counts as the group's first word. */
export const SYNONYM_GROUPS = [
  'トイレ 手洗い:てあらい 化粧室:けしょうしつ',
  'レシート 領収書:りょうしゅうしょ',
  'チケット 切符:きっぷ',
  'スーツケース 荷物:にもつ',
  'かばん 鞄 バッグ リュック',
  'スマホ 携帯:けいたい スマートフォン',
  'カード クレジットカード クレジット',
  'アリペイ Alipay',
  'おすすめ お勧め 人気:にんき',
  'のど 喉',
  'おなか お腹',
  'えび 海老',
  'どこ どちら',
  'いくら 料金:りょうきん 値段:ねだん',
  'いつ 何時:なんじ',
  'どのくらい どのぐらい どれくらい どれぐらい 何分:なんぷん',
  'いちど 一度 一回:いっかい 1回',
  '会計:かいけい 勘定:かんじょう',
  '朝食:ちょうしょく 朝ご飯:あさごはん 朝ごはん',
  '明日:あした あす',
  '止め:とめ 降り:おり 降ろし:おろし',
  '観光:かんこう 旅行:りょこう',
].map(parseWords);

/** A task whose `criterionEn` matches `criterionPattern` accepts any of `words`. */
export const WORD_CATEGORIES = [
  {
    criterionPattern: /payment method/,
    words: parseWords(
      '現金:げんきん カード スイカ Suica アリペイ ウィーチャット WeChat ペイペイ PayPay 銀聯:ぎんれん',
    ),
  },
  {
    criterionPattern: /colour/,
    words: parseWords('赤:あか 青:あお 白:しろ 黒:くろ 緑:みどり 黄色:きいろ ピンク グレー'),
  },
];

/** Numbers and counters that a learner may spell by sound. */
export const QUANTITY_WORDS = parseWords(
  '一:いち 四:よん 六:ろく 八:はち 一つ:ひとつ 二つ:ふたつ 三つ:みっつ 一人:ひとり 二人:ふたり 三人:さんにん 三日:みっか 四日:よっか 五日:いつか',
);

/** Words that carry politeness or grammar and no topic. */
export const FUNCTION_WORDS = parseWords(
  [
    'すみません ごめんなさい あの ええと じゃあ はい いいえ いえ どうぞ もちろん そうです いいです',
    '大丈夫:だいじょうぶ 結構:けっこう お願い:おねがい 願い:ねがい 下さい:ください 欲しい:ほしい 申します:もうします',
    'です ですか ですが ですね でした ます ますか ますね ません ませんか ました ない たい んです なんです けど',
    'あります ありますか ありません ある います いません しています します しました したい して',
    'いります いりません いらない 要り もらえ もらい いただけ いただき でき 出来 おります ございます なり かかり かかる',
    'から まで ので でも では には だけ ごろ くらい ぐらい ほう という って さん ところ そのまま 一番:いちばん ちょっと もっと もう 少し:すこし',
    'あれ これ それ この その ここ こちら 私:わたし',
  ].join(' '),
);

export const QUESTION_WORDS = parseWords('どこ どれ いつ いくら どのくらい');

/** Kanji of common verbs and prefixes, which identify no topic without another word. */
export const GENERIC_KANJI = '行来使教言見入出持払買分何今大';
