import { MIN_POINTS_BY_STAGE, type MascotStage } from '@tabimikan/core';
import {
  AppText,
  BottomBar,
  Button,
  Card,
  createStyles,
  FadeInView,
  ModalLayer,
  SPACING,
  useColors,
} from '@tabimikan/ui';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { GROWTH_STRINGS } from './growth.strings';
import { Confetti } from './mascot/Confetti';
import { MascotGrowth } from './mascot/MascotGrowth';
import { StageTrack } from './StageTrack';

const MAX_MASCOT_SIZE = 290;
const MASCOT_HEIGHT_FRACTION = 0.35;
const CAPTION_DELAY_MS = 600;

interface GrowthCelebrationProps {
  /** The stage that was reached. Null hides the celebration. */
  stage: MascotStage | null;
  actionLabel: string;
  /** Called by the action and by Android's back button. */
  onClose: () => void;
}

export function GrowthCelebration({ stage, ...props }: GrowthCelebrationProps): ReactElement {
  return (
    <ModalLayer
      isOpen={stage !== null}
      onClose={props.onClose}
      label={stage === null ? undefined : GROWTH_STRINGS.titles[stage]}
    >
      {stage !== null && <CelebrationContent stage={stage} {...props} />}
    </ModalLayer>
  );
}

function CelebrationContent({
  stage,
  actionLabel,
  onClose,
}: GrowthCelebrationProps & { stage: MascotStage }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const title = GROWTH_STRINGS.titles[stage];

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <RadialBackground />
      <Confetti />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <MascotGrowth
          stage={stage}
          size={Math.min(MAX_MASCOT_SIZE, height * MASCOT_HEIGHT_FRACTION)}
          isPaused={false}
        />
        <FadeInView delayMs={CAPTION_DELAY_MS} style={styles.caption}>
          <AppText variant="caption" weight="bold" color="brandText">
            {GROWTH_STRINGS.formatThreshold(MIN_POINTS_BY_STAGE[stage])}
          </AppText>
          <AppText role="heading" variant="display" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {GROWTH_STRINGS.messages[stage]}
          </AppText>
          <Card style={styles.trackCard}>
            <StageTrack stage={stage} size="large" />
          </Card>
        </FadeInView>
      </ScrollView>
      <BottomBar isTransparent>
        <Button label={actionLabel} onPress={onClose} />
      </BottomBar>
    </View>
  );
}

function RadialBackground(): ReactElement {
  const [firstColor, secondColor] = useColors().warmGradient;
  // The lighter colour, which differs by scheme, glows behind the mascot.
  const [centerColor, edgeColor] =
    useColorScheme() === 'dark' ? [firstColor, secondColor] : [secondColor, firstColor];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="growth-background" cx="50%" cy="40%" r="60%">
            <Stop offset={0.3} stopColor={centerColor} />
            <Stop offset={1} stopColor={edgeColor} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#growth-background)" />
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.warmGradient[0], flex: 1 },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xxxl,
  },
  caption: { alignItems: 'center', alignSelf: 'stretch', gap: SPACING.xs },
  trackCard: { marginTop: SPACING.xl, padding: SPACING.md },
}));
