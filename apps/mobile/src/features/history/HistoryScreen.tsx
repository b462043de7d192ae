import { Screen, ScreenHeader, SectionHeader, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyPage } from '../../components/EmptyPage';
import type { ScreenProps } from '../../platform/routes';
import { HistoryRow } from './components/HistoryRow';
import { HISTORY_STRINGS as STRINGS } from './history.strings';
import { useHistory } from './useHistory';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { items, loadNextPage } = useHistory();

  return (
    <Screen>
      <ScreenHeader title={STRINGS.title} onBack={navigation.goBack} />
      {items.length === 0 ? (
        <EmptyPage
          pose="travel"
          title={STRINGS.emptyTitle}
          body={STRINGS.emptyBody}
          action={{
            label: STRINGS.emptyAction,
            onPress: () => navigation.popTo('Tabs', { screen: 'Levels' }),
          }}
        />
      ) : (
        <FlatList
          testID="history-list"
          data={items}
          keyExtractor={({ historyIndex }) => String(historyIndex)}
          onEndReached={loadNextPage}
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.lg }]}
          renderItem={({ item: { historyIndex, session, level, dateHeading } }) => (
            <View style={styles.item}>
              {dateHeading !== null && <SectionHeader title={dateHeading} />}
              <HistoryRow
                session={session}
                level={level}
                onPress={() => navigation.navigate('Transcript', { historyIndex })}
              />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
  item: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
