import {
  CallableError,
  MAX_LEARNER_TURNS,
  type CallableInput,
  type ReplyChunk,
  type Turn,
} from '@tabimikan/core';
import { MAX_MODEL_CALLS_PER_MINUTE } from '../allowance/allowance.rules';
import type { AllowanceService } from '../allowance/allowance.service';
import type { Logger } from '../logger';
import { generateTurn } from '../model/generate-turn';
import { ModelError, type Model } from '../model/model';
import type { SessionRepository } from './session.repository';
import type { Session } from './session.schema';
import { getSubScene } from './sub-scenes';

/**
 * A failed send counts no turn, so without this limit one session allows unlimited model calls.
 * The app never reaches it, because it aborts at the third consecutive failure.
 */
const MAX_FAILED_SEND_COUNT = 3 * MAX_LEARNER_TURNS;

interface TurnDependencies {
  sessions: SessionRepository;
  allowance: AllowanceService;
  model: Model;
  logger: Logger;
}

interface TurnService {
  sendTurn(
    uid: string,
    input: CallableInput<'sendTurn'>,
    sendChunk?: (chunk: ReplyChunk) => void,
  ): Promise<Turn>;
}

function assertAcceptsTurn({ turns, failedSendCount, result }: Session, turnIndex: number): void {
  if (result !== null || turns.at(-1)?.isFinished || failedSendCount >= MAX_FAILED_SEND_COUNT) {
    throw new CallableError('session-over', 'The session accepts no more turns');
  }
  if (turnIndex !== turns.length) {
    throw new CallableError(
      'turn-out-of-order',
      `Expected turnIndex ${turns.length}, received ${turnIndex}`,
    );
  }
}

function assertReserved(isReserved: boolean): void {
  if (isReserved) return;
  throw new CallableError(
    'rate-limit',
    `Reached ${MAX_MODEL_CALLS_PER_MINUTE} model calls in one minute`,
  );
}

export function createTurnService({
  sessions,
  allowance,
  model,
  logger,
}: TurnDependencies): TurnService {
  /** Returns the turn stored at `turnIndex`, which a concurrent send may have written first. */
  async function storeTurn(
    uid: string,
    sessionId: string,
    turnIndex: number,
    turn: Turn,
  ): Promise<Turn> {
    const { turns } = await sessions.update(uid, sessionId, (session) => {
      if (turnIndex < session.turns.length) return session;
      assertAcceptsTurn(session, turnIndex);
      return { ...session, turns: [...session.turns, turn] };
    });
    return turns[turnIndex] ?? turn;
  }

  async function recordFailedSend(uid: string, sessionId: string): Promise<void> {
    await sessions.update(uid, sessionId, (session) => ({
      ...session,
      failedSendCount: session.failedSendCount + 1,
    }));
  }

  return {
    async sendTurn(uid, { sessionId, text, turnIndex: requestedIndex }, sendChunk) {
      // These delay the first chunk, so they run in parallel. A repeated turn wastes a reservation.
      const [session, isReserved] = await Promise.all([
        sessions.get(uid, sessionId),
        allowance.reserveModelCall(uid),
      ]);
      const turnIndex = requestedIndex ?? session.turns.length;
      const storedTurn = session.turns[turnIndex];
      if (storedTurn !== undefined) return storedTurn;
      assertAcceptsTurn(session, turnIndex);
      assertReserved(isReserved);

      const { subSceneId, variationEn, turns: earlierTurns } = session;
      const logFields = { subSceneId, turnIndex };
      const logModelError = (error: unknown): void => {
        if (!(error instanceof ModelError)) return;
        const { reason, message: detail } = error;
        logger.warn('Model call failed', { ...logFields, reason, detail });
      };

      const { turn, usage } = await generateTurn(
        model,
        { subScene: getSubScene(subSceneId), variationEn, earlierTurns, text },
        {
          onChunk: sendChunk,
          beforeRetry: async (error) => {
            logModelError(error);
            assertReserved(await allowance.reserveModelCall(uid));
          },
        },
      ).catch(async (error: unknown) => {
        logModelError(error);
        await recordFailedSend(uid, sessionId);
        throw error;
      });
      logger.info('Turn generated', { ...logFields, ...usage });
      return storeTurn(uid, sessionId, turnIndex, turn);
    },
  };
}
