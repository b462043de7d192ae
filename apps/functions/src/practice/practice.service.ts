import { randomUUID } from 'node:crypto';
import { computeResult, type CallableInput, type CallableOutput } from '@tabimikan/core';
import type { AccountService } from '../account/account.service';
import type { AllowanceService } from '../allowance/allowance.service';
import type { EntitlementService } from '../entitlement/entitlement.service';
import type { SessionRepository } from './session.repository';
import { getSubScene, getVariation } from './sub-scenes';

interface PracticeDependencies {
  sessions: SessionRepository;
  account: AccountService;
  allowance: AllowanceService;
  entitlements: EntitlementService;
}

interface PracticeService {
  startPractice(
    uid: string,
    input: CallableInput<'startPractice'>,
  ): Promise<CallableOutput<'startPractice'>>;
  endPractice(
    uid: string,
    input: CallableInput<'endPractice'>,
  ): Promise<CallableOutput<'endPractice'>>;
}

export function createPracticeService({
  sessions,
  account,
  allowance,
  entitlements,
}: PracticeDependencies): PracticeService {
  return {
    async startPractice(uid, input) {
      const subScene = getSubScene(input.subSceneId);
      const sessionId = input.sessionId ?? randomUUID();

      const [entitlement] = await Promise.all([
        entitlements.getEntitlement(uid),
        account.assertNotDeleted(uid),
      ]);
      if (!entitlement.active) {
        await allowance.recordFreeStart(uid, {
          sessionId,
          localDate: input.localDate ?? null,
          refundedSessionIds: input.refundedSessionIds ?? [],
        });
      }

      const session = await sessions.create(uid, sessionId, {
        subSceneId: subScene.id,
        variationEn: getVariation(subScene, input.variationIndex ?? null),
      });
      const [{ ja, kana, zh }] = getSubScene(session.subSceneId).previewLines;
      return { sessionId, openingMessage: { ja, kana, zh }, entitlement };
    },

    async endPractice(uid, { sessionId, turnCount }) {
      const { result } = await sessions.update(uid, sessionId, (session) => {
        const scoredTurns = session.turns.slice(0, turnCount ?? session.turns.length);
        const taskCount = getSubScene(session.subSceneId).tasks.length;
        return { ...session, result: session.result ?? computeResult(scoredTurns, taskCount) };
      });
      return result;
    },
  };
}
