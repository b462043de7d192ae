import { AppText, Card, Divider, SPACING } from '@tabimikan/ui';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BannerLayout } from '../../components/BannerLayout';
import type { ScreenProps } from '../../platform/routes';
import {
  countCompletedSubScenes,
  getSubSceneProgress,
  getSubSceneStatus,
} from '../../state/progress/progress.rules';
import { useProgress } from '../../state/progress/useProgress';
import { useRuntime } from '../../state/runtime.context';
import { SubSceneRow } from './components/SubSceneRow';
import { LEVELS_STRINGS } from './levels.strings';

export function LevelScreen({ navigation, route }: ScreenProps<'Level'>): ReactElement {
  const { catalog } = useRuntime();
  const progress = useProgress();
  const level = catalog.getLevel(route.params.levelId);
  const subScenes = catalog.getSubScenes(level.id);
  const completedCount = countCompletedSubScenes(progress, subScenes);

  return (
    <BannerLayout level={level} title={level.titleZh} onBack={navigation.goBack}>
      <View>
        <AppText variant="caption" weight="bold" color="brandText">
          {LEVELS_STRINGS.formatLevelNumber(level.order)} ·{' '}
          <AppText font="japanese">{level.titleJa}</AppText>
        </AppText>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="display">
            {level.titleZh}
          </AppText>
          <AppText
            variant="caption"
            color={completedCount === subScenes.length ? 'successText' : 'textTertiary'}
          >
            {LEVELS_STRINGS.formatCompletion(completedCount, subScenes.length)}
          </AppText>
        </View>
      </View>
      <Card hasPadding={false}>
        {subScenes.map((subScene, index) => (
          <Fragment key={subScene.id}>
            {index > 0 && <Divider isInset />}
            <SubSceneRow
              subScene={subScene}
              status={getSubSceneStatus(progress, subScene.id)}
              bestScore={getSubSceneProgress(progress, subScene.id).bestScore}
              onPress={() => navigation.navigate('SubScene', { subSceneId: subScene.id })}
            />
          </Fragment>
        ))}
      </Card>
    </BannerLayout>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
