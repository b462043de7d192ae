import { expect, test } from 'vitest';
import { buildPrompt } from '../apps/functions/src/model/role-play-prompt';
import { getUnmetTaskIds } from '../apps/functions/src/model/turn.rules';
import { getSubScene } from '../apps/functions/src/practice/sub-scenes';
import { CHECKOUT } from '../apps/functions/test/turn-context';
import { buildCaseSet } from './case-set';
import type { CaseSource, EvalCase } from './case.schema';
import { AMBIGUOUS_MISTAKES, OPTIONAL_TASK_IDS_BY_REPLY } from './content-cases';
import { buildEarlierTurns } from './preview-turns';

const CASES = buildCaseSet();

function describeCase({ context, askedTaskId }: EvalCase): string {
  return `${context.subScene.id}/${askedTaskId} ${context.text}`;
}

function listTexts(source: CaseSource): string[] {
  return CASES.filter((item) => item.source === source).map(({ context }) => context.text);
}

test('has at least 300 cases, all distinct', () => {
  expect(CASES.length).toBeGreaterThanOrEqual(300);
  expect(new Set(CASES.map(describeCase)).size).toBe(CASES.length);
});

test('every labelled task is unmet in its context', () => {
  const invalidCases = CASES.filter(({ context, askedTaskId, labels }) => {
    const unmetTaskIds = getUnmetTaskIds(context.subScene, context.earlierTurns);
    const taskIds = [askedTaskId, ...labels.expectedTaskIds, ...labels.optionalTaskIds];
    return taskIds.some((id) => !unmetTaskIds.includes(id));
  });
  expect(invalidCases.map(describeCase)).toEqual([]);
});

test('no paraphrase or held-out mistake is in its system prompt', () => {
  const leakedCases = CASES.filter(({ source, context }) => {
    if (source !== 'paraphrases' && source !== 'mistakes') return false;
    return buildPrompt(context)[0]?.content.includes(` ${context.text}`);
  });
  expect(leakedCases.map(describeCase)).toEqual([]);
});

test('every label exception names a line of the content', () => {
  expect(listTexts('content-replies')).toEqual(
    expect.arrayContaining(Object.keys(OPTIONAL_TASK_IDS_BY_REPLY)),
  );
  expect(listTexts('content-mistakes')).toEqual(expect.arrayContaining(AMBIGUOUS_MISTAKES));
});

test('earlier turns end with the question of the asked task', () => {
  expect(buildEarlierTurns(CHECKOUT, 'payment')).toMatchObject([
    { text: 'はい、一枚お願いします。', tasksMet: ['bag'] },
    {
      text: '持っていません。',
      tasksMet: ['bag', 'point-card'],
      replyJa: '340円です。お支払いはどうなさいますか。',
    },
  ]);
});

test('consecutive lines of the character form one reply', () => {
  const turns = buildEarlierTurns(getSubScene('shopping-fitting-room'), 'size');
  expect(turns.at(-1)?.replyJa).toMatch(/^どうぞ。.*サイズはいかがですか。$/);
});

test('an unknown askedTaskId is an error', () => {
  expect(() => buildEarlierTurns(CHECKOUT, 'tip')).toThrow('askedTaskId "tip"');
});
