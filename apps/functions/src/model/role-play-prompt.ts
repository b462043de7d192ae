import { getTasksMet, type SubScene, type Turn } from '@tabimikan/core';
import type { TurnContext } from './model';
import { ROLE_PLAY_INSTRUCTIONS } from './role-play-instructions';
import { getUnmetTaskIds } from './turn.rules';

interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

function describeScene(subScene: SubScene, variationEn: string | null): string {
  const { aiRoleJa, aiRoleZh, settingEn, summaryZh, tasks, previewLines } = subScene;
  return [
    '# Scene',
    `Your character: ${aiRoleJa} (${aiRoleZh})`,
    `Facts: ${settingEn}`,
    `What the learner has been told: ${summaryZh}`,
    '',
    'Tasks, as id: criterion (the prompt that the learner sees):',
    ...tasks.map(({ id, criterionEn, promptZh }) => `- ${id}: ${criterionEn} (${promptZh})`),
    '',
    'Reference dialogue, which the learner has studied. Use its tone and phrases where they fit; it is not a script. Consecutive learner lines are alternatives, and all are correct:',
    ...previewLines.map(({ speaker, ja, kana }) =>
      speaker === 'other' ? `- You: ${ja} (${kana})` : `- Learner: ${ja}`,
    ),
    '',
    'Errors that Chinese speakers often make here:',
    ...subScene.commonMistakes.map(
      ({ original, better, noteZh }) => `- ${original} should be ${better} ${noteZh}`,
    ),
    '',
    `Complication: ${variationEn ?? 'None.'}`,
    '',
    `You have opened the conversation with: ${previewLines[0].ja}`,
  ].join('\n');
}

/** JSON encoding keeps `text` from imitating the fields around it. */
function buildLearnerMessage(
  subScene: SubScene,
  earlierTurns: readonly Turn[],
  text: string,
): PromptMessage {
  const content = JSON.stringify({
    turn: earlierTurns.length + 1,
    unmetTaskIds: getUnmetTaskIds(subScene, earlierTurns),
    learnerText: text,
  });
  return { role: 'user', content };
}

/** Shows `turn` as validated, so that the model does not imitate what the server dropped. */
function buildReplyMessage(earlierTurns: readonly Turn[], turn: Turn): PromptMessage {
  const earlierTasksMet = getTasksMet(earlierTurns);
  const { correction, hint } = turn;
  const content = JSON.stringify({
    tasksMet: turn.tasksMet.filter((id) => !earlierTasksMet.includes(id)),
    replyJa: turn.replyJa,
    replyZh: turn.replyZh,
    replyKana: turn.replyKana ?? '',
    inputLanguage: turn.inputLanguage,
    transliteratedInput: turn.transliteratedInput,
    quality: turn.quality,
    correction: correction && { ...correction, betterKana: correction.betterKana ?? '' },
    hint: hint && { ...hint, kana: hint.kana ?? '' },
  });
  return { role: 'assistant', content };
}

/** Each turn's messages extend the previous turn's, so that the provider caches the prefix. */
export function buildPrompt(context: TurnContext): PromptMessage[] {
  const { subScene, variationEn, earlierTurns, text } = context;
  return [
    {
      role: 'system',
      content: `${ROLE_PLAY_INSTRUCTIONS}\n\n${describeScene(subScene, variationEn)}`,
    },
    ...earlierTurns.flatMap((turn, turnIndex) => {
      const precedingTurns = earlierTurns.slice(0, turnIndex);
      return [
        buildLearnerMessage(subScene, precedingTurns, turn.text),
        buildReplyMessage(precedingTurns, turn),
      ];
    }),
    buildLearnerMessage(subScene, earlierTurns, text),
  ];
}
