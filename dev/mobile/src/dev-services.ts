import {
  createBackend,
  type CallableTransport,
} from '@tabimikan/mobile/src/platform/backend/backend.client';
import { createVerifiedBilling } from '@tabimikan/mobile/src/platform/billing/verified-billing';
import type { Clock } from '@tabimikan/mobile/src/platform/clock';
import { deviceNetwork, type Network } from '@tabimikan/mobile/src/platform/network';
import type { Services } from '@tabimikan/mobile/src/platform/services';
import type { KeyValueStorage } from '@tabimikan/mobile/src/platform/storage/key-value-storage';
import { systemClock } from '@tabimikan/mobile/src/platform/system-clock';
import { randomUUID } from 'expo-crypto';
import type { DevPlatform } from './dev-platform';
import type { DevSettingsStore } from './dev-settings.store';
import { emulatorTransport } from './emulator-client';
import { createFakeStoreClient } from './stand-ins/fake-billing';

interface DevServicesOptions {
  platform: DevPlatform;
  devSettings: DevSettingsStore;
  /** The app's own records. */
  storage: KeyValueStorage;
  /** The fake store's purchases, which persist across a reinstall, as in a real store account. */
  storeAccountStorage: KeyValueStorage;
  transport?: CallableTransport;
}

function createDevClock(devSettings: DevSettingsStore): Clock {
  return {
    now: () => new Date(Date.now() + devSettings.getState().clockOffsetMs),
    subscribe(listener) {
      const unsubscribers = [systemClock.subscribe(listener), devSettings.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export function createDevServices(options: DevServicesOptions): Services {
  const { devSettings, storage, storeAccountStorage, transport = emulatorTransport } = options;
  const { identity, createSpeechServices } = options.platform;
  const clock = createDevClock(devSettings);
  const network: Network = {
    isOnline: async () =>
      devSettings.getState().connection !== 'offline' && deviceNetwork.isOnline(),
  };
  const sendWithDevOptions: CallableTransport = async (request) => {
    const { connection, clockOffsetMs, modelFault } = devSettings.getState();
    if (connection !== 'online') throw new Error(`The dev setting connection is ${connection}`);
    const devOptions = { clockOffsetMs, modelFault };
    return transport({ ...request, data: { ...request.data, devOptions } });
  };
  const backend = createBackend({ transport: sendWithDevOptions, identity, network });
  const storeClient = createFakeStoreClient({
    storage: storeAccountStorage,
    clock,
    getMode: () => devSettings.getState().storeMode,
  });

  return {
    ...createSpeechServices(devSettings),
    backend,
    billing: createVerifiedBilling(storeClient, backend),
    clock,
    createUuid: randomUUID,
    identity,
    network,
    operator: {
      name: '旅橘日语开发团队',
      supportEmail: 'support@example.com',
      aiProviderName: '开发用模型',
    },
    storage,
  };
}
