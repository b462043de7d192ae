import { Screen, ScreenHeader, SectionHeader, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyPage } from '../../components/EmptyPage';
import { LevelIcon } from '../../components/LevelIcon';
import type { ScreenProps } from '../../platform/routes';
import { useCorrectionCounts } from '../../state/corrections/useCorrectionCounts';
import { CardListItem } from './components/CardListItem';
import { ReviewBanner } from './components/ReviewBanner';
import { CORRECTIONS_STRINGS as STRINGS } from './corrections.strings';
import { useCorrections } from './useCorrections';

export function CorrectionsScreen({ navigation }: ScreenProps<'Corrections'>): ReactElement {
  const insets = useSafeAreaInsets();
  const counts = useCorrectionCounts();
  const { sections, today, loadNextPage, removeCard } = useCorrections();

  return (
    <Screen>
      <ScreenHeader title={STRINGS.title} onBack={navigation.goBack} />
      {counts.totalCount === 0 ? (
        <EmptyPage
          pose="reading"
          title={STRINGS.emptyTitle}
          body={STRINGS.emptyBody}
          action={{
            label: STRINGS.emptyAction,
            onPress: () => navigation.popTo('Tabs', { screen: 'Levels' }),
          }}
        />
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={({ id }) => id}
          stickySectionHeadersEnabled={false}
          onEndReached={loadNextPage}
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.lg }]}
          ListHeaderComponent={
            <ReviewBanner
              counts={counts}
              today={today}
              onStartReview={() => navigation.navigate('Review')}
            />
          }
          ListHeaderComponentStyle={styles.banner}
          renderSectionHeader={({ section: { title, level } }) => (
            <SectionHeader
              title={title}
              leading={level && <LevelIcon level={level} size={28} />}
              trailing={level?.titleZh}
              style={styles.sectionHeader}
            />
          )}
          renderItem={({ item }) => (
            <CardListItem entry={item} today={today} onRemove={removeCard} />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
  banner: { paddingBottom: SPACING.sm },
  sectionHeader: { flexWrap: 'wrap', paddingBottom: SPACING.gap, rowGap: 0 },
});
