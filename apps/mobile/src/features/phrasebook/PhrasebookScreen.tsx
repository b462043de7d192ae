import { Screen, ScreenHeader, SearchField, SPACING, Spinner } from '@tabimikan/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { ScreenProps } from '../../platform/routes';
import { PhraseBrowser, PINNED_TAB_ID } from './components/PhraseBrowser';
import { SearchResults } from './components/SearchResults';
import { PHRASEBOOK_STRINGS } from './phrasebook.strings';
import { usePhraseSearch } from './usePhraseSearch';

export function PhrasebookScreen({ navigation, route }: ScreenProps<'Phrasebook'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [tabId, setTabId] = useState(PINNED_TAB_ID);
  const search = usePhraseSearch(searchText);

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader title={PHRASEBOOK_STRINGS.title} onBack={navigation.goBack} />
        <SearchField
          label={PHRASEBOOK_STRINGS.searchLabel}
          placeholder={PHRASEBOOK_STRINGS.searchPlaceholder}
          autoFocus={route.params.shouldFocusSearch}
          onChangeText={setSearchText}
          style={styles.searchField}
        />
        {search.kind === 'idle' && <PhraseBrowser tabId={tabId} onSelectTab={setTabId} />}
        {search.kind === 'indexing' && <Spinner />}
        {search.kind === 'results' && <SearchResults key={search.query} phrases={search.phrases} />}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchField: { marginBottom: SPACING.gap, marginHorizontal: SPACING.gutter },
});
