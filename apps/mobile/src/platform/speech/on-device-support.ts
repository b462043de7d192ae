import { supportsOnDeviceLocale } from '@tabimikan/on-device-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Below Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;

/**
 * On iOS, expo-speech-recognition drops `requiresOnDeviceRecognition` when `locale` has no local
 * model, and its `supportsOnDeviceRecognition` checks the device locale instead of `locale`.
 */
export async function canRecognizeOnDevice(locale: string): Promise<boolean> {
  if (Platform.OS === 'ios') return supportsOnDeviceLocale(locale);
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return false;
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return installedLocales.includes(locale);
}
