/** Bodies of regular expression character classes. `KANJI` needs the `u` flag. */
export const HIRAGANA = 'ぁ-ゖ';
export const KATAKANA = 'ァ-ヴー';
export const KANA = HIRAGANA + KATAKANA;
export const KANJI = '々〆〇ヵヶ\\u3400-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{323AF}';
export const ALPHANUMERIC = '0-9A-Za-z０-９Ａ-Ｚａ-ｚ';
export const SPOKEN_SYMBOLS = '%％℃¥￥';

/** Kana that cannot start a word. */
export const DEPENDENT_KANA = 'ぁぃぅぇぉっゃゅょんァィゥェォッャュョンー';

/** Every character that is pronounced. The rest is punctuation or spacing. */
export const SPOKEN = KANA + KANJI + ALPHANUMERIC + SPOKEN_SYMBOLS;

const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

/** Unlike wanakana's `toHiragana`, keeps ー and Latin letters, and so the length of `text`. */
export function foldKatakana(text: string): string {
  return text.replace(/[ァ-ヴ]/g, (katakana) =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}
