import { SectionHeader, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHRASEBOOK_STRINGS } from '../phrasebook.strings';
import { PhraseListItem } from './PhraseListItem';
import type { PhraseSection } from '../phrases.rules';

interface PhraseListProps {
  sections: readonly PhraseSection[];
  /** Scrolls with the list. */
  header?: ReactElement;
}

export function PhraseList({ sections, header }: PhraseListProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ ja }) => ja}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={section.title}
          trailing={section === sections[0] && PHRASEBOOK_STRINGS.displayTip}
          style={styles.sectionHeader}
        />
      )}
      renderItem={({ item, index, section }) => (
        <PhraseListItem
          phrase={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.sm }}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    flexWrap: 'wrap',
    paddingBottom: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    rowGap: 0,
  },
});
