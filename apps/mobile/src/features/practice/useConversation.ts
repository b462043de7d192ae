import {
  findFirstUnmetTask,
  getTasksMet,
  type Correction,
  type SubScene,
  type Task,
} from '@tabimikan/core';
import { useToast } from '@tabimikan/ui';
import { useRef, useState, type RefObject } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { useRuntime } from '../../state/runtime.context';
import { isConversationFinished } from '../../state/sessions/session.rules';
import type { ActiveSession } from '../../state/sessions/session.schema';
import type { ComposerHandle } from './components/Composer';
import { usePracticeExit, type PracticeExit } from './usePracticeExit';
import { useReplyFeedback } from './useReplyFeedback';
import { useTurnSender, type TurnStatus } from './useTurnSender';

export type PracticeSheet =
  { kind: 'correction'; correction: Correction } | { kind: 'report'; turnIndex: number };

export interface ConversationOptions {
  session: ActiveSession;
  /** False once `session` has closed. */
  isActive: boolean;
  navigation: ScreenProps<'Practice'>['navigation'];
}

interface ConversationState {
  subScene: SubScene;
  status: TurnStatus;
  isFinished: boolean;
  /** True while the session's `pendingText` has no reply and is not being edited. */
  canRetry: boolean;
  /** The task whose hint card is open. */
  hintTask: Task | null;
  sheet: PracticeSheet | null;
  exit: PracticeExit;
  composerRef: RefObject<ComposerHandle | null>;
  setSheet(sheet: PracticeSheet | null): void;
  sendText(text: string): void;
  retryTurn(): void;
  editPendingText(): void;
  fillComposer(text: string): void;
  toggleHint(): void;
  restartPractice(): void;
}

export function useConversation({
  session,
  isActive,
  navigation,
}: ConversationOptions): ConversationState {
  const { catalog, conversation, settings } = useRuntime();
  const { hideToast } = useToast();
  const composerRef = useRef<ComposerHandle>(null);
  const [hintTaskId, setHintTaskId] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState<PracticeSheet | null>(null);

  const { pendingText } = session;
  const subScene = catalog.getSubScene(session.subSceneId);
  const currentTask = findFirstUnmetTask(subScene, getTasksMet(session.turns));
  const hintTask = currentTask?.id === hintTaskId ? currentTask : null;
  const isFinished = isConversationFinished(session);
  const exit = usePracticeExit({ navigation, isActive, isFinished, isSheetOpen: sheet !== null });
  const { status, sendTurn } = useTurnSender(fillComposer);
  useReplyFeedback(session, subScene);

  function fillComposer(text: string): void {
    setHintTaskId(null);
    composerRef.current?.replaceText(text);
  }

  function sendText(text: string): void {
    hideToast();
    setHintTaskId(null);
    setIsEditing(false);
    if (!settings.getState().hasSeenTypingTip) settings.changeSettings({ hasSeenTypingTip: true });
    sendTurn(text);
  }

  const isUnanswered = status.kind === 'idle' || status.kind === 'failed';
  return {
    subScene,
    status,
    isFinished,
    canRetry: pendingText !== null && isUnanswered && !isEditing && isActive && !exit.isEnding,
    hintTask,
    sheet,
    exit,
    composerRef,
    setSheet,
    sendText,
    fillComposer,
    retryTurn() {
      if (pendingText !== null) sendText(pendingText);
    },
    editPendingText() {
      if (pendingText === null) return;
      setIsEditing(true);
      fillComposer(pendingText);
    },
    toggleHint() {
      const taskId = hintTask === null ? (currentTask?.id ?? null) : null;
      if (taskId !== null) conversation.recordHint(taskId);
      setHintTaskId(taskId);
    },
    restartPractice() {
      navigation.popTo('SubScene', { subSceneId: subScene.id, shouldStart: true });
    },
  };
}
