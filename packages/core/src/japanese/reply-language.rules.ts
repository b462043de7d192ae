import { HIRAGANA, KANJI } from './characters';

/** Quotations, and names with an honorific, may be in any language. */
const QUOTED_OR_NAME_PATTERN = new RegExp(
  `「[^「」]*」|『[^『』]*』|(?:[${KANJI}]{1,4}|[A-Za-z ]{1,30})(?=様|さま|さん)`,
  'gu',
);

const JAPANESE_PATTERN = new RegExp(`[${HIRAGANA}ァ-ヴ円様駅]|^了解[。！]?$`);

/** Frequent Chinese words that occur neither in Japanese nor in personal names. */
const CHINESE_WORD_PATTERN =
  /[请您你妳们們这這吗嗎呢吧么麼哪个说說听懂]|(?<!怪)我(?![々慢が孫])|谢谢|謝謝|(?<![友良嗜])好的|没有|沒有|可以|稍等|欢迎|歡迎|(?<![今明昨当本後毎一])日元|一共|需要袋|要不要|抱歉|对不起|不好意思|明白了|知道了|再见/;

/** Unicode's ranges for the simplified radicals 纟, 见, 讠, 贝, 车, 钅, 门, 页, 饣 and 马. */
const SIMPLIFIED_PATTERN = /[纟-缵见-觑讠-谶贝-赣车-辚钅-镶门-阛页-颧饣-馕马-骧]/;

/** A run of more than 4 kanji is too long for a personal name. */
const LONG_KANJI_RUN_PATTERN = new RegExp(`[${KANJI}]{5,}`, 'gu');

/** Product and network names (Visit Japan Web) are capitalized or short, unlike a sentence. */
const ENGLISH_PHRASE_PATTERN = /[A-Za-z](?:,? [a-z]+){3}|[A-Za-z] [a-z]+[.!?]/;

function containsChinese(text: string): boolean {
  const longRuns = text.match(LONG_KANJI_RUN_PATTERN) ?? [];
  return CHINESE_WORD_PATTERN.test(text) || longRuns.some((run) => SIMPLIFIED_PATTERN.test(run));
}

/** False when any part of a model reply, other than a name or quotation, is Chinese or English. */
export function isJapaneseReply(text: string): boolean {
  const ownText = text.replace(QUOTED_OR_NAME_PATTERN, '');
  return (
    JAPANESE_PATTERN.test(ownText) &&
    !containsChinese(ownText) &&
    !ENGLISH_PHRASE_PATTERN.test(ownText)
  );
}
