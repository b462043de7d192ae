import { AppText, PressableSurface, RADIUS, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { REVIEW_GRADES, type ReviewGrade } from '../../../state/corrections/schedule.rules';
import { REVIEW_STRINGS as STRINGS } from '../corrections.strings';
import { ReviewBar } from './ReviewBar';

const GRADE_COLORS = {
  again: { background: 'dangerTint', foreground: 'dangerText' },
  hard: { background: 'muted', foreground: 'textPrimary' },
  good: { background: 'brand', foreground: 'onBrand' },
} as const;

export interface GradeBarProps {
  formatInterval(grade: ReviewGrade): string;
  onGrade(grade: ReviewGrade): void;
}

export function GradeBar({ formatInterval, onGrade }: GradeBarProps): ReactElement {
  return (
    <ReviewBar>
      <AppText variant="caption" color="textTertiary" align="center">
        {STRINGS.gradeQuestion}
      </AppText>
      <View style={styles.row}>
        {REVIEW_GRADES.map((grade) => {
          const { background, foreground } = GRADE_COLORS[grade];
          const interval = formatInterval(grade);
          return (
            <PressableSurface
              key={grade}
              aria-label={STRINGS.formatGradeLabel(STRINGS.grades[grade], interval)}
              color={background}
              onPress={() => onGrade(grade)}
              style={styles.button}
            >
              <AppText weight="bold" color={foreground} align="center">
                {STRINGS.grades[grade]}
              </AppText>
              <AppText variant="label" color={foreground} align="center">
                {interval}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </ReviewBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    borderRadius: RADIUS.button,
    flex: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
});
