import { randomUUID } from 'node:crypto';
import type { DevSettings } from '@tabimikan/dev-mobile/src/dev-settings.store';
import { createFakeStoreClient } from '@tabimikan/dev-mobile/src/stand-ins/fake-billing';
import { createMemoryStorage } from '@tabimikan/dev-mobile/src/stand-ins/memory-storage';
import {
  createBackend,
  type CallableTransport,
} from '@tabimikan/mobile/src/platform/backend/backend.client';
import { createVerifiedBilling } from '@tabimikan/mobile/src/platform/billing/verified-billing';
import type { Services } from '@tabimikan/mobile/src/platform/services';
import { createRuntime } from '@tabimikan/mobile/src/state/runtime';
import { createTestClock } from './test-clock';
import { createTestServer } from './test-server';
import { createTestSpeech } from './test-speech';

export type Connection =
  | 'online'
  | 'offline'
  | 'sign-in-stalled'
  | 'server-unreachable'
  /** The server handles each request, and its response never arrives. */
  | 'response-lost';

export type TestDevice = ReturnType<typeof createTestDevice>;

export function waitForever() {
  return new Promise<never>(() => {});
}

/** A fresh install and its server. Tests assign the fields of `conditions` to inject faults. */
export function createTestDevice() {
  const clock = createTestClock();
  const server = createTestServer(clock);
  const { speech, synthesizer, recognizer } = createTestSpeech();
  const conditions = {
    connection: 'online' as Connection,
    storeMode: 'normal' as DevSettings['storeMode'],
    uid: randomUUID() as string,
  };

  const transport: CallableTransport = async ({ name, data, onChunk }) => {
    if (conditions.connection === 'server-unreachable') throw new Error('Connection refused');
    const request = { uid: conditions.uid, data };
    if (conditions.connection !== 'response-lost') {
      return server.handleRequest(name, { ...request, sendChunk: onChunk ?? undefined });
    }
    await Promise.allSettled([server.handleRequest(name, request)]);
    return waitForever();
  };
  const identity = {
    signIn: async () =>
      conditions.connection === 'sign-in-stalled' ? waitForever() : conditions.uid,
    async signOut() {
      conditions.uid = randomUUID();
    },
    getInstallId: async () => conditions.uid,
  };
  const network = { isOnline: async () => conditions.connection !== 'offline' };
  const backend = createBackend({ transport, identity, network });
  const storeClient = createFakeStoreClient({
    storage: createMemoryStorage(),
    clock,
    getMode: () => conditions.storeMode,
  });

  const services: Services = {
    backend,
    billing: createVerifiedBilling(storeClient, backend),
    clock,
    createUuid: randomUUID,
    identity,
    network,
    operator: { name: '测试运营方', supportEmail: 'help@example.com', aiProviderName: '测试模型' },
    recognizer,
    storage: createMemoryStorage(),
    synthesizer,
  };

  return {
    clock,
    conditions,
    server,
    services,
    speech,
    /** Loads the stored state as a launch does. Use it to seed data or to read it back. */
    launchRuntime: () => createRuntime(services),
  };
}
