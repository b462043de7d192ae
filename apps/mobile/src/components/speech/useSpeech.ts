import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useToast } from '@tabimikan/ui';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { SpokenLine } from '../../platform/speech/speech-controller';
import { useSpeechContext } from './speech.context';
import { SPEECH_STRINGS } from './speech.strings';

interface SpeakOptions {
  isSlow?: boolean;
  /** For speech that the learner did not ask for: a failure shows no message. */
  isAutomatic?: boolean;
}

interface Speech {
  /** Speaks `lines` in order, replacing any other speech. Its identity is stable. */
  speakLines(lines: readonly SpokenLine[], options?: SpeakOptions): void;
  /** Stops whatever is being spoken. */
  stopSpeaking(): void;
  /** The index into the `lines` of this hook's own call, or null when it is not speaking. */
  playingIndex: number | null;
  /** The line that this hook played alone at the normal rate, until any other speech starts. */
  slowReplayJa: string | null;
}

/** Speech stops when the calling component unmounts or its screen loses focus. */
export function useSpeech(): Speech {
  const { controller, showHelp } = useSpeechContext();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const ownerId = useId();
  const playingIndex = useStore(controller, ({ playback }) =>
    playback?.ownerId === ownerId ? playback.lineIndex : null,
  );
  const slowReplayJa = useStore(controller, ({ slowReplay }) =>
    slowReplay?.ownerId === ownerId ? slowReplay.ja : null,
  );

  useFocusEffect(useCallback(() => () => controller.stopPlayback(ownerId), [controller, ownerId]));

  const speakLines = useCallback<Speech['speakLines']>(
    async (lines, { isSlow = false, isAutomatic = false } = {}) => {
      if (!navigation.isFocused() || AppState.currentState === 'background') return;
      const failure = await controller.playLines({ ownerId, lines, isSlow, isAutomatic });
      if (failure === null || isAutomatic) return;
      if (failure === 'no-voice') return showHelp(failure);
      showToast({
        message: SPEECH_STRINGS.playbackFailed,
        tone: 'danger',
        action: { label: SPEECH_STRINGS.viewHelp, onPress: () => showHelp('no-voice') },
      });
    },
    [controller, navigation, ownerId, showHelp, showToast],
  );
  const stopSpeaking = useCallback(() => controller.stopPlayback(), [controller]);

  return { speakLines, stopSpeaking, playingIndex, slowReplayJa };
}
