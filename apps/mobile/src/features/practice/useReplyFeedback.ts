import type { SubScene } from '@tabimikan/core';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getNewTaskNumbers, getReplyLine } from '../../components/chat/chat.rules';
import { useSpeech } from '../../components/speech/useSpeech';
import { useRuntime } from '../../state/runtime.context';
import type { ActiveSession } from '../../state/sessions/session.schema';
import { PRACTICE_STRINGS } from './practice.strings';

const STRINGS = PRACTICE_STRINGS.announcements;

/** Reads each new line aloud and signals the tasks it met. A resumed line is not repeated. */
export function useReplyFeedback(session: ActiveSession, { tasks }: SubScene): void {
  const { conversation, settings } = useRuntime();
  const { speakLines } = useSpeech();
  const { turns, openingMessage } = session;
  const turnCount = turns.length;
  const presentedTurnCountRef = useRef(
    conversation.resumedSessionId === session.id ? turnCount : null,
  );

  const presentLastLine = useEffectEvent(() => {
    const turn = turns.at(-1);
    if (settings.getState().shouldReadRepliesAloud) {
      speakLines([turn ? getReplyLine(turn) : openingMessage], { isAutomatic: true });
    }
    if (!turn) return;

    const taskNumbers = getNewTaskNumbers(tasks, turns, turnCount - 1);
    if (taskNumbers.length > 0) void impactAsync(ImpactFeedbackStyle.Light);
    const taskMessages = tasks
      .filter((_task, index) => taskNumbers.includes(index + 1))
      .map(({ promptZh }) => STRINGS.formatTaskMet(promptZh));
    AccessibilityInfo.announceForAccessibility([...taskMessages, STRINGS.replied].join('。'));
  });

  useEffect(() => {
    if (presentedTurnCountRef.current === turnCount) return;
    presentedTurnCountRef.current = turnCount;
    presentLastLine();
  }, [turnCount]);
}
