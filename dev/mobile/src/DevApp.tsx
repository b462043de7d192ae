import { App } from '@tabimikan/mobile/src/bootstrap/App';
import type { Services } from '@tabimikan/mobile/src/platform/services';
import { useEffect, useState, type ReactElement } from 'react';
import { createMMKV } from 'react-native-mmkv';
import { createDevServices } from './dev-services';
import { createDevSettingsStore } from './dev-settings.store';
import { warmUpFunctions } from './emulator-client';
import { createGalleryServices } from './gallery/gallery-services';
import type { GalleryState } from './gallery/gallery-state';
import { GALLERY_STATES } from './gallery/gallery-states';
import { createNavigationState } from './gallery/navigation-state';
import { DevMenu } from './menu/DevMenu';

const devStorage = createMMKV({ id: 'dev' });
const devSettings = createDevSettingsStore(devStorage);
const liveServices = createDevServices({
  devSettings,
  storage: createMMKV(),
  storeAccountStorage: devStorage,
});

interface Launch {
  key: number;
  services: Services;
  galleryState: GalleryState | null;
  hasMenu: boolean;
}

let launchCount = 0;

function createLaunch(galleryState: GalleryState | null, hasMenu = true): Launch {
  launchCount += 1;
  const services = galleryState ? createGalleryServices(galleryState) : liveServices;
  return { key: launchCount, services, galleryState, hasMenu };
}

export function DevApp(): ReactElement {
  const [{ key, services, galleryState, hasMenu }, setLaunch] = useState(() => createLaunch(null));

  useEffect(() => {
    void warmUpFunctions();
    globalThis.gallery = {
      states: GALLERY_STATES.map(({ id, steps = [] }) => ({ id, steps })),
      openState: (stateId) =>
        setLaunch(createLaunch(GALLERY_STATES.find(({ id }) => id === stateId) ?? null, false)),
    };
  }, []);

  return (
    <>
      <App
        key={key}
        services={services}
        initialNavigationState={
          galleryState ? createNavigationState(galleryState.route) : undefined
        }
      />
      {hasMenu && (
        <DevMenu
          devSettings={devSettings}
          services={liveServices}
          onLaunch={(state) => setLaunch(createLaunch(state))}
        />
      )}
    </>
  );
}
