import type { SubScene } from '@tabimikan/core';
import {
  AppIcon,
  AppText,
  Badge,
  PressableSurface,
  SPACING,
  type Tone,
  useIsNarrowLayout,
} from '@tabimikan/ui';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BestScore } from '../../../components/BestScore';
import { CircleMarker } from '../../../components/CircleMarker';
import { SUB_SCENE_LABELS } from '../../../components/sub-scene-labels.strings';
import type { SubSceneStatus } from '../../../state/progress/progress.rules';
import { LEVELS_STRINGS } from '../levels.strings';

const TONE_BY_STATUS: Record<SubSceneStatus, Tone> = {
  new: 'neutral',
  previewed: 'info',
  practiced: 'success',
};

interface SubSceneRowProps {
  subScene: SubScene;
  status: SubSceneStatus;
  bestScore: number | null;
  onPress: () => void;
}

export function SubSceneRow({
  subScene,
  status,
  bestScore,
  onPress,
}: SubSceneRowProps): ReactElement {
  const tone = TONE_BY_STATUS[status];
  const isNarrow = useIsNarrowLayout();
  return (
    <PressableSurface onPress={onPress} pressedColor="surfacePressed" style={styles.row}>
      <CircleMarker
        content={status === 'practiced' ? CheckIcon : subScene.order}
        tone={tone}
        size={isNarrow ? 28 : 36}
      />
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <AppText weight="bold" style={styles.title}>
            {subScene.titleZh}
          </AppText>
          <View style={styles.badges}>
            {subScene.isEssential && <Badge label={SUB_SCENE_LABELS.essential} tone="brand" />}
            <Badge label={LEVELS_STRINGS.statuses[status]} tone={tone} />
          </View>
        </View>
        <AppText variant="caption" color="textTertiary">
          {subScene.subtitleZh}
        </AppText>
      </View>
      <View style={styles.trailing}>
        {bestScore !== null && <BestScore score={bestScore} />}
        {!isNarrow && (
          <AppIcon icon={CaretRightIcon} size={16} color="textTertiary" weight="bold" />
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 78,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.md,
    paddingVertical: 14,
  },
  labels: { flex: 1, gap: SPACING.xxs },
  titleRow: {
    alignItems: 'center',
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xxs,
  },
  title: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: SPACING.xs },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
