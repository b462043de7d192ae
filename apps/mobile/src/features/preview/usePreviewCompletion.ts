import { PREVIEW_POINTS } from '@tabimikan/core';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { getSubSceneProgress } from '../../state/progress/progress.rules';
import type { Progress } from '../../state/progress/progress.schema';
import { useRuntime } from '../../state/runtime.context';
import { PREVIEW_STRINGS } from './preview.strings';

export type CompletionStatus = 'unread' | 'awarded' | 'repeated';

interface PreviewCompletion {
  status: CompletionStatus;
  /** Idempotent. */
  completePreview: () => void;
}

export function usePreviewCompletion(subSceneId: string): PreviewCompletion {
  const { progress } = useRuntime();

  function selectIsPreviewed(state: Progress): boolean {
    return getSubSceneProgress(state, subSceneId).previewed;
  }

  const isPreviewed = useStore(progress, selectIsPreviewed);
  const [wasPreviewedOnOpen] = useState(isPreviewed);
  const firstReadingStatus = isPreviewed ? 'awarded' : 'unread';

  return {
    status: wasPreviewedOnOpen ? 'repeated' : firstReadingStatus,
    completePreview() {
      if (selectIsPreviewed(progress.getState())) return;
      progress.recordPreview(subSceneId);
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(
        `${PREVIEW_STRINGS.completion.awarded} ${PREVIEW_STRINGS.formatPoints(PREVIEW_POINTS)}`,
      );
    },
  };
}
