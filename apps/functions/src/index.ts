import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './create-functions';
import { createStoreVerifiers, STORE_SECRET_NAMES } from './entitlement/store-verifiers';
import type { Model } from './model/model';
import { parseModelSettings } from './model/model-settings';
import { createOpenAiModel } from './model/openai-model';

// A declared parameter with no value stops the deployment, by name.
defineString('MODEL_BASE_URL');
defineString('MODEL_NAME');
const modelSecrets = [defineSecret('MODEL_API_KEY')];
const storeSecrets = STORE_SECRET_NAMES.map((name) => defineSecret(name));

// A secret has a value only while a function that lists it is running.
let openAiModel: Model | null = null;
const model: Model = {
  async complete(context, options) {
    openAiModel ??= createOpenAiModel(parseModelSettings(process.env));
    return openAiModel.complete(context, options);
  },
};

export const {
  startPractice,
  sendTurn,
  endPractice,
  checkEntitlement,
  reportReply,
  deleteUserData,
} = createFunctions({
  model,
  purchaseVerifiers: createStoreVerifiers(),
  clock: { now: () => new Date() },
  secrets: { sendTurn: modelSecrets, startPractice: storeSecrets, checkEntitlement: storeSecrets },
});
