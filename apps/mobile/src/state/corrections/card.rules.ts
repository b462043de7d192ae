import {
  getCorrection,
  getSuggestedReplies,
  toSoundKey,
  type JapaneseLine,
  type SubScene,
  type Turn,
} from '@tabimikan/core';
import type { ClosedSession } from '../sessions/session.schema';
import type { CardContent, ReviewCard } from './card.schema';

/** One past date: a new card is due in any time zone, and a backlog adds one key to the summary. */
const NEW_CARD_DUE_DATE = '1970-01-01';

export function getAnswer(content: CardContent): Pick<JapaneseLine, 'ja' | 'kana'> {
  return content.kind === 'hint' ? content.hint : { ja: content.better, kana: content.betterKana };
}

function listTurnContents(turn: Turn, contextZh: string): CardContent[] {
  const correction = getCorrection(turn);
  const contents: CardContent[] = [];
  if (correction !== null) contents.push({ kind: 'correction', contextZh, ...correction });
  if (turn.inputLanguage === 'chinese' && turn.hint !== null) {
    // The hint may answer the task instead of translating `turn.text`, so that text is not kept.
    contents.push({ kind: 'hint', taskPromptZh: null, hint: turn.hint });
  }
  return contents;
}

function listTaskHintContents(subScene: SubScene, hintedTaskIds: string[]): CardContent[] {
  return subScene.tasks.flatMap(({ id, promptZh }) => {
    const [reply] = getSuggestedReplies(subScene, id);
    if (!hintedTaskIds.includes(id) || reply === undefined) return [];
    const hint = { ja: reply.ja, kana: reply.kana, zh: reply.zh };
    return { kind: 'hint', taskPromptZh: promptZh, hint };
  });
}

/** Cards with the same answer get the same id. `subScene` is null once the content has dropped it. */
export function createSessionCards(
  session: ClosedSession,
  subScene: SubScene | null,
): ReviewCard[] {
  const { turns, openingMessage } = session;
  const turnContents = turns.flatMap((turn, turnIndex) =>
    listTurnContents(turn, turns[turnIndex - 1]?.replyZh ?? openingMessage.zh),
  );
  const taskHints = subScene === null ? [] : listTaskHintContents(subScene, session.hintedTaskIds);
  return [...turnContents, ...taskHints].map((content) => ({
    id: toSoundKey(getAnswer(content).ja),
    subSceneId: session.subSceneId,
    titleZh: session.titleZh,
    addedAt: session.endedAt,
    dueDate: NEW_CARD_DUE_DATE,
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
