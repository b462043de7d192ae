import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { selectStyles } from '../theme/select-styles';
import { RADIUS, SPACING } from '../tokens/layout';

interface SegmentedProgressProps {
  completedCount: number;
  totalCount: number;
  style?: StyleProp<ViewStyle>;
}

/** One segment for each step. It is hidden from screen readers: adjacent text gives the counts. */
export function SegmentedProgress({
  completedCount,
  totalCount,
  style,
}: SegmentedProgressProps): ReactElement {
  const styles = useStyles();
  const isComplete = completedCount >= totalCount;

  return (
    <View aria-hidden style={[styles.row, style]}>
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
