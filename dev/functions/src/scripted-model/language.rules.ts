import { toSoundKey, type InputLanguage, type SubScene } from '@tabimikan/core';
import { isKatakana, toHiragana } from 'wanakana';
import { splitKanaWords } from './line.rules';

const KANA_BY_PARTICLE = new Map([
  ['wa', 'は'],
  ['o', 'を'],
  ['e', 'へ'],
]);

function convertRomaji(romaji: string): string {
  return toHiragana(romaji.replace(/(.)\u0304/g, '$1$1'));
}

/** Lists the words of `text`, and each comma or inner full stop. */
function splitRomajiWords(text: string): string[] {
  const romaji = text.toLowerCase().replaceAll('ō', 'ou').normalize('NFKD');
  return romaji.replace(/m(?=[bp])/g, 'n').match(/[a-z\u0304'-]+|\d+|[,.](?=\s*[a-z])/g) ?? [];
}

/** Decides by script alone, so a Japanese word written only in kanji counts as Chinese. */
export function detectLanguage(text: string): InputLanguage {
  if (/[ぁ-ゖァ-ヴ]/.test(text.normalize('NFKC'))) return 'japanese';
  if (/\p{Script=Han}/u.test(text)) return 'chinese';
  const kana = splitRomajiWords(text).map(convertRomaji).join('');
  return /^(?=.*[ぁ-ゖ])[^a-z]+$/.test(kana) ? 'romaji' : 'other';
}

export function isForeign(language: InputLanguage): boolean {
  return language === 'chinese' || language === 'other';
}

/** Writes `romaji` in kana, with the loanwords of `subScene` in katakana. */
export function transliterateRomaji(romaji: string, subScene: SubScene): string {
  const loanwords = [...subScene.previewLines, ...subScene.keyPhrases]
    .flatMap(({ kana }) => splitKanaWords(kana))
    .filter((word) => isKatakana(word));
  return splitRomajiWords(romaji)
    .map(
      (word) =>
        KANA_BY_PARTICLE.get(word) ??
        loanwords.find((loanword) => toSoundKey(loanword) === toSoundKey(word)) ??
        convertRomaji(word),
    )
    .join('');
}
