import { App } from '@tabimikan/mobile/src/bootstrap/App';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { createMMKV } from 'react-native-mmkv';
import type { DevPlatform } from './dev-platform';
import { createDevServices } from './dev-services';
import { createDevSettingsStore } from './dev-settings.store';
import { warmUpFunctions } from './emulator-client';
import { createGalleryServices } from './gallery/gallery-services';
import type { GalleryState } from './gallery/gallery-state';
import { GALLERY_STATES } from './gallery/gallery-states';
import { createNavigationState } from './gallery/navigation-state';
import { DevMenu } from './menu/DevMenu';

const appStorage = createMMKV();
const devStorage = createMMKV({ id: 'dev' });
const devSettings = createDevSettingsStore(devStorage);

interface Launch {
  key: number;
  galleryState: GalleryState | null;
  hasMenu: boolean;
}

let launchCount = 0;

function createLaunch(galleryState: GalleryState | null, hasMenu = true): Launch {
  launchCount += 1;
  return { key: launchCount, galleryState, hasMenu };
}

export function DevApp({ platform }: { platform: DevPlatform }): ReactElement {
  const [liveServices] = useState(() =>
    createDevServices({
      platform,
      devSettings,
      storage: appStorage,
      storeAccountStorage: devStorage,
    }),
  );
  const [launch, setLaunch] = useState(() => createLaunch(null));
  const { key, galleryState, hasMenu } = launch;
  const services = useMemo(
    () =>
      launch.galleryState ? createGalleryServices(platform, launch.galleryState) : liveServices,
    [launch, liveServices, platform],
  );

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
          MenuTrigger={platform.MenuTrigger}
          devSettings={devSettings}
          services={liveServices}
          onLaunch={(state) => setLaunch(createLaunch(state))}
        />
      )}
    </>
  );
}
