import type { Phrase } from '@tabimikan/core';

export type Line = Pick<Phrase, 'ja' | 'kana' | 'zh'>;

export function splitSentences(text: string): string[] {
  return text
    .split(/(?<=[。！？!?])/)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}

export function splitKanaWords(kana: string): string[] {
  return kana.replaceAll('|', '').match(/[ぁ-ゖァ-ヴー]+/g) ?? [];
}

export function joinLines(lines: readonly Line[]): Line {
  return {
    ja: lines.map(({ ja }) => ja).join(''),
    kana: lines.map(({ kana }) => kana).join(' '),
    zh: lines.map(({ zh }) => zh).join(''),
  };
}

/** Returns all of `line` when its translation is divided into sentences differently. */
export function getLastSentence(line: Line): Line {
  const ja = splitSentences(line.ja);
  const zh = splitSentences(line.zh);
  if (ja.length !== zh.length) return line;
  const kana = splitSentences(line.kana);
  return { ja: ja.at(-1) ?? '', kana: kana.at(-1) ?? '', zh: zh.at(-1) ?? '' };
}

export function isQuestion({ ja }: Pick<Line, 'ja'>): boolean {
  return /(か。|？|ましょう。)$/.test(ja);
}
