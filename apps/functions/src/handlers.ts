import {
  CALLABLE_SCHEMAS,
  CallableError,
  type CallableName,
  type CallableOutput,
  type ReplyChunk,
} from '@tabimikan/core';
import { z } from 'zod';
import { createAccountService } from './account/account.service';
import { createAllowanceService } from './allowance/allowance.service';
import type { Clock } from './clock';
import type { DocumentStore } from './database/document-store';
import { createEntitlementService } from './entitlement/entitlement.service';
import type { PurchaseVerifiers } from './entitlement/purchase-verifier';
import type { Logger } from './logger';
import type { Model } from './model/model';
import { createPracticeService } from './practice/practice.service';
import { createReportService } from './practice/report.service';
import { createSessionRepository } from './practice/session.repository';
import { createTurnService } from './practice/turn.service';

export interface HandlerDependencies {
  documentStore: DocumentStore;
  model: Model;
  purchaseVerifiers: PurchaseVerifiers;
  clock: Clock;
  deleteAuthUser(uid: string): Promise<void>;
  logger: Logger;
}

export interface HandlerRequest {
  uid: string | null;
  data: unknown;
  sendChunk?: (chunk: ReplyChunk) => void;
}

type Handler<Output> = (request: HandlerRequest) => Promise<Output>;

export type Handlers = { [Name in CallableName]: Handler<CallableOutput<Name>> };

function createHandler<Input, Output>(
  schemas: { input: z.ZodType<Input> },
  handle: (uid: string, input: Input, sendChunk: HandlerRequest['sendChunk']) => Promise<Output>,
): Handler<Output> {
  return async ({ uid, data, sendChunk }) => {
    if (uid === null) throw new CallableError('unauthenticated', 'Expected a signed-in user');
    const input = schemas.input.safeParse(data);
    if (!input.success) throw new CallableError('invalid-input', z.prettifyError(input.error));
    return handle(uid, input.data, sendChunk);
  };
}

/** The callables without their transport: nothing here imports a Firebase SDK. */
export function createHandlers(dependencies: HandlerDependencies): Handlers {
  const sessions = createSessionRepository(dependencies);
  const allowance = createAllowanceService(dependencies);
  const entitlements = createEntitlementService(dependencies);
  const account = createAccountService(dependencies);
  const reports = createReportService({ ...dependencies, sessions });
  const practice = createPracticeService({ sessions, account, allowance, entitlements });
  const turns = createTurnService({ ...dependencies, sessions, allowance });

  return {
    startPractice: createHandler(CALLABLE_SCHEMAS.startPractice, practice.startPractice),
    sendTurn: createHandler(CALLABLE_SCHEMAS.sendTurn, turns.sendTurn),
    endPractice: createHandler(CALLABLE_SCHEMAS.endPractice, practice.endPractice),
    checkEntitlement: createHandler(CALLABLE_SCHEMAS.checkEntitlement, async (uid, input) => {
      await account.assertNotDeleted(uid);
      return entitlements.checkEntitlement(uid, input?.receipts ?? []);
    }),
    reportReply: createHandler(CALLABLE_SCHEMAS.reportReply, async (uid, input) => {
      await reports.reportReply(uid, input);
      return null;
    }),
    deleteUserData: createHandler(CALLABLE_SCHEMAS.deleteUserData, async (uid) => {
      await account.deleteUserData(uid);
      return null;
    }),
  };
}
