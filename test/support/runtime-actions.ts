import { findFirstUnmetTask, getSuggestedReplies, getTasksMet } from '@tabimikan/core';
import { CHECKOUT_ID } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import {
  getFreeSessionCount,
  getLocalDate,
} from '@tabimikan/mobile/src/state/allowance/allowance.rules';
import type { Runtime } from '@tabimikan/mobile/src/state/runtime';
import type { TestDevice } from './test-device';

export const UNRELATED_TEXT = 'バナナが好きです。';

export function startCheckout(runtime: Runtime) {
  return runtime.startPractice(runtime.catalog.getSubScene(CHECKOUT_ID));
}

/** The hint for the active session's first unmet task. */
export function getHintText({ catalog, currentSession }: Runtime) {
  const session = currentSession.getActiveSession();
  if (session === null) return UNRELATED_TEXT;
  const subScene = catalog.getSubScene(session.subSceneId);
  const task = findFirstUnmetTask(subScene, getTasksMet(session.turns));
  return (task && getSuggestedReplies(subScene, task.id)[0]?.ja) ?? UNRELATED_TEXT;
}

export function sendHint(runtime: Runtime) {
  return runtime.conversation.sendTurn(getHintText(runtime));
}

export function countFreeSessions({ clock }: TestDevice, { allowance }: Runtime) {
  return getFreeSessionCount(allowance.getState(), getLocalDate(clock.now()));
}

export function readHistory({ history }: Runtime) {
  return Array.from({ length: history.getState().sessionCount }, (_, historyIndex) =>
    history.readSession(historyIndex),
  ).filter((session) => session !== null);
}
