import type { Services } from '@tabimikan/mobile/src/platform/services';
import { deviceRecognizer } from '@tabimikan/mobile/src/platform/speech/device-recognizer';
import { deviceSynthesizer } from '@tabimikan/mobile/src/platform/speech/device-synthesizer';
import type { DevSettingsStore } from './dev-settings.store';

export type CreateSpeechServices = (
  devSettings: DevSettingsStore,
) => Pick<Services, 'recognizer' | 'synthesizer'>;

/** A phone uses its own engines, so the dev settings do not apply. */
export const createSpeechServices: CreateSpeechServices = () => ({
  recognizer: deviceRecognizer,
  synthesizer: deviceSynthesizer,
});
