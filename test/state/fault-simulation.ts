import { MAX_LEARNER_TURNS } from '@tabimikan/core';
import { getSessionPath } from '@tabimikan/functions/src/database/document-paths';
import { sessionSchema } from '@tabimikan/functions/src/practice/session.schema';
import { createFakeModel } from '@tabimikan/functions/test/fake-model';
import { deleteAccount } from '@tabimikan/mobile/src/state/account/account.service';
import { expect, vi } from 'vitest';
import {
  countFreeSessions,
  getHintText,
  startCheckout,
  UNRELATED_TEXT,
} from '../support/runtime-actions';
import { createTestDevice } from '../support/test-device';
import { runToCompletion } from './fake-timers';
import { launchKillableApp } from './killable-app';

const HOUR_MS = 3_600_000;

export const CONNECTION_FAULTS = ['offline', 'server-unreachable', 'response-lost'] as const;
export const MODEL_FAULTS = ['timeout', 'malformed', 'refusal'] as const;

export const ACTION_WEIGHTS = {
  start: 6,
  doubleStart: 1,
  sendHint: 8,
  sendUnrelated: 2,
  sendUntilLimit: 1,
  sendThreeTimes: 2,
  doubleSend: 2,
  end: 2,
  doubleEnd: 1,
  endWhileSending: 2,
  leave: 1,
  leaveWhileSending: 1,
  restart: 2,
  passMidnight: 1,
  moveClockBack: 1,
  expireSession: 1,
  reset: 1,
  resetWhileStarting: 1,
  resetWhileSending: 1,
  deleteAccountWhileSending: 1,
};

export interface Step {
  action: keyof typeof ACTION_WEIGHTS;
  fault: (typeof CONNECTION_FAULTS | typeof MODEL_FAULTS)[number] | null;
  writesBeforeKill: number | null;
}

export type Simulation = ReturnType<typeof createSimulation>;

/** One install and its server. Each action asserts its own outcome. */
export function createSimulation() {
  const device = createTestDevice();
  const workingModel = device.server.model;
  let app = launchKillableApp(device);
  let isFaultInjected = false;

  function moveClock(durationMs: number) {
    device.clock.setTime(new Date(device.clock.now().getTime() + durationMs));
  }

  function restartApp() {
    app.killAfterWrites(0);
    app = launchKillableApp(device);
  }

  async function startSession() {
    const freeSessionCount = countFreeSessions(device, app.runtime);
    const outcome = await startCheckout(app.runtime);
    // Below the rolling limit, the server never refuses a session that the device shows as free.
    if (freeSessionCount > 0) expect(outcome.kind).not.toBe('locked');
    if (outcome.kind === 'failed' && !isFaultInjected) expect(outcome.reason).toBe('rolling-limit');
  }

  function isOpenOnServer(sessionId: string) {
    const document = device.server.documents.get(getSessionPath(device.conditions.uid, sessionId));
    const session = sessionSchema.optional().parse(document);
    return session?.result === null && device.clock.now() < session.expiresAt;
  }

  async function sendText(text: string) {
    const { conversation, currentSession } = app.runtime;
    const sessionId = currentSession.getActiveSession()?.id ?? '';
    const outcome = await conversation.sendTurn(text);
    if (outcome.kind === 'expired') expect(isOpenOnServer(sessionId)).toBe(false);
    if (outcome.kind !== 'failed') return;
    expect(currentSession.getActiveSession()?.pendingText).toBe(text);
    if (!isFaultInjected) expect(outcome.reason).toBe('rate-limit');
  }

  async function sendRepeatedly(count: number) {
    for (let index = 0; index < count; index += 1) await sendText(UNRELATED_TEXT);
  }

  /** Runs `interrupt` when the request of `action` reaches the server, if it does. */
  async function interruptRequest(action: () => Promise<void>, interrupt: () => unknown) {
    let interruption: unknown;
    const { handleRequest } = device.server;
    const spy = vi.spyOn(device.server, 'handleRequest').mockImplementationOnce((name, request) => {
      interruption = interrupt();
      return handleRequest(name, request);
    });
    await action();
    await interruption;
    spy.mockRestore();
  }

  const sendHint = () => sendText(getHintText(app.runtime));
  const endSession = () => app.runtime.conversation.endPractice();
  const leaveSession = () => app.runtime.conversation.leavePractice();
  const resetProgress = () => app.runtime.resetProgress();
  const actions: Record<Step['action'], () => unknown> = {
    start: startSession,
    doubleStart: () => Promise.all([startSession(), startSession()]),
    sendHint,
    sendUnrelated: () => sendRepeatedly(1),
    sendUntilLimit: () => sendRepeatedly(MAX_LEARNER_TURNS + 1),
    sendThreeTimes: () => sendRepeatedly(3),
    doubleSend: () => Promise.all([sendHint(), sendHint()]),
    end: endSession,
    doubleEnd: () => Promise.all([endSession(), endSession()]),
    endWhileSending: () => Promise.all([sendHint(), endSession()]),
    leave: leaveSession,
    leaveWhileSending: () => Promise.all([sendHint(), leaveSession()]),
    restart: restartApp,
    passMidnight: () => moveClock(24 * HOUR_MS),
    moveClockBack: () => moveClock(-13 * HOUR_MS),
    expireSession: () => moveClock(8 * 24 * HOUR_MS),
    reset: resetProgress,
    resetWhileStarting: () => interruptRequest(startSession, resetProgress),
    resetWhileSending: () => interruptRequest(sendHint, resetProgress),
    deleteAccountWhileSending: () =>
      interruptRequest(sendHint, () => deleteAccount(app.services, app.runtime)),
  };

  async function runStep({ action, fault, writesBeforeKill }: Step) {
    const modelFault = MODEL_FAULTS.find((name) => name === fault);
    device.server.model = modelFault ? createFakeModel([modelFault]) : workingModel;
    device.conditions.connection = CONNECTION_FAULTS.find((name) => name === fault) ?? 'online';
    isFaultInjected = fault !== null || writesBeforeKill !== null;
    if (writesBeforeKill !== null) app.killAfterWrites(writesBeforeKill);
    await runToCompletion(Promise.resolve(actions[action]()));
    if (writesBeforeKill !== null) restartApp();
    moveClock(60_000);
  }

  return { device, runStep, getRuntime: () => app.runtime };
}
