import type { TextRange } from '@tabimikan/core';
import { AppText, Card, JapaneseText, SPACING } from '@tabimikan/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { SpokenLine } from '../platform/speech/speech-controller';
import { LabeledRow } from './LabeledRow';
import { SpeakButton } from './speech/SpeakButton';

export interface AnswerCardProps {
  /** Shown above the answer. */
  header: ReactNode;
  label: string;
  answer: SpokenLine;
  /** Offsets into `answer.ja`. */
  highlights?: readonly TextRange[];
  noteZh: string;
  showRomaji: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown under the note. */
  children?: ReactNode;
}

/** A recommended Japanese line with playback and a Chinese note. */
export function AnswerCard({
  header,
  label,
  answer,
  highlights,
  noteZh,
  showRomaji,
  style,
  children,
}: AnswerCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      {header}
      <LabeledRow
        label={label}
        tone="success"
        trailing={<SpeakButton line={answer} style={styles.speakButton} />}
      >
        <JapaneseText
          ja={answer.ja}
          kana={answer.kana}
          size="medium"
          showRomaji={showRomaji}
          highlights={highlights}
        />
      </LabeledRow>
      <AppText variant="caption" color="textSecondary">
        {noteZh}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  speakButton: { marginHorizontal: -SPACING.xs },
});
