import {
  getCorrection,
  getSuggestedReplies,
  toSoundKey,
  type JapaneseLine,
  type SubScene,
  type Turn,
} from '@tabimikan/core';
import { getLocalDate } from '../allowance/allowance.rules';
import type { ClosedSession } from '../sessions/session.schema';
import type { CardContent, ReviewCard } from './card.schema';

export function getAnswer(content: CardContent): Pick<JapaneseLine, 'ja' | 'kana'> {
  return content.kind === 'hint' ? content.hint : { ja: content.better, kana: content.betterKana };
}

function listTurnContents(turn: Turn): CardContent[] {
  const correction = getCorrection(turn);
  const contents: CardContent[] = [];
  if (correction !== null) contents.push({ kind: 'correction', ...correction });
  if (turn.inputLanguage === 'chinese' && turn.hint !== null) {
    contents.push({ kind: 'hint', source: 'learner', promptZh: turn.text, hint: turn.hint });
  }
  return contents;
}

function listTaskHintContents(subScene: SubScene, hintedTaskIds: string[]): CardContent[] {
  return subScene.tasks.flatMap(({ id, promptZh }) => {
    const [reply] = getSuggestedReplies(subScene, id);
    if (!hintedTaskIds.includes(id) || reply === undefined) return [];
    const hint = { ja: reply.ja, kana: reply.kana, zh: reply.zh };
    return { kind: 'hint', source: 'task', promptZh, hint };
  });
}

/** Cards with the same answer get the same id. `subScene` is null once the content has dropped it. */
export function createSessionCards(
  session: ClosedSession,
  subScene: SubScene | null,
): ReviewCard[] {
  const taskHints = subScene === null ? [] : listTaskHintContents(subScene, session.hintedTaskIds);
  return [...session.turns.flatMap(listTurnContents), ...taskHints].map((content) => ({
    id: toSoundKey(getAnswer(content).ja),
    subSceneId: session.subSceneId,
    titleZh: session.titleZh,
    addedAt: session.endedAt,
    dueDate: getLocalDate(new Date(session.endedAt)),
    schedule: null,
    content,
  }));
}

/** A repeat restarts the schedule. A hint never replaces a correction, which has the note. */
export function mergeCards(storedCard: ReviewCard | null, newCard: ReviewCard): ReviewCard {
  return storedCard?.content.kind === 'correction' && newCard.content.kind === 'hint'
    ? { ...newCard, content: storedCard.content }
    : newCard;
}
