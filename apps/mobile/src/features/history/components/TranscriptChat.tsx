import { getCorrection } from '@tabimikan/core';
import { AppText, SPACING } from '@tabimikan/ui';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AiMessage } from '../../../components/chat/AiMessage';
import { getNewTaskNumbers, getReplyLine } from '../../../components/chat/chat.rules';
import { LearnerMessage } from '../../../components/chat/LearnerMessage';
import { CorrectionCard } from '../../../components/CorrectionCard';
import { HintCard } from '../../../components/HintCard';
import { HISTORY_STRINGS as STRINGS } from '../history.strings';
import type { Transcript } from '../useTranscript';

export function TranscriptChat({ transcript }: { transcript: Transcript }): ReactElement {
  const { session, subScene, timestamp, showRomaji } = transcript;
  const portrait = subScene?.portrait ?? null;

  return (
    <View style={styles.chat}>
      <AppText variant="caption" color="textTertiary" align="center">
        {timestamp}
      </AppText>
      <AiMessage line={session.openingMessage} portrait={portrait} showRomaji={showRomaji} />
      {session.turns.map((turn, turnIndex) => {
        const correction = getCorrection(turn);
        return (
          <Fragment key={turnIndex}>
            <LearnerMessage
              turn={turn}
              taskNumbers={getNewTaskNumbers(subScene?.tasks ?? [], session.turns, turnIndex)}
            />
            {correction && <CorrectionCard correction={correction} showRomaji={showRomaji} />}
            <AiMessage line={getReplyLine(turn)} portrait={portrait} showRomaji={showRomaji} />
            {turn.hint && <HintCard hint={turn.hint} prompt={null} showRomaji={showRomaji} />}
          </Fragment>
        );
      })}
      <AppText variant="caption" color="textTertiary" align="center">
        {STRINGS.transcriptEnd}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ chat: { gap: SPACING.gap } });
