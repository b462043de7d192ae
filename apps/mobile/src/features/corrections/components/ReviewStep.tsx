import { POSE_IMAGES } from '@tabimikan/art';
import { AppText, FadeInView, SPACING } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { KeyboardLayout } from '../../../components/KeyboardLayout';
import { useIsShortLayout } from '../../../components/useIsShortLayout';
import type { ReviewCard } from '../../../state/corrections/card.schema';
import { REVIEW_STRINGS as STRINGS } from '../corrections.strings';
import { AttemptForm } from './AttemptForm';
import { GradeBar, type GradeBarProps } from './GradeBar';
import { ReviewAnswer } from './ReviewAnswer';
import { ReviewQuestion } from './ReviewQuestion';

interface ReviewStepProps extends GradeBarProps {
  card: ReviewCard;
}

/** One card: its question, then its answer. */
export function ReviewStep({ card, ...gradeBarProps }: ReviewStepProps): ReactElement {
  const { content, titleZh } = card;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [submittedAttempt, setSubmittedAttempt] = useState<string | null>(null);
  const isRevealed = submittedAttempt !== null;
  const isTyping = isKeyboardVisible && !isRevealed;
  const isQuestionCompact = useIsShortLayout() && isTyping;
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <KeyboardLayout>
      <ScrollView
        key={isRevealed ? 'answer' : 'question'}
        ref={scrollViewRef}
        // Keeps the end of the question visible while the keyboard shrinks the viewport.
        onLayout={() => isTyping && scrollViewRef.current?.scrollToEnd({ animated: false })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!isQuestionCompact && (
          <View style={styles.heading}>
            <Image aria-hidden source={POSE_IMAGES.reading} style={styles.image} />
            <View style={styles.container}>
              <AppText variant="caption" color="textTertiary">
                {titleZh}
              </AppText>
              <AppText role="heading" variant="title">
                {isRevealed ? STRINGS.answerTitle : STRINGS.questions[content.kind]}
              </AppText>
            </View>
          </View>
        )}
        <FadeInView>
          {isRevealed ? (
            <ReviewAnswer content={content} attempt={submittedAttempt} />
          ) : (
            <ReviewQuestion content={content} isCompact={isQuestionCompact} />
          )}
        </FadeInView>
      </ScrollView>
      {isRevealed ? (
        <GradeBar {...gradeBarProps} />
      ) : (
        <AttemptForm isCompact={isTyping} onSubmit={setSubmittedAttempt} />
      )}
    </KeyboardLayout>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.lg },
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  image: { height: 64, width: 64 },
});
