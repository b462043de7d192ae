import { getSuggestedReplies, type SubScene } from '@tabimikan/core';
import type { Line } from './line.rules';

const MIN_SHARED_HAN_RATIO = 0.7;

function listHanCharacters(text: string): Set<string> {
  return new Set(text.match(/\p{Script=Han}/gu));
}

/** The Dice coefficient of the two texts' Han characters. */
function measureSharedHanRatio(text: string, zh: string): number {
  const [textCharacters, zhCharacters] = [listHanCharacters(text), listHanCharacters(zh)];
  const sharedCount = [...textCharacters].filter((character) => zhCharacters.has(character)).length;
  return (2 * sharedCount) / (textCharacters.size + zhCharacters.size);
}

/** The learner line whose meaning `chineseText` resembles, or the first reply of `taskId`. */
export function selectHint(
  subScene: SubScene,
  taskId: string,
  chineseText: string | null,
): Line | null {
  const replies = getSuggestedReplies(subScene, taskId);
  const [closest] = [...replies, ...subScene.keyPhrases, ...subScene.previewLines]
    .filter(({ speaker }) => speaker === 'learner')
    .map((line) => ({ line, ratio: measureSharedHanRatio(chineseText ?? '', line.zh) }))
    .filter(({ ratio }) => ratio >= MIN_SHARED_HAN_RATIO)
    .sort((a, b) => b.ratio - a.ratio);
  const hint = closest?.line ?? replies[0];
  return hint ? { ja: hint.ja, kana: hint.kana, zh: hint.zh } : null;
}
