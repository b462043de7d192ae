import { MAX_LEARNER_TEXT_LENGTH } from '@tabimikan/core';
import { AppText, NumberText, SPACING } from '@tabimikan/ui';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { PRACTICE_STRINGS } from '../practice.strings';

const STRINGS = PRACTICE_STRINGS.composer;
const MIN_COUNTED_LENGTH = 180;

export function LengthCounter({ length }: { length: number }): ReactElement | null {
  const isTooLong = length > MAX_LEARNER_TEXT_LENGTH;

  useEffect(() => {
    if (isTooLong) AccessibilityInfo.announceForAccessibility(STRINGS.tooLong);
  }, [isTooLong]);

  if (length < MIN_COUNTED_LENGTH) return null;
  return (
    <View style={styles.row}>
      {isTooLong && (
        <AppText variant="caption" color="dangerText" style={styles.message}>
          {STRINGS.tooLong}
        </AppText>
      )}
      <NumberText variant="caption" color={isTooLong ? 'dangerText' : 'textTertiary'}>
        {STRINGS.formatCounter(length)}
      </NumberText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
  },
  message: { flex: 1 },
});
