import {
  computeResult,
  FREE_SESSIONS_PER_DAY,
  getPracticePoints,
  getStage,
  MAX_LEARNER_TURNS,
} from '@tabimikan/core';
import { createFakeModel } from '@tabimikan/functions/test/fake-model';
import { getLocalDate } from '@tabimikan/mobile/src/state/allowance/allowance.rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countFreeSessions,
  getHintText,
  readHistory,
  sendHint,
  startCheckout,
  UNRELATED_TEXT,
} from '../support/runtime-actions';
import { createTestDevice } from '../support/test-device';
import { runToCompletion } from './fake-timers';
import { launchKillableApp } from './killable-app';

const HOUR_MS = 3_600_000;
const SEQUENCE_COUNT = 1_000;

const ACTION_WEIGHTS = {
  start: 5,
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
};

const CONNECTION_FAULTS = ['offline', 'server-unreachable', 'response-lost'] as const;
const MODEL_FAULTS = ['timeout', 'malformed', 'refusal'] as const;

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as keyof typeof ACTION_WEIGHTS),
      weight,
    })),
  ),
  fault: fc.oneof(
    { arbitrary: fc.constant(null), weight: 6 },
    { arbitrary: fc.constantFrom(...CONNECTION_FAULTS), weight: 2 },
    { arbitrary: fc.constantFrom(...MODEL_FAULTS), weight: 1 },
  ),
  writesBeforeKill: fc.oneof(
    { arbitrary: fc.constant(null), weight: 6 },
    { arbitrary: fc.nat(8), weight: 1 },
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createSimulation() {
  const device = createTestDevice();
  const workingModel = device.server.model;
  let app = launchKillableApp(device);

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
    // The server never refuses a session that the device shows as free.
    if (freeSessionCount > 0) expect(outcome.kind).not.toBe('locked');
  }

  async function sendText(text: string) {
    const { conversation, currentSession } = app.runtime;
    const outcome = await conversation.sendTurn(text);
    if (outcome.kind === 'failed')
      expect(currentSession.getActiveSession()?.pendingText).toBe(text);
  }

  async function sendRepeatedly(count: number) {
    for (let index = 0; index < count; index += 1) await sendText(UNRELATED_TEXT);
  }

  const endSession = () => app.runtime.conversation.endPractice();
  const leaveSession = () => app.runtime.conversation.leavePractice();
  const actions: Record<Step['action'], () => unknown> = {
    start: startSession,
    doubleStart: () => Promise.all([startSession(), startSession()]),
    sendHint: () => sendText(getHintText(app.runtime)),
    sendUnrelated: () => sendRepeatedly(1),
    sendUntilLimit: () => sendRepeatedly(MAX_LEARNER_TURNS + 1),
    sendThreeTimes: () => sendRepeatedly(3),
    doubleSend: () => Promise.all([sendHint(app.runtime), sendHint(app.runtime)]),
    end: endSession,
    doubleEnd: () => Promise.all([endSession(), endSession()]),
    endWhileSending: () => Promise.all([sendHint(app.runtime), endSession()]),
    leave: leaveSession,
    leaveWhileSending: () => Promise.all([sendHint(app.runtime), leaveSession()]),
    restart: restartApp,
    passMidnight: () => moveClock(24 * HOUR_MS),
    moveClockBack: () => moveClock(-13 * HOUR_MS),
    expireSession: () => moveClock(8 * 24 * HOUR_MS),
    reset: () => app.runtime.resetProgress(),
  };

  async function runStep({ action, fault, writesBeforeKill }: Step) {
    const modelFault = MODEL_FAULTS.find((name) => name === fault);
    device.server.model = modelFault ? createFakeModel([modelFault]) : workingModel;
    device.conditions.connection = CONNECTION_FAULTS.find((name) => name === fault) ?? 'online';
    if (writesBeforeKill !== null) app.killAfterWrites(writesBeforeKill);
    await runToCompletion(Promise.resolve(actions[action]()));
    if (writesBeforeKill !== null) restartApp();
    moveClock(60_000);
  }

  return { device, runStep, getRuntime: () => app.runtime };
}

function assertInvariants({ device, getRuntime }: ReturnType<typeof createSimulation>) {
  const runtime = getRuntime();
  const activeSession = runtime.currentSession.getActiveSession();
  const sessions = [...readHistory(runtime), ...(activeSession ? [activeSession] : [])];
  const endedSessions = sessions.filter((session) => session.state === 'ended');

  expect(new Set(sessions.map(({ id }) => id)).size).toBe(sessions.length);
  expect(runtime.progress.getState().points).toBe(
    endedSessions.reduce((sum, { result }) => sum + getPracticePoints(result.score), 0),
  );
  for (const { turns } of sessions) {
    expect(turns.length).toBeLessThanOrEqual(MAX_LEARNER_TURNS);
    expect(turns.map(({ learnerTurns }) => learnerTurns)).toEqual(turns.map((_, i) => i + 1));
  }
  for (const { result, turns, taskCount } of endedSessions) {
    expect(result).toEqual(computeResult(turns, taskCount));
  }

  const countedSessions = sessions.filter(
    (session) =>
      session.allowanceDate === getLocalDate(device.clock.now()) &&
      !(session.state === 'aborted' && session.isRefunded),
  );
  expect(countFreeSessions(device, runtime)).toBe(FREE_SESSIONS_PER_DAY - countedSessions.length);
}

test('random fault sequences keep points, turns, stages and the allowance exact', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    async (steps) => {
      const simulation = createSimulation();
      const readStage = () => getStage(simulation.getRuntime().progress.getState().points);
      for (const step of steps) {
        const previousStage = readStage();
        await simulation.runStep(step);
        assertInvariants(simulation);
        if (step.action !== 'reset') expect(readStage()).toBeGreaterThanOrEqual(previousStage);
      }
    },
  );

  await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: 1 });
}, 900_000);
