import { getTasksMet } from '@tabimikan/core';
import { BottomBar, Button, Screen, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardLayout } from '../../../components/KeyboardLayout';
import { getLearnerPhrases, getRemainingTurnCount } from '../practice.rules';
import { PRACTICE_STRINGS } from '../practice.strings';
import { useConversation, type ConversationOptions } from '../useConversation';
import { AbortedPanel } from './AbortedPanel';
import { Composer } from './Composer';
import { CorrectionSheet } from './CorrectionSheet';
import { ExitDialogs } from './ExitDialogs';
import { ExpiredDialog } from './ExpiredDialog';
import { MessageList } from './MessageList';
import { PendingTurn } from './PendingTurn';
import { PracticeHeader } from './PracticeHeader';
import { ReportSheet } from './ReportSheet';
import { RetryToast } from './RetryToast';
import { TaskChecklist } from './TaskChecklist';
import { TaskHint } from './TaskHint';

export function Conversation(props: ConversationOptions): ReactElement {
  const { session, isActive, navigation } = props;
  const { composerRef, subScene, status, isFinished, hintTask, sheet, exit, ...conversation } =
    useConversation(props);
  const acceptsTurns = isActive && !isFinished && !exit.isEnding;
  const tasksMet = getTasksMet(session.turns);
  const isSending = status.kind === 'sending';
  const closeSheet = (): void => conversation.setSheet(null);

  function renderFooter(): ReactElement {
    if (status.kind === 'aborted') {
      return (
        <AbortedPanel
          reason={status.reason}
          isFree={session.allowanceDate !== null}
          onRestart={conversation.restartPractice}
          onLeave={navigation.goBack}
        />
      );
    }
    if (isFinished || exit.isEnding) {
      return (
        <BottomBar>
          <Button
            label={PRACTICE_STRINGS.viewResult}
            isLoading={exit.isEnding}
            onPress={exit.endPractice}
          />
        </BottomBar>
      );
    }
    return (
      <BottomBar style={styles.composerBar}>
        {hintTask !== null && (
          <TaskHint
            subScene={subScene}
            task={hintTask}
            onFill={conversation.fillComposer}
            onClose={conversation.toggleHint}
          />
        )}
        <Composer
          ref={composerRef}
          expectedPhrases={getLearnerPhrases(subScene, tasksMet)}
          isHintOpen={hintTask !== null}
          isSending={isSending}
          onToggleHint={conversation.toggleHint}
          onSend={conversation.sendText}
        />
      </BottomBar>
    );
  }

  return (
    <Screen>
      <KeyboardLayout>
        <PracticeHeader
          subScene={subScene}
          remainingTurnCount={acceptsTurns ? getRemainingTurnCount(session) : null}
          onLeave={navigation.goBack}
          onEnd={exit.openEndDialog}
        >
          <TaskChecklist subScene={subScene} tasksMet={tasksMet} />
        </PracticeHeader>
        <MessageList
          session={session}
          subScene={subScene}
          onOpenSheet={conversation.setSheet}
          onTouchStart={exit.cancelAutomaticEnd}
          onFillHint={acceptsTurns ? conversation.fillComposer : null}
        >
          {session.pendingText !== null && (
            <PendingTurn
              text={session.pendingText}
              portrait={subScene.portrait}
              isSending={isSending}
              onEdit={acceptsTurns ? conversation.editPendingText : null}
            />
          )}
        </MessageList>
        <RetryToast
          status={status}
          canRetry={conversation.canRetry}
          onRetry={conversation.retryTurn}
          onRestart={conversation.restartPractice}
        />
        {renderFooter()}
      </KeyboardLayout>
      <CorrectionSheet
        correction={sheet?.kind === 'correction' ? sheet.correction : null}
        onClose={closeSheet}
      />
      <ReportSheet
        sessionId={session.id}
        turnIndex={sheet?.kind === 'report' ? sheet.turnIndex : null}
        onClose={closeSheet}
      />
      <ExitDialogs session={session} exit={exit} />
      {status.kind === 'expired' && (
        <ExpiredDialog
          onViewResult={() => navigation.replace('Result', { historyIndex: status.historyIndex })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  composerBar: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingTop: 10 },
});
