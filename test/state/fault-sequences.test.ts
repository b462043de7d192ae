import {
  computeResult,
  FREE_SESSIONS_PER_DAY,
  getPracticePoints,
  MAX_LEARNER_TURNS,
} from '@tabimikan/core';
import { getLocalDate } from '@tabimikan/mobile/src/state/allowance/allowance.rules';
import { isConversationFinished } from '@tabimikan/mobile/src/state/sessions/session.rules';
import type { Session } from '@tabimikan/mobile/src/state/sessions/session.schema';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countFreeSessions, readHistory } from '../support/runtime-actions';
import {
  ACTION_WEIGHTS,
  CONNECTION_FAULTS,
  createSimulation,
  MODEL_FAULTS,
  type Simulation,
  type Step,
} from './fault-simulation';

const SEQUENCE_COUNT = 1_000;

const RESET_ACTIONS: Step['action'][] = ['reset', 'resetWhileStarting', 'resetWhileSending'];
const LEAVE_ACTIONS: Step['action'][] = ['leave', 'leaveWhileSending', 'start', 'doubleStart'];

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Step['action']),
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

/** Oldest first, with the active session last. */
function listSessions({ getRuntime }: Simulation): Session[] {
  const activeSession = getRuntime().currentSession.getActiveSession();
  return [...readHistory(getRuntime()), ...(activeSession ? [activeSession] : [])];
}

function assertConsistentState({ device, getRuntime }: Simulation, sessions: Session[]) {
  const endedSessions = sessions.filter((session) => session.state === 'ended');

  expect(new Set(sessions.map(({ id }) => id)).size).toBe(sessions.length);
  expect(getRuntime().progress.getState().points).toBe(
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
  expect(countFreeSessions(device, getRuntime())).toBe(
    FREE_SESSIONS_PER_DAY - countedSessions.length,
  );
}

/** Closed sessions never change, so with `assertConsistentState` points and stages never fall. */
function assertValidTransition({ action, fault }: Step, previous: Session, next?: Session) {
  if (previous.state !== 'active') return expect(next).toEqual(previous);

  expect(next?.id).toBe(previous.id);
  expect(next?.turns.slice(0, previous.turns.length)).toEqual(previous.turns);
  if (next?.state !== 'aborted') return;

  const isLeft = LEAVE_ACTIONS.includes(action);
  expect(isConversationFinished(next)).toBe(false);
  expect(next.isRefunded).toBe(!isLeft);
  // Only a leave or failed sends discard turns. A session that the server has lost is scored.
  if (!isLeft && fault === null) expect(next.turns).toEqual([]);
}

test('random fault sequences keep points, turns, stages and the allowance exact', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    async (steps) => {
      const simulation = createSimulation();
      let sessions: Session[] = [];
      for (const step of steps) {
        const previousSessions = RESET_ACTIONS.includes(step.action) ? [] : sessions;
        await simulation.runStep(step);
        sessions = listSessions(simulation);
        assertConsistentState(simulation, sessions);
        for (const [index, previous] of previousSessions.entries()) {
          assertValidTransition(step, previous, sessions[index]);
        }
      }
    },
  );

  await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: 1 });
}, 900_000);
