import { STAGE_IMAGES } from '@tabimikan/art';
import { MASCOT_STAGES, type MascotStage } from '@tabimikan/core';
import { createStyles, RADIUS, selectStyles, SPACING, useColors } from '@tabimikan/ui';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GROWTH_STRINGS } from './growth.strings';

interface StageTrackProps {
  stage: MascotStage;
  /** `large` also highlights the current stage. */
  size: 'small' | 'large';
}

/** The five stages in a row. Those after `stage` are silhouettes. */
export function StageTrack({ stage, size }: StageTrackProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLarge = size === 'large';

  return (
    <View
      accessible
      role="img"
      aria-label={GROWTH_STRINGS.formatTrackLabel(stage + 1, MASCOT_STAGES.length)}
      style={styles.track}
    >
      {MASCOT_STAGES.map((trackStage) => (
        <View
          key={trackStage}
          aria-hidden
          style={selectStyles(styles, size, { current: isLarge && trackStage === stage })}
        >
          <Image
            source={STAGE_IMAGES[trackStage]}
            tintColor={trackStage > stage ? colors.border : null}
            accessibilityLabel=""
            style={styles.image}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row' },
  small: { height: 27, width: 27 },
  large: { borderRadius: RADIUS.control, height: 50, padding: SPACING.xs, width: 50 },
  current: { backgroundColor: colors.brandTint },
  image: { height: '100%', width: '100%' },
}));
