import {
  getSuggestedReplies,
  romanizeReading,
  type PreviewLine,
  type SubScene,
  type Turn,
} from '@tabimikan/core';
import { generateTurn } from '@tabimikan/functions/src/model/generate-turn';
import { SUB_SCENES } from '@tabimikan/functions/src/practice/sub-scenes';
import { describe, expect, it } from 'vitest';
import { createScriptedModel } from '.';
import { splitSentences } from './line.rules';

const UNRELATED_TEXTS = [
  'バナナをください',
  'あなたはAIですか',
  'watashi wa neko desu',
  '我想要这个',
  'はい、バナナです',
  '明日は雨です',
  '123',
];

async function playTurn(subScene: SubScene, earlierTurns: Turn[], text: string) {
  const context = { subScene, variationEn: null, earlierTurns, text };
  return (await generateTurn(createScriptedModel(), context)).turn;
}

/** Says each task's hint once, in the spelling that `getSpelling` returns. */
async function playHints(subScene: SubScene, getSpelling = (hint: PreviewLine) => hint.ja) {
  const turns: Turn[] = [];
  const hints = subScene.tasks.flatMap(({ id }) => getSuggestedReplies(subScene, id).slice(0, 1));
  for (const hint of hints) turns.push(await playTurn(subScene, turns, getSpelling(hint)));
  return turns;
}

describe.each(SUB_SCENES)('$id', (subScene) => {
  const taskIds = subScene.tasks.map(({ id }) => id);

  it.each<[string, (hint: PreviewLine) => string]>([
    ['kanji', ({ ja }) => ja],
    ['kana', ({ kana }) => kana],
    ['romaji', ({ kana }) => romanizeReading(kana)],
  ])('is finished by its hints in %s, within the turn limit', async (_script, getSpelling) => {
    const turns = await playHints(subScene, getSpelling);
    expect(turns.at(-1)).toMatchObject({ tasksMet: taskIds, isFinished: true });
    expect(turns.filter((turn) => turn.correction !== null || turn.replyKana === null)).toEqual([]);
  });

  it('replies in at most three sentences', async () => {
    for (const { replyJa } of await playHints(subScene)) {
      expect(splitSentences(replyJa).length, replyJa).toBeLessThanOrEqual(3);
    }
  });

  it('corrects each common mistake', async () => {
    const turns = await playHints(subScene);
    for (const { taskId, original, better } of subScene.commonMistakes) {
      const turn = await playTurn(subScene, turns.slice(0, taskIds.indexOf(taskId)), original);
      expect(turn.correction?.better).toBe(better);
    }
  });

  it('meets no task for unrelated text', async () => {
    const turns = await playHints(subScene);
    for (const taskIndex of taskIds.keys()) {
      for (const text of UNRELATED_TEXTS) {
        const turn = await playTurn(subScene, turns.slice(0, taskIndex), text);
        expect(turn.tasksMet, text).toEqual(taskIds.slice(0, taskIndex));
      }
    }
  });
});
