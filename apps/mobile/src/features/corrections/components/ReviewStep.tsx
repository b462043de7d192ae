import { FadeInView, SPACING } from '@tabimikan/ui';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReviewCard } from '../../../state/corrections/card.schema';
import { AttemptForm } from './AttemptForm';
import { GradeBar, type GradeBarProps } from './GradeBar';
import { ReviewAnswer } from './ReviewAnswer';
import { ReviewQuestion } from './ReviewQuestion';

interface ReviewStepProps extends GradeBarProps {
  card: ReviewCard;
}

/** One card: its question, then its answer. */
export function ReviewStep({ card, ...gradeBarProps }: ReviewStepProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [submittedAttempt, setSubmittedAttempt] = useState<string | null>(null);
  const isRevealed = submittedAttempt !== null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset that BottomBar adds.
      keyboardVerticalOffset={Math.min(0, SPACING.md - insets.bottom)}
      style={styles.container}
    >
      <ScrollView
        key={String(isRevealed)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <FadeInView>
          {isRevealed ? (
            <ReviewAnswer content={card.content} attempt={submittedAttempt} />
          ) : (
            <ReviewQuestion card={card} />
          )}
        </FadeInView>
      </ScrollView>
      {isRevealed ? (
        <GradeBar {...gradeBarProps} />
      ) : (
        <AttemptForm onSubmit={setSubmittedAttempt} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.lg },
});
