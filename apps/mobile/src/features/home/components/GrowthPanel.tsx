import { getStage } from '@tabimikan/core';
import { AppText, Card, NumberText, ProgressBar, SPACING, useIsNarrowLayout } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StageTrack } from '../../../components/StageTrack';
import { getStageGoal } from '../home.rules';
import { HOME_STRINGS } from '../home.strings';

const STRINGS = HOME_STRINGS.mascot;

export function GrowthPanel({ points }: { points: number }): ReactElement {
  const stage = getStage(points);
  const goal = getStageGoal(points);
  const isNarrow = useIsNarrowLayout();

  return (
    <Card style={styles.panel}>
      <View style={styles.row}>
        <AppText variant="heading">{STRINGS.formatName(stage)}</AppText>
        <NumberText color="brandText">
          {points}
          <AppText variant="caption" color="textTertiary">{` ${STRINGS.pointsUnit}`}</AppText>
        </NumberText>
      </View>
      {goal && <ProgressBar progress={goal.fraction} label={STRINGS.progressLabel} />}
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          {goal ? STRINGS.formatGoal(goal) : STRINGS.lastStage}
        </AppText>
        {!isNarrow && <StageTrack stage={stage} size="small" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingVertical: 10 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    justifyContent: 'space-between',
  },
});
