import { getCorrection, type SubScene } from '@tabimikan/core';
import { AppText, SPACING } from '@tabimikan/ui';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AiMessage } from '../../../components/chat/AiMessage';
import { getNewTaskNumbers, getReplyLine } from '../../../components/chat/chat.rules';
import { LearnerMessage } from '../../../components/chat/LearnerMessage';
import type { ActiveSession } from '../../../state/sessions/session.schema';
import { useSetting } from '../../../state/settings/useSetting';
import type { PracticeSheet } from '../useConversation';
import { useScrollToEnd } from '../useScrollToEnd';
import { ModelHint } from './ModelHint';
import { TypingTip } from './TypingTip';

interface MessageListProps {
  session: ActiveSession;
  subScene: SubScene;
  onOpenSheet(sheet: PracticeSheet): void;
  onTouchStart(): void;
  /** Null when there is no composer to fill. */
  onFillHint: ((text: string) => void) | null;
  /** The pending turn. */
  children: ReactNode;
}

/** A conversation has at most 12 turns, so the list is not virtualized. */
export function MessageList({
  session: { openingMessage, turns, pendingText },
  subScene: { portrait, summaryZh, tasks },
  onOpenSheet,
  onTouchStart,
  onFillHint,
  children,
}: MessageListProps): ReactElement {
  const showRomaji = useSetting('showRomaji');
  const isListeningMode = useSetting('isListeningMode');
  const aiMessageProps = { portrait, showRomaji, isListeningMode };
  const messageCount = turns.length * 2 + (pendingText === null ? 0 : 1);
  const scrollProps = useScrollToEnd(messageCount);

  return (
    <ScrollView
      {...scrollProps}
      testID="message-list"
      onTouchStart={onTouchStart}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      style={styles.list}
    >
      <AppText variant="caption" color="textTertiary" style={styles.summary}>
        {summaryZh}
      </AppText>
      <AiMessage {...aiMessageProps} line={openingMessage} />
      {messageCount === 0 && <TypingTip />}
      {turns.map((turn, turnIndex) => {
        const correction = getCorrection(turn);
        return (
          <Fragment key={turnIndex}>
            <LearnerMessage
              turn={turn}
              taskNumbers={getNewTaskNumbers(tasks, turns, turnIndex)}
              onOpenCorrection={
                correction ? () => onOpenSheet({ kind: 'correction', correction }) : undefined
              }
            />
            <AiMessage
              {...aiMessageProps}
              line={getReplyLine(turn)}
              onReport={() => onOpenSheet({ kind: 'report', turnIndex })}
            />
            {turn.hint !== null && (
              <ModelHint
                line={turn.hint}
                isAfterChinese={turn.inputLanguage === 'chinese'}
                onFill={onFillHint}
              />
            )}
          </Fragment>
        );
      })}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  summary: { paddingHorizontal: SPACING.xs },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
