import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { selectStyles } from '../theme/select-styles';
import { RADIUS, SPACING } from '../tokens/layout';

interface SegmentedProgressProps {
  completedCount: number;
  totalCount: number;
  /** The name that screen readers announce. Omit it when adjacent text gives the counts. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** One segment for each step. The segments turn to the success colour when all are complete. */
export function SegmentedProgress({
  completedCount,
  totalCount,
  label,
  style,
}: SegmentedProgressProps): ReactElement {
  const styles = useStyles();
  const hasLabel = label !== undefined;
  const isComplete = completedCount >= totalCount;

  return (
    <View
      accessible={hasLabel}
      aria-hidden={!hasLabel}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={[styles.row, style]}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={selectStyles(styles, 'segment', {
            filled: index < completedCount,
            complete: isComplete,
          })}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { backgroundColor: colors.muted, borderRadius: RADIUS.full, flex: 1, height: 6 },
  filled: { backgroundColor: colors.brand },
  complete: { backgroundColor: colors.successText },
}));
