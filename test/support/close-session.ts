import { buildEndedSession } from '@tabimikan/dev-mobile/src/gallery/sample-data';
import type { EndedSession } from '@tabimikan/mobile/src/state/sessions/session.schema';
import type { TestDevice } from './test-device';

/** Stores a session that ended now, and returns the runtime whose launch applied its effects. */
export function closeSession(device: TestDevice, overrides: Partial<EndedSession> = {}) {
  const id = device.services.createUuid();
  const endedAt = device.clock.now().toISOString();
  const session = buildEndedSession({ id, startedAt: endedAt, endedAt, ...overrides });
  device.launchRuntime().currentSession.saveSession(session);
  return device.launchRuntime();
}
