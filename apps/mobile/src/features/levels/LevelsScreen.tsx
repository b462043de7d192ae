import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { AppText, NumberText, Screen, SPACING } from '@tabimikan/ui';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabScreenProps } from '../../platform/routes';
import { countCompletedSubScenes } from '../../state/progress/progress.rules';
import { useProgress } from '../../state/progress/useProgress';
import { useRuntime } from '../../state/runtime.context';
import { LevelCard } from './components/LevelCard';
import { LEVELS_STRINGS } from './levels.strings';

export function LevelsScreen({ navigation }: TabScreenProps<'Levels'>): ReactElement {
  const { catalog } = useRuntime();
  const progress = useProgress();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen style={{ paddingTop: insets.top }}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, { paddingBottom: tabBarHeight + SPACING.md }]}
      >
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
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  header: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: SPACING.xs,
  },
});
