import { bundledContent } from '@tabimikan/content';
import { contentSchema } from '@tabimikan/core';
import { expect, test } from 'vitest';
import { buildSearchIndex } from './search-index';
import { searchPhrases } from './search.rules';

const { subScenes } = contentSchema.parse(bundledContent);
const entries = await buildSearchIndex(subScenes);

function searchTexts(query: string) {
  return searchPhrases(entries, query).map(({ ja }) => ja);
}

test('indexes every preview line and key phrase exactly once', () => {
  const texts = subScenes.flatMap(({ previewLines, keyPhrases }) =>
    [...previewLines, ...keyPhrases].map(({ ja }) => ja),
  );
  expect(entries.map(({ phrase }) => phrase.ja).sort()).toEqual([...new Set(texts)].sort());
});

test.each([
  ['Chinese', '叫救护车'],
  ['Japanese', '救急車を呼んで'],
  ['hiragana', 'きゅうきゅうしゃ'],
  ['katakana', 'キュウキュウシャ'],
  ['half-width katakana', 'ｷｭｳｷｭｳｼｬ'],
  ['Hepburn romaji', 'kyūkyūsha o yonde'],
  ['keyboard romaji', 'kyuukyuusyawoyonde'],
  ['full-width capitals', 'ＫＹＵＫＹＵＳＨＡ'],
  ['an incomplete syllable', 'kyuukyuush'],
  ['words in another order', '救护车 帮我'],
])('finds a phrase by %s', (_, query) => {
  expect(searchTexts(query)).toContain('救急車を呼んでください！');
});

test('finds Latin letters in any case and width', () => {
  expect(searchTexts('ａｅｄ')[0]).toContain('AED');
});

test('finds a word whose first vowel follows another vowel', () => {
  expect(searchTexts('ii desu ka')).toContain('翻訳アプリを使ってもいいですか。');
});

test('finds the phrases of a sub-scene by its title', () => {
  expect(searchTexts('看医生')).toContain('ここが痛いです。');
});

test('puts an exact match first', () => {
  expect(searchTexts('ここの住所を教えてください')[0]).toBe('ここの住所を教えてください。');
});

test('puts a match at the start of a word before one inside a word', () => {
  const hasWordMatches = searchPhrases(entries, 'eki').map(({ kana }) =>
    /(^|[ 、。])えき/.test(kana),
  );
  expect(new Set(hasWordMatches).size).toBe(2);
  expect(hasWordMatches.lastIndexOf(true)).toBeLessThan(hasWordMatches.indexOf(false));
});

test("puts the learner's phrases before the other speaker's", () => {
  const speakers = searchPhrases(entries, 'パスポート').map(({ speaker }) => speaker);
  expect(new Set(speakers).size).toBe(2);
  expect(speakers.lastIndexOf('learner')).toBeLessThan(speakers.indexOf('other'));
});

test.each(['恐龙', '。？', '.*', '🍊', 'zzz', 'あ'.repeat(500) + 'ぬ'.repeat(500)])(
  'finds nothing for input %#',
  (query) => {
    expect(searchTexts(query)).toEqual([]);
  },
);

test('finds the same phrases by a Chinese synonym', () => {
  expect(searchTexts('卫生间')).toEqual(expect.arrayContaining(searchTexts('厕所')));
  expect(searchTexts('卫生间')).not.toEqual([]);
});
