import {
  CallableError,
  ERROR_CODE_BY_REASON,
  FUNCTIONS_REGION,
  type CallableName,
  type ReplyChunk,
} from '@tabimikan/core';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { createFirestoreDocumentStore } from './database/firestore-document-store';
import { createHandlers, type HandlerDependencies } from './handlers';

export type CloudFunction = CallableFunction<unknown, Promise<unknown>, ReplyChunk>;

interface FunctionsOptions extends Pick<
  HandlerDependencies,
  'model' | 'purchaseVerifiers' | 'clock'
> {
  /** The secrets that each function may read. */
  secrets?: Partial<Record<CallableName, CallableOptions['secrets']>>;
}

const CALLABLE_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  concurrency: 80,
  maxInstances: 20,
  timeoutSeconds: 60,
} satisfies CallableOptions;

export function createFunctions({
  secrets = {},
  ...dependencies
}: FunctionsOptions): Record<CallableName, CloudFunction> {
  const app = initializeApp();
  const handlers = createHandlers({
    ...dependencies,
    documentStore: createFirestoreDocumentStore(getFirestore(app)),
    deleteAuthUser: async (uid) => {
      // Unlike deleteUser, deleteUsers succeeds for a deleted user, so a retry is safe.
      const [failure] = (await getAuth(app).deleteUsers([uid])).errors;
      if (failure) throw failure.error;
    },
    logger,
  });

  function createFunction(name: CallableName): CloudFunction {
    const options = { ...CALLABLE_OPTIONS, secrets: secrets[name] ?? [] };
    return onCall(options, async (request, response) => {
      try {
        return await handlers[name]({
          uid: request.auth?.uid ?? null,
          data: request.data,
          // A failed write means that the client disconnected. The turn is still stored.
          sendChunk: (chunk) => void response?.sendChunk(chunk).catch(() => false),
        });
      } catch (error) {
        if (!(error instanceof CallableError)) throw error;
        const { reason, message } = error;
        throw new HttpsError(ERROR_CODE_BY_REASON[reason], message, { reason });
      }
    });
  }

  return {
    startPractice: createFunction('startPractice'),
    sendTurn: createFunction('sendTurn'),
    endPractice: createFunction('endPractice'),
    checkEntitlement: createFunction('checkEntitlement'),
    reportReply: createFunction('reportReply'),
    deleteUserData: createFunction('deleteUserData'),
  };
}
