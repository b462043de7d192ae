import { getStage } from '@tabimikan/core';
import { AppText, Card, createStyles, FadeInView, RADIUS, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Mascot } from '../../../components/mascot/Mascot';
import { HOME_STRINGS } from '../home.strings';
import { useMascotPhrase } from '../useMascotPhrase';
import { GrowthPanel } from './GrowthPanel';
import { Landscape } from './Landscape';

const MASCOT_SIZE = 160;
const MASCOT_TOP = SPACING.md;
/** From the top edge of the scene. */
export const MASCOT_BOTTOM = MASCOT_TOP + MASCOT_SIZE;
/** The bubble must not cover the mascot, whose size is fixed. */
const MAX_BUBBLE_FONT_SCALE = 1.3;

interface MascotSceneProps {
  points: number;
  isPaused: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function MascotScene({ points, isPaused, onLayout }: MascotSceneProps): ReactElement {
  const styles = useStyles();
  const { phrase, showNextPhrase } = useMascotPhrase();

  return (
    <Card color="hill" hasPadding={false} onLayout={onLayout} style={styles.scene}>
      <Landscape />
      <View style={styles.mascot}>
        <Mascot
          stage={getStage(points)}
          size={MASCOT_SIZE}
          isPaused={isPaused}
          accessibilityLabel={HOME_STRINGS.mascot.tapLabel}
          onPress={showNextPhrase}
        />
      </View>
      {phrase && (
        <FadeInView key={phrase.ja} style={styles.bubble}>
          <AppText font="japanese" maxFontSizeMultiplier={MAX_BUBBLE_FONT_SCALE}>
            {phrase.ja}
          </AppText>
          <AppText
            variant="label"
            color="textTertiary"
            maxFontSizeMultiplier={MAX_BUBBLE_FONT_SCALE}
          >
            {phrase.zh}
          </AppText>
        </FadeInView>
      )}
      <GrowthPanel points={points} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  scene: { borderRadius: RADIUS.sheet, padding: SPACING.card, paddingTop: MASCOT_TOP },
  mascot: { alignSelf: 'center', marginBottom: SPACING.xxs },
  bubble: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: SPACING.xs,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
    position: 'absolute',
    right: SPACING.md,
    top: SPACING.md,
  },
}));
