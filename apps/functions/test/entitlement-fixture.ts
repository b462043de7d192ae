import { vi } from 'vitest';
import { createEntitlementService } from '../src/entitlement/entitlement.service';
import { startLocalAppStore } from './local-app-store';
import { startLocalGooglePlay } from './local-google-play';
import { createMemoryDocumentStore } from './memory-document-store';

/** The entitlement service with the production verifiers, pointed at local stores. */
export async function startEntitlementFixture() {
  const [appStore, googlePlay] = await Promise.all([startLocalAppStore(), startLocalGooglePlay()]);
  const documentStore = createMemoryDocumentStore();
  const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  let nowMs = Date.now();
  const clock = {
    now: () => new Date(nowMs),
    advance(durationMs: number) {
      nowMs += durationMs;
    },
  };
  const purchaseVerifiers = { apple: appStore.verifier, google: googlePlay.verifier };
  const service = createEntitlementService({ documentStore, purchaseVerifiers, clock, logger });
  return { service, appStore, googlePlay, documentStore, clock, logger };
}
