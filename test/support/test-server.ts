import type { CallableName } from '@tabimikan/core';
import { createFakePurchaseVerifiers } from '@tabimikan/dev-functions/src/fake-purchase-verifier';
import { createScriptedModel } from '@tabimikan/dev-functions/src/scripted-model';
import type { Clock } from '@tabimikan/functions/src/clock';
import { createHandlers, type HandlerRequest } from '@tabimikan/functions/src/handlers';
import type { Model } from '@tabimikan/functions/src/model/model';
import { createMemoryDocumentStore } from '@tabimikan/functions/test/memory-document-store';

const SILENT_LOGGER = { info() {}, warn() {}, error() {} };

/** The real callable handlers, in process. Assign `model` to change how the model behaves. */
export function createTestServer(clock: Clock) {
  const documentStore = createMemoryDocumentStore();
  const handlers = createHandlers({
    clock,
    documentStore,
    model: {
      complete(context, options) {
        server.modelCallCount += 1;
        return server.model.complete(context, options);
      },
    },
    purchaseVerifiers: createFakePurchaseVerifiers(clock),
    deleteAuthUser: async () => {},
    logger: SILENT_LOGGER,
  });
  const server = {
    documents: documentStore.documents,
    model: createScriptedModel() as Model,
    modelCallCount: 0,
    handleRequest: (name: CallableName, request: HandlerRequest) => handlers[name](request),
  };
  return server;
}
