import { requireNativeModule } from 'expo';

interface OnDeviceSpeechModule {
  supportsLocale(locale: string): boolean;
}

/** iOS only. True when speech in `locale` can be recognized without the network. */
export function supportsOnDeviceLocale(locale: string): boolean {
  return requireNativeModule<OnDeviceSpeechModule>('OnDeviceSpeech').supportsLocale(locale);
}
