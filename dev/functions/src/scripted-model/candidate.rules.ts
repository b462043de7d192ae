import { getSuggestedReplies, type CommonMistake, type SubScene } from '@tabimikan/core';
import { getLastSentence } from './line.rules';
import { applyReadings, type Readings, type SpokenLine } from './reading.rules';
import { COURTESIES, GREETINGS, REPEAT_REQUESTS, THANKS } from './stock-lines';

export type Intent =
  | { kind: 'answer'; taskId: string }
  | { kind: 'mistake'; taskId: string; mistake: CommonMistake }
  | { kind: 'repeat-request' | 'greeting' | 'thanks' | 'courtesy' | 'key-phrase' | 'echo' };

/** A whole line that the scripted model recognises, with its intent. */
export type Candidate = SpokenLine & Intent;

function assignIntent(lines: readonly SpokenLine[], intent: Intent): Candidate[] {
  return lines.map(({ ja, kana }) => ({ ja, kana, ...intent }));
}

/** Lists candidates by priority: of two that match equally well, the earlier one is selected. */
export function listCandidates(
  subScene: SubScene,
  unmetTaskIds: readonly string[],
  readings: Readings,
): Candidate[] {
  const taskIds = new Set([...unmetTaskIds, ...subScene.tasks.map(({ id }) => id)]);
  const answers = [...taskIds].flatMap((taskId) =>
    assignIntent(getSuggestedReplies(subScene, taskId), { kind: 'answer', taskId }),
  );
  const mistakes = subScene.commonMistakes.flatMap((mistake): Candidate[] => {
    const { taskId, original, better, betterKana } = mistake;
    return [
      { ja: better, kana: betterKana, kind: 'answer', taskId },
      { ja: original, kana: applyReadings(original, readings), kind: 'mistake', taskId, mistake },
    ];
  });
  const keyPhrases = subScene.keyPhrases.filter(({ speaker }) => speaker === 'learner');
  const characterLines = [...subScene.previewLines, ...subScene.keyPhrases]
    .filter(({ speaker }) => speaker === 'other')
    .flatMap((line) => [line, getLastSentence(line)]);

  return [
    ...answers,
    ...mistakes,
    ...assignIntent(REPEAT_REQUESTS, { kind: 'repeat-request' }),
    ...assignIntent(GREETINGS, { kind: 'greeting' }),
    ...assignIntent(THANKS, { kind: 'thanks' }),
    ...assignIntent(COURTESIES, { kind: 'courtesy' }),
    ...assignIntent(keyPhrases, { kind: 'key-phrase' }),
    ...assignIntent(characterLines, { kind: 'echo' }),
  ];
}
