import type { Identity } from '@tabimikan/mobile/src/platform/identity/identity';
import type { Services } from '@tabimikan/mobile/src/platform/services';
import type { ComponentType } from 'react';
import type { DevSettingsStore } from './dev-settings.store';

export interface MenuTriggerProps {
  setIsOpen(isOpen: boolean): void;
}

/** What differs between the phone's dev entry and the browser's. */
export interface DevPlatform {
  identity: Identity;
  createSpeechServices(devSettings: DevSettingsStore): Pick<Services, 'recognizer' | 'synthesizer'>;
  MenuTrigger: ComponentType<MenuTriggerProps>;
}
