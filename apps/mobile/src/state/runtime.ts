import type { Services } from '../platform/services';
import { createProgressReset } from './progress-reset.service';
import {
  createConversationService,
  type ConversationService,
} from './sessions/conversation.service';
import { createSessionCloser } from './sessions/session-closer.service';
import { createStartPractice, type StartPractice } from './sessions/start-practice.service';
import { createStores, type Stores } from './stores';

/** The app's state and the operations that span several stores. It has no React dependency. */
export interface Runtime extends Stores {
  conversation: ConversationService;
  startPractice: StartPractice;
  refreshEntitlement(): Promise<void>;
  /** Clears what the learner has done. Keeps the entitlement and the settings. */
  resetProgress(): void;
}

/** Reads storage only: nothing here waits for the network. */
export function createRuntime(services: Services): Runtime {
  const stores = createStores(services.storage);
  const progressReset = createProgressReset(services.storage, stores);
  const closer = createSessionCloser(services, stores);
  const conversation = createConversationService(services, stores, closer);
  progressReset.recoverReset();
  closer.recoverSession();

  async function refreshEntitlement(): Promise<void> {
    const entitlement = await services.billing.currentEntitlement();
    if (entitlement !== null) stores.entitlement.saveEntitlement(entitlement);
  }

  return {
    ...stores,
    conversation,
    refreshEntitlement,
    startPractice: createStartPractice(services, stores, {
      leavePractice: conversation.leavePractice,
      refreshEntitlement,
    }),
    resetProgress: progressReset.resetProgress,
  };
}
