/** What the scripted character says when the content has no line for the occasion. */
export const STOCK_LINES = {
  acknowledge: { ja: 'はい、わかりました。', kana: 'はい、 わかりました。', zh: '好的，明白了。' },
  respond: { ja: 'はい、どうも。', kana: 'はい、 どうも。', zh: '好的，谢谢。' },
  defer: {
    ja: 'それは、あとで確認しますね。',
    kana: 'それ は、 あと で かくにん します ね。',
    zh: '这个我稍后帮您确认。',
  },
  repeat: {
    ja: 'もう一度言いますね。',
    kana: 'もう いちど いいます ね。',
    zh: '我再说一遍。',
  },
  notUnderstood: {
    ja: 'すみません、よくわかりませんでした。',
    kana: 'すみません、 よく わかりません でした。',
    zh: '不好意思，我没太听明白。',
  },
  japaneseOnly: {
    ja: 'すみません、日本語でお願いできますか。',
    kana: 'すみません、 にほんご で おねがい できます か。',
    zh: '不好意思，能请您说日语吗？',
  },
  invite: {
    ja: '何かございますか。',
    kana: 'なに か ございます か。',
    zh: '请问您有什么需要吗？',
  },
  turnLimit: {
    ja: 'すみません、そろそろお時間です。ありがとうございました。',
    kana: 'すみません、 そろそろ おじかん です。 ありがとう ございました。',
    zh: '不好意思，时间差不多了。谢谢您。',
  },
};

function listLines(kanaByJa: Record<string, string>): { ja: string; kana: string }[] {
  return Object.entries(kanaByJa).map(([ja, kana]) => ({ ja, kana }));
}

/** Learner lines that are understood in every sub-scene. */
export const YES_NO_ANSWERS = listLines({
  はい: 'はい',
  ええ: 'ええ',
  いいえ: 'いいえ',
  いえ: 'いえ',
  そうです: 'そう です',
  いいです: 'いい です',
  あります: 'あります',
  ありません: 'ありません',
  ないです: 'ない です',
  いります: 'いります',
  いりません: 'いりません',
  いらないです: 'いらない です',
  大丈夫: 'だいじょうぶ',
  大丈夫です: 'だいじょうぶ です',
  結構です: 'けっこう です',
  お願いします: 'おねがい します',
});

export const REPEAT_REQUESTS = listLines({
  わかりません: 'わかりません',
  分かりません: 'わかりません',
  よくわかりません: 'よく わかりません',
  日本語がよく分かりません: 'にほんご が よく わかりません',
  もう一度: 'もう いちど',
  もう一度お願いします: 'もう いちど おねがい します',
  もう一度言ってください: 'もう いちど いって ください',
  ゆっくりお願いします: 'ゆっくり おねがい します',
});

export const COURTESIES = listLines({
  こんにちは: 'こんにちは',
  こんばんは: 'こんばんは',
  おはようございます: 'おはよう ございます',
  すみません: 'すみません',
  ありがとう: 'ありがとう',
  ありがとうございます: 'ありがとう ございます',
  わかりました: 'わかりました',
});

/** Full names that the content shortens. */
export const SYNONYMS = Object.entries({ クレジットカード: 'カード' });
