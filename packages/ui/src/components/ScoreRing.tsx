import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useCountUp } from '../motion/useCountUp';
import { AppText } from '../text/AppText';
import { NumberText } from '../text/NumberText';
import { useColors } from '../theme/useColors';

const MAX_SCORE = 100;
const MIN_SIZE = 128;
const VIEW_BOX_SIZE = 128;
const STROKE_WIDTH = 12;
const CENTER = VIEW_BOX_SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH };

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  label: string;
}

/** Counts up to `score`. Screen readers get "`label` `score`" at once. The ring grows with its text. */
export function ScoreRing({ score, label }: ScoreRingProps): ReactElement {
  const colors = useColors();
  const displayedScore = useCountUp(score);
  const [height, setHeight] = useState(MIN_SIZE);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${score}`}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.container, { minWidth: height }]}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Circle {...RING} fill={colors.surface} stroke={colors.brandTint} />
          {displayedScore > 0 && (
            <Circle
              {...RING}
              fill="none"
              stroke={colors.brand}
              strokeLinecap="round"
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
              strokeDasharray={CIRCUMFERENCE}
              strokeDashoffset={CIRCUMFERENCE * (1 - displayedScore / MAX_SCORE)}
            />
          )}
        </Svg>
      </View>
      <NumberText aria-hidden variant="hero">
        {Math.round(displayedScore)}
      </NumberText>
      <AppText aria-hidden variant="label" color="textTertiary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_SIZE,
    paddingVertical: STROKE_WIDTH * 2,
  },
  ring: { inset: 0, position: 'absolute' },
});
