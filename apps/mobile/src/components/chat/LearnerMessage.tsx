import type { Turn } from '@tabimikan/core';
import { Badge, PressableSurface, RADIUS, SPACING } from '@tabimikan/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHAT_STRINGS } from './chat.strings';
import { LearnerBubble } from './LearnerBubble';

const CHIP_GAP = 6;

interface LearnerMessageProps {
  turn: Turn;
  /** From `getNewTaskNumbers`. */
  taskNumbers: readonly number[];
  /** Without it, a turn with a correction shows no chip for it. */
  onOpenCorrection?: () => void;
}

/** The learner's line of a turn, with a chip for its correction and for each task that it met. */
export function LearnerMessage({
  turn,
  taskNumbers,
  onOpenCorrection,
}: LearnerMessageProps): ReactElement {
  return (
    <View>
      <LearnerBubble
        text={turn.text}
        inputLanguage={turn.inputLanguage}
        transliteratedInput={turn.transliteratedInput}
      />
      <View style={styles.chips}>
        {turn.correction !== null && onOpenCorrection && (
          <PressableSurface onPress={() => onOpenCorrection()} style={styles.correctionTarget}>
            <Badge
              label={CHAT_STRINGS.correction}
              tone="info"
              icon={SparkleIcon}
              iconWeight="fill"
            />
          </PressableSurface>
        )}
        {taskNumbers.map((taskNumber) => (
          <Badge
            key={taskNumber}
            label={CHAT_STRINGS.formatTaskMet(taskNumber)}
            tone="success"
            icon={CheckIcon}
            style={styles.taskChip}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    alignItems: 'flex-start',
    columnGap: CHIP_GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  // The 44-point target extends into the gap under the message.
  correctionTarget: {
    borderRadius: RADIUS.badge,
    marginBottom: -SPACING.md,
    paddingTop: CHIP_GAP,
  },
  taskChip: { marginTop: CHIP_GAP },
});
