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

/** Returns `line` whole when its translation cannot be divided into as many parts. */
export function splitLine(line: Line): Line[] {
  const ja = splitSentences(line.ja);
  const kana = splitSentences(line.kana);
  const zh = [splitSentences(line.zh), splitSentences(line.zh.replaceAll('，', '。'))].find(
    ({ length }) => length === ja.length,
  );
  if (zh === undefined) return [line];
  return ja.map((sentence, index) => ({
    ja: sentence,
    kana: kana[index] ?? '',
    zh: zh[index] ?? '',
  }));
}

export function getLastSentence(line: Line): Line {
  return splitLine(line).at(-1) ?? line;
}

export function isQuestion({ ja }: Pick<Line, 'ja'>): boolean {
  return /(か。|？|ましょう。)$/.test(ja);
}

/** True for a question that はい or いいえ cannot answer. */
export function isOpenQuestion({ ja }: Pick<Line, 'ja'>): boolean {
  return /何(?!か)|なん|どちら|どれ|どこ|どの|どう|いつ|いくら|いくつ/.test(ja);
}
