import { AsyncLocalStorage } from 'node:async_hooks';
import { FUNCTIONS_REGION } from '@tabimikan/core';
import type { Clock } from '@tabimikan/functions/src/clock';
import { createFunctions, type CloudFunction } from '@tabimikan/functions/src/create-functions';
import type { Model } from '@tabimikan/functions/src/model/model';
import { parseModelSettings } from '@tabimikan/functions/src/model/model-settings';
import { createOpenAiModel } from '@tabimikan/functions/src/model/openai-model';
import { createFakeModel } from '@tabimikan/functions/test/fake-model';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { parseDevOptions, type DevOptions } from './dev-options.schema';
import { createFakePurchaseVerifiers } from './fake-purchase-verifier';
import { createScriptedModel } from './scripted-model';

/** Slow enough to see the reply stream. */
const SCRIPTED_CHUNK_DELAY_MS = 12;

const hasModelSettings = Boolean(
  process.env.MODEL_API_KEY && process.env.MODEL_BASE_URL && process.env.MODEL_NAME,
);
const modelSettings = hasModelSettings ? parseModelSettings(process.env) : null;
const defaultModel = modelSettings
  ? createOpenAiModel(modelSettings)
  : createScriptedModel({ chunkDelayMs: SCRIPTED_CHUNK_DELAY_MS });

const devOptions = new AsyncLocalStorage<DevOptions>();

const clock: Clock = {
  now: () => new Date(Date.now() + (devOptions.getStore()?.clockOffsetMs ?? 0)),
};

const model: Model = {
  complete(context, options) {
    const fault = devOptions.getStore()?.modelFault ?? 'none';
    return (fault === 'none' ? defaultModel : createFakeModel([fault])).complete(context, options);
  },
};

const warmUpWorker = onCall(async () => {
  await getFirestore().doc('dev/warm-up').get();
  return null;
});

/** Applies each request's `devOptions` to that request only. */
function withDevOptions(cloudFunction: CloudFunction): CloudFunction {
  return new Proxy(cloudFunction, {
    apply: (target, _thisArgument, [request, response]: Parameters<CloudFunction>) => {
      const options = parseDevOptions(request.body);
      const handleRequest = options.isWarmUp ? warmUpWorker : target;
      return devOptions.run(options, () => handleRequest(request, response));
    },
  });
}

const functions = createFunctions({
  model,
  purchaseVerifiers: createFakePurchaseVerifiers(clock),
  clock,
});

export const startPractice = withDevOptions(functions.startPractice);
export const sendTurn = withDevOptions(functions.sendTurn);
export const endPractice = withDevOptions(functions.endPractice);
export const checkEntitlement = withDevOptions(functions.checkEntitlement);
export const reportReply = withDevOptions(functions.reportReply);
export const deleteUserData = withDevOptions(functions.deleteUserData);

/** `modelName` is null for the scripted model. */
export const getDevStatus = onCall({ region: FUNCTIONS_REGION }, () => ({
  modelName: modelSettings?.modelName ?? null,
}));
