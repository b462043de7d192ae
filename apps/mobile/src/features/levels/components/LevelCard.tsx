import type { Level } from '@tabimikan/core';
import { AppText, Badge, Card, NumberText, SegmentedProgress, SPACING } from '@tabimikan/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LevelIcon } from '../../../components/LevelIcon';
import { LEVELS_STRINGS } from '../levels.strings';

interface LevelCardProps {
  level: Level;
  completedCount: number;
  totalCount: number;
  onPress: () => void;
}

export function LevelCard({
  level,
  completedCount,
  totalCount,
  onPress,
}: LevelCardProps): ReactElement {
  const { order, titleZh, titleJa } = level;
  const countText = `${completedCount}/${totalCount}`;

  return (
    <Card
      aria-label={LEVELS_STRINGS.formatLevelLabel(order, titleZh, completedCount, totalCount)}
      onPress={onPress}
      style={styles.card}
    >
      <LevelIcon level={level} size={60} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="heading">
            <NumberText variant="body" color="textTertiary">
              {String(order).padStart(2, '0')}
              {'  '}
            </NumberText>
            {titleZh}
          </AppText>
          {completedCount === totalCount ? (
            <Badge label={countText} tone="success" icon={CheckIcon} />
          ) : (
            <NumberText variant="caption" color="textTertiary">
              {countText}
            </NumberText>
          )}
        </View>
        <AppText font="japanese" variant="caption" color="textTertiary">
          {titleJa}
        </AppText>
        <SegmentedProgress
          completedCount={completedCount}
          totalCount={totalCount}
          style={styles.progress}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 14, padding: 14 },
  details: { flex: 1 },
  titleRow: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  progress: { marginTop: SPACING.xs },
});
