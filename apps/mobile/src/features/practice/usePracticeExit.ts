import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSpeechContext } from '../../components/speech/speech.context';
import type { ScreenProps } from '../../platform/routes';
import { useRuntime } from '../../state/runtime.context';

/** How long the closing line stays after it has been spoken, before Result opens. */
export const CLOSING_LINE_DELAY_MS = 3_000;

type ExitDialog = { kind: 'end' } | { kind: 'leave'; action: NavigationAction };

interface PracticeExitOptions {
  navigation: ScreenProps<'Practice'>['navigation'];
  isActive: boolean;
  isFinished: boolean;
  /** Holds back the automatic opening of Result. */
  isSheetOpen: boolean;
}

export interface PracticeExit {
  dialogKind: ExitDialog['kind'] | null;
  isEnding: boolean;
  openEndDialog(): void;
  closeDialog(): void;
  endPractice(): void;
  /** Keeps a finished conversation on screen until `endPractice`. Before that it does nothing. */
  cancelAutomaticEnd(): void;
  leavePractice(): void;
}

export function usePracticeExit({
  navigation,
  isActive,
  isFinished,
  isSheetOpen,
}: PracticeExitOptions): PracticeExit {
  const { conversation } = useRuntime();
  const isSpeaking = useStore(useSpeechContext().controller, ({ playback }) => playback !== null);
  const [dialog, setDialog] = useState<ExitDialog | null>(null);
  const [isAutomaticEndCancelled, setIsAutomaticEndCancelled] = useState(false);
  const {
    mutate: endPractice,
    isIdle,
    data: historyIndex = null,
  } = useMutation({ mutationFn: () => conversation.endPractice(), throwOnError: true });

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (!isIdle) return;
    if (isFinished) endPractice();
    else setDialog({ kind: 'leave', action });
  });

  const shouldEndAutomatically =
    isFinished && isIdle && !isSpeaking && !isSheetOpen && !isAutomaticEndCancelled;
  useEffect(() => {
    if (!shouldEndAutomatically) return;
    const timeoutId = setTimeout(endPractice, CLOSING_LINE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [endPractice, shouldEndAutomatically]);

  useEffect(() => {
    if (historyIndex !== null) navigation.replace('Result', { historyIndex });
  }, [historyIndex, navigation]);

  return {
    dialogKind: isActive && !isFinished ? (dialog?.kind ?? null) : null,
    isEnding: !isIdle,
    openEndDialog: () => setDialog({ kind: 'end' }),
    closeDialog: () => setDialog(null),
    endPractice() {
      setDialog(null);
      endPractice();
    },
    cancelAutomaticEnd: () => setIsAutomaticEndCancelled(isFinished),
    leavePractice() {
      if (dialog?.kind !== 'leave') return;
      conversation.leavePractice();
      navigation.dispatch(dialog.action);
    },
  };
}
