import { NumberText, ProgressBar, Screen, ScreenHeader, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../platform/routes';
import { ReviewDone } from './components/ReviewDone';
import { ReviewStep } from './components/ReviewStep';
import { REVIEW_STRINGS as STRINGS } from './corrections.strings';
import { useReview } from './useReview';

const MAX_COUNTER_FONT_SCALE = 1.2;

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const { card, cardCount, grades, formatInterval, gradeCard, startNextRound } = useReview();

  if (card === null) {
    return (
      <Screen hasWarmGradient>
        <ScreenHeader onClose={navigation.goBack} />
        <ReviewDone grades={grades} onNextRound={startNextRound} onClose={navigation.goBack} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={STRINGS.title}
        onClose={navigation.goBack}
        trailing={
          <NumberText
            variant="body"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_COUNTER_FONT_SCALE}
            style={styles.counter}
          >
            {`${grades.length + 1}/${cardCount}`}
          </NumberText>
        }
      />
      <ProgressBar
        progress={grades.length / cardCount}
        label={STRINGS.progress}
        height={6}
        style={styles.progress}
      />
      <ReviewStep
        key={grades.length}
        card={card}
        formatInterval={(grade) => formatInterval(card, grade)}
        onGrade={(grade) => gradeCard(card, grade)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { flexGrow: 1, paddingRight: SPACING.xs },
  progress: { marginHorizontal: SPACING.gutter },
});
