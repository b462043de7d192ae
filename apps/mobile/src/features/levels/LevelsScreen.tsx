import { AppText, NumberText, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabLayout } from '../../components/TabLayout';
import type { TabScreenProps } from '../../platform/routes';
import { countCompletedSubScenes } from '../../state/progress/progress.rules';
import { useProgress } from '../../state/progress/useProgress';
import { useRuntime } from '../../state/runtime.context';
import { LevelCard } from './components/LevelCard';
import { LEVELS_STRINGS } from './levels.strings';

export function LevelsScreen({ navigation }: TabScreenProps<'Levels'>): ReactElement {
  const { catalog } = useRuntime();
  const progress = useProgress();

  return (
    <TabLayout contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <AppText role="heading" variant="display">
          {LEVELS_STRINGS.title}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {LEVELS_STRINGS.completed}{' '}
          <NumberText variant="heading" color="brandText">
            {countCompletedSubScenes(progress, catalog.subScenes)}
          </NumberText>{' '}
          {LEVELS_STRINGS.formatTotal(catalog.subScenes.length)}
        </AppText>
      </View>
      {catalog.levels.map((level) => {
        const subScenes = catalog.getSubScenes(level.id);
        return (
          <LevelCard
            key={level.id}
            level={level}
            completedCount={countCompletedSubScenes(progress, subScenes)}
            totalCount={subScenes.length}
            onPress={() => navigation.navigate('Level', { levelId: level.id })}
          />
        );
      })}
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: SPACING.md },
  header: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: SPACING.xs,
  },
});
