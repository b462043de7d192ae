import { toRomaji } from 'wanakana';
import { foldKatakana, KANJI } from './characters';

/** wanakana spells these as two syllables (ふぁ as "fua"). */
const LOANWORD_SYLLABLES = {
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  てぃ: 'ti',
  でぃ: 'di',
  でゅ: 'dyu',
  とぅ: 'tu',
  どぅ: 'du',
  つぁ: 'tsa',
  つぇ: 'tse',
  つぉ: 'tso',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
  ゔぁ: 'va',
  ゔぃ: 'vi',
  ゔぇ: 've',
  ゔぉ: 'vo',
};

const ROMAJI_OPTIONS = {
  customRomajiMapping: {
    ...LOANWORD_SYLLABLES,
    ...Object.fromEntries(
      Object.entries(LOANWORD_SYLLABLES).map(([kana, romaji]) => [
        `っ${kana}`,
        romaji.charAt(0) + romaji,
      ]),
    ),
    を: 'o',
    '・': ' ',
  },
};

/** A final は after one of these is the particle. */
const FINAL_WA_PATTERN = /^(こんにち|こんばん|それで|また|じつ|から|まで|[でにとへ])は$/;

/** The う of these words starts a morpheme, so it does not lengthen the vowel before it. */
const SEPARATE_U_PATTERN =
  /^(?:おも|まよ|ひろ|さそ|そろ|す)(?=う$)|^お(?=う(?:かが|け|ち))|.の(?=うち)/;

function convertKana(hiragana: string): string {
  return toRomaji(hiragana, ROMAJI_OPTIONS);
}

/** A lone は is the noun 歯 at the start of the line or before a case particle. */
function respellParticles(hiragana: string): string {
  return hiragana.replace(/[ぁ-ゖー|]+/g, (word: string, offset: number) => {
    if (word === 'へ') return 'え';
    if (word !== 'は') return word.replace(FINAL_WA_PATTERN, '$1わ');
    const isNoun = offset === 0 || /^ [がをの](?![ぁ-ゖー])/.test(hiragana.slice(offset + 1));
    return isNoun ? 'は' : 'わ';
  });
}

function addMacrons(romaji: string): string {
  return romaji
    .replace(/aa|uu|ee|o[ou]|[aiueo]-/g, (vowels) => `${vowels.charAt(0)}\u0304`)
    .normalize('NFC');
}

/** Converts a spaced reading to lowercase modified Hepburn. */
export function romanizeReading(kana: string): string {
  const hiragana = respellParticles(foldKatakana(kana))
    .replace(/[ぁ-ゖー]+/g, (word) => word.replace(SEPARATE_U_PATTERN, '$&|'))
    .replaceAll('を', '|を|');
  return addMacrons(convertKana(hiragana)).replaceAll('|', '').replace(/\s+/g, ' ').trim();
}

const SOUND_FOLDS: readonly (readonly [RegExp, string])[] = [
  [new RegExp(`[^a-z0-9${KANJI}]`, 'gu'), ''],
  [/cch/g, 'tch'],
  [/sh/g, 'sy'],
  [/ch/g, 'ty'],
  [/jy?|dy/g, 'zy'],
  [/([stz])yi/g, '$1i'],
  [/tsu/g, 'tu'],
  [/d([iu])/g, 'z$1'],
  [/fu/g, 'hu'],
  [/c/g, 'k'],
  [/ha/g, 'wa'],
  [/he/g, 'e'],
  [/wo/g, 'o'],
  [/m(?=[bmp])/g, 'n'],
  [/o[ou]+/g, 'o'],
  [/e[ei]+/g, 'e'],
  [/([aiun])\1+/g, '$1'],
];

/**
 * Returns a comparison key that is equal for every kana or romaji spelling of the same sounds.
 * Kanji and digits pass through; spacing and punctuation are dropped.
 */
export function toSoundKey(text: string): string {
  const romaji = convertKana(foldKatakana(text.normalize('NFKC').toLowerCase())).normalize('NFD');
  return SOUND_FOLDS.reduce((key, [pattern, folded]) => key.replace(pattern, folded), romaji);
}
