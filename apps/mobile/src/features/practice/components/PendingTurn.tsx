import type { Portrait } from '@tabimikan/core';
import { AppIcon, AppText, Button, FadeInView, SPACING } from '@tabimikan/ui';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LearnerBubble } from '../../../components/chat/LearnerBubble';
import { guessInputLanguage } from '../practice.rules';
import { PRACTICE_STRINGS } from '../practice.strings';
import { StreamedReply } from './StreamedReply';

const STRINGS = PRACTICE_STRINGS.messages;

interface PendingTurnProps {
  text: string;
  portrait: Portrait;
  isSending: boolean;
  /** Null when the conversation takes no more turns. */
  onEdit: (() => void) | null;
}

/** The learner's line that has no complete reply yet. */
export function PendingTurn({ text, portrait, isSending, onEdit }: PendingTurnProps): ReactElement {
  return (
    <FadeInView>
      <LearnerBubble text={text} inputLanguage={guessInputLanguage(text)} />
      {isSending ? (
        <FadeInView style={styles.reply}>
          <StreamedReply portrait={portrait} />
        </FadeInView>
      ) : (
        <View style={styles.failure}>
          <AppIcon icon={WarningCircleIcon} size={15} color="dangerText" weight="fill" />
          <AppText variant="caption" color="dangerText" style={styles.failureText}>
            {STRINGS.unanswered}
          </AppText>
          {onEdit && <Button label={STRINGS.edit} variant="text" size="small" onPress={onEdit} />}
        </View>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  reply: { marginTop: SPACING.gap },
  failure: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'flex-end',
    minHeight: SPACING.xxxl,
  },
  failureText: { flexShrink: 1 },
});
