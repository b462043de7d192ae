import type { Services } from '@tabimikan/mobile/src/platform/services';
import { createRuntime } from '@tabimikan/mobile/src/state/runtime';
import type { TestDevice } from '../support/test-device';

/** A launch of the app that can be killed, at once or between any two storage writes. */
export function launchKillableApp({ services }: TestDevice) {
  let remainingWriteCount = Infinity;

  function writeUnlessKilled(write: () => void) {
    if (remainingWriteCount > 0) write();
    remainingWriteCount -= 1;
  }

  const killableServices: Services = {
    ...services,
    backend: {
      call: async (...parameters) =>
        remainingWriteCount > 0
          ? services.backend.call(...parameters)
          : { kind: 'failure', reason: 'offline' },
    },
    storage: {
      ...services.storage,
      set: (key, value) => writeUnlessKilled(() => services.storage.set(key, value)),
      remove: (key) => writeUnlessKilled(() => services.storage.remove(key)),
    },
  };
  return {
    services: killableServices,
    runtime: createRuntime(killableServices),
    killAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
  };
}
