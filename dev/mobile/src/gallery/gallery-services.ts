import type { Services } from '@tabimikan/mobile/src/platform/services';
import { createRuntime } from '@tabimikan/mobile/src/state/runtime';
import type { DevPlatform } from '../dev-platform';
import { createDevServices } from '../dev-services';
import { createDevSettingsStore } from '../dev-settings.store';
import { emulatorTransport } from '../emulator-client';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import type { GalleryState } from './gallery-state';

export function createGalleryServices(platform: DevPlatform, state: GalleryState): Services {
  const devSettings = createDevSettingsStore(createMemoryStorage());
  devSettings.changeSettings(state.devSettings ?? {});
  // A state that replaces its callables must also work with no Auth emulator running.
  const signIn = (): Promise<string> => platform.identity.signIn().catch(() => 'gallery-uid');
  const devServices = createDevServices({
    platform: { ...platform, identity: { ...platform.identity, signIn } },
    devSettings,
    storage: createMemoryStorage(),
    storeAccountStorage: createMemoryStorage(),
    transport: (request) => (state.callables?.[request.name] ?? emulatorTransport)(request),
  });
  const services: Services = {
    ...devServices,
    // The launch check would replace a seeded entitlement with the emulator's.
    billing: { ...devServices.billing, currentEntitlement: async () => null },
  };
  state.seedData?.(createRuntime(services));
  return { ...services, ...state.overrideServices?.(services) };
}
