import { ALPHANUMERIC, KANJI, KATAKANA } from './characters';

const NOUN_CHARACTER = `[${KANJI}${KATAKANA}${ALPHANUMERIC}]`;

/** The end of one word and the start of the next, for the pairs that read as one unit. */
const BOUND_PAIRS: [RegExp, RegExp][] = [
  // Compounds with a loanword: ポイント カード, 銀聯 カード.
  [new RegExp(`${NOUN_CHARACTER}$`, 'u'), new RegExp(`^[${KATAKANA}]`, 'u')],
  // Light and honorific verbs after a noun or a verb stem: お願い します, お待ち ください.
  [
    new RegExp(`(?:${NOUN_CHARACTER}|[いきぎしちびみりえけせべめれ])$`, 'u'),
    /^(?:し[まてた]|する|でき|いたし|なさい|くださ|いただ)/,
  ],
  // Auxiliaries after the て form: 入って います, 教えて ください.
  [/(?:て|[んい]で)$/, /^(?:い[まるな]|お[りき]|あり|しまい|くださ|もらえ|いただ)/],
  // Set phrases: ありがとう ございます, 申し訳 ございません.
  [/(?:とう|よう|訳)$/, /^(?:ござい|ありませ)/],
];

/** True when a line should break between two adjacent words only if they do not fit on one. */
export function isBoundPair(word: string, nextWord: string): boolean {
  return BOUND_PAIRS.some(([end, start]) => end.test(word) && start.test(nextWord));
}
