import { MAX_QUALITY, type PreviewLine, type SubScene, type Turn } from '@tabimikan/core';
import type { TurnContext } from '../apps/functions/src/model/model';

interface Exchange {
  learnerLine: PreviewLine;
  replyLines: PreviewLine[];
}

/** Consecutive learner lines are alternatives, so each exchange keeps the first. */
function listExchanges({ previewLines }: SubScene): Exchange[] {
  const exchanges: Exchange[] = [];
  previewLines.forEach((line, index) => {
    if (line.speaker === 'other') {
      exchanges.at(-1)?.replyLines.push(line);
    } else if (previewLines[index - 1]?.speaker === 'other') {
      exchanges.push({ learnerLine: line, replyLines: [] });
    }
  });
  return exchanges;
}

/** Plays the preview up to the character's line that leads to `askedTaskId`. */
export function buildEarlierTurns(subScene: SubScene, askedTaskId: string): Turn[] {
  const exchanges = listExchanges(subScene);
  const taskIds = exchanges.map(({ learnerLine }) => learnerLine.taskId);
  if (!taskIds.includes(askedTaskId)) {
    throw new Error(`The preview of ${subScene.id} has no reply for askedTaskId "${askedTaskId}"`);
  }
  return exchanges
    .slice(0, taskIds.indexOf(askedTaskId))
    .map(({ learnerLine, replyLines }, index) => ({
      text: learnerLine.ja,
      learnerTurns: index + 1,
      isFinished: false,
      tasksMet: taskIds.slice(0, index + 1).filter((taskId) => taskId !== null),
      replyJa: replyLines.map(({ ja }) => ja).join(''),
      replyZh: replyLines.map(({ zh }) => zh).join(''),
      replyKana: replyLines.map(({ kana }) => kana).join(' '),
      inputLanguage: 'japanese',
      transliteratedInput: null,
      quality: MAX_QUALITY,
      correction: null,
      hint: null,
    }));
}

export function getPreviousLine({ subScene, earlierTurns }: TurnContext): string {
  return earlierTurns.at(-1)?.replyJa ?? subScene.previewLines[0].ja;
}
