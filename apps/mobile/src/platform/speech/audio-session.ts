import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/**
 * The default iOS category is muted by the silent switch, and recognition leaves the session in
 * the low-volume `measurement` mode. The `playback` category has neither effect.
 */
export function selectPlaybackAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setCategoryIOS({
      category: 'playback',
      categoryOptions: ['mixWithOthers'],
      mode: 'spokenAudio',
    });
  } catch {
    // iOS can refuse the change during a phone call. The next playback selects the category again.
  }
}
