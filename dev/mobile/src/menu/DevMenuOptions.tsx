import type { Services } from '@tabimikan/mobile/src/platform/services';
import { createProgressStore } from '@tabimikan/mobile/src/state/progress/progress.store';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { devSettingsSchema, type DevSettings, type DevSettingsStore } from '../dev-settings.store';
import { fetchModelName } from '../emulator-client';
import type { GalleryState } from '../gallery/gallery-state';
import { GALLERY_STATES } from '../gallery/gallery-states';
import { seedPoints } from '../gallery/sample-data';
import { OptionGroup, type Option } from './OptionGroup';

const DAY_MS = 86_400_000;
const POINT_PRESETS = [0, 25, 85, 175, 295, 300];
const SPEECH_DETAIL = 'Browser only. A phone uses its own engine.';

export interface DevMenuOptionsProps {
  devSettings: DevSettingsStore;
  services: Services;
  /** Restarts the app in a gallery state, or with its own data when `galleryState` is null. */
  onLaunch(galleryState: GalleryState | null): void;
}

function useModelDescription(): string {
  const [description, setDescription] = useState('Asking the emulator');
  useEffect(() => {
    fetchModelName().then(
      (name) => setDescription(name ?? 'Scripted model. Set MODEL_* variables for a real one.'),
      () => setDescription('The functions emulator does not answer.'),
    );
  }, []);
  return description;
}

export function DevMenuOptions({
  devSettings,
  services,
  onLaunch,
}: DevMenuOptionsProps): ReactElement {
  const settings = useStore(devSettings);
  const { clock, identity, storage } = services;

  function listOptions(name: Exclude<keyof DevSettings, 'clockOffsetMs'>): Option[] {
    return devSettingsSchema.shape[name].unwrap().options.map((label) => ({
      label,
      isSelected: settings[name] === label,
      onPress: () => devSettings.changeSettings({ [name]: label }),
    }));
  }

  function advanceClock(durationMs: number): void {
    devSettings.changeSettings({ clockOffsetMs: settings.clockOffsetMs + durationMs });
  }

  function advanceToMidnight(): void {
    const now = clock.now();
    advanceClock(endOfDay(now).getTime() - now.getTime() + 1);
  }

  function setPoints(points: number): void {
    seedPoints({ progress: createProgressStore(storage) }, points);
    onLaunch(null);
  }

  async function reinstallApp(): Promise<void> {
    await identity.signOut();
    storage.getAllKeys().forEach((key) => storage.remove(key));
    onLaunch(null);
  }

  return (
    <>
      <OptionGroup
        title="Model fault"
        detail={useModelDescription()}
        options={listOptions('modelFault')}
      />
      <OptionGroup title="Connection" options={listOptions('connection')} />
      <OptionGroup title="Store" options={listOptions('storeMode')} />
      <OptionGroup title="Voice" detail={SPEECH_DETAIL} options={listOptions('voice')} />
      <OptionGroup title="Microphone" detail={SPEECH_DETAIL} options={listOptions('microphone')} />
      <OptionGroup
        title="Clock"
        detail={`App and server: ${clock.now().toLocaleString()}`}
        options={[
          { label: 'next midnight', onPress: advanceToMidnight },
          { label: '+1 day', onPress: () => advanceClock(DAY_MS) },
          { label: '+8 days', onPress: () => advanceClock(8 * DAY_MS) },
          { label: 'real time', onPress: () => advanceClock(-settings.clockOffsetMs) },
        ]}
      />
      <OptionGroup
        title="Points"
        options={POINT_PRESETS.map((points) => ({
          label: `${points}`,
          onPress: () => setPoints(points),
        }))}
      />
      <OptionGroup
        title="App"
        detail="A reinstall clears the data and the uid, and keeps the fake store's purchase."
        options={[
          { label: 'restart', onPress: () => onLaunch(null) },
          { label: 'reinstall', onPress: () => void reinstallApp() },
        ]}
      />
      <OptionGroup
        title="State gallery"
        detail="Runs on temporary data; restart to leave. * needs a tap or scroll after opening."
        options={GALLERY_STATES.map((state) => ({
          label: state.steps ? `${state.id} *` : state.id,
          onPress: () => onLaunch(state),
        }))}
      />
    </>
  );
}
