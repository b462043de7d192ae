import { z } from 'zod';
import type { KeyValueStorage } from '../platform/storage/key-value-storage';
import { openRecord } from '../platform/storage/record';
import type { Stores } from './stores';

interface ProgressReset {
  resetProgress(): void;
  /** Completes a reset that the app was killed in. Runs once, at launch. */
  recoverReset(): void;
}

export function createProgressReset(storage: KeyValueStorage, stores: Stores): ProgressReset {
  const pendingReset = openRecord(storage, 'pending-reset', { version: 1, schema: z.boolean() });

  function resetProgress(): void {
    pendingReset.write(true);
    stores.currentSession.clear();
    stores.history.reset();
    stores.corrections.reset();
    stores.allowance.reset();
    stores.progress.reset();
    pendingReset.remove();
  }

  return {
    resetProgress,
    recoverReset() {
      if (pendingReset.read() === true) resetProgress();
    },
  };
}
