import { useNavigation } from '@react-navigation/native';
import { Badge, createStyles, Divider, RADIUS, selectStyles, SPACING } from '@tabimikan/ui';
import { EarIcon } from 'phosphor-react-native/src/icons/Ear';
import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { PhraseRow } from '../../../components/PhraseRow';
import type { StackNavigation } from '../../../platform/routes';
import { useBookmark } from '../../../state/bookmarks/useBookmark';
import { useSetting } from '../../../state/settings/useSetting';
import { PHRASEBOOK_STRINGS } from '../phrasebook.strings';
import type { ListedPhrase } from '../phrases.rules';

interface PhraseListItemProps {
  phrase: ListedPhrase;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card, so that a long card can be virtualized. */
export const PhraseListItem = memo(function PhraseListItem({
  phrase,
  isFirst,
  isLast,
}: PhraseListItemProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<StackNavigation>();
  const bookmark = useBookmark(phrase);
  const showRomaji = useSetting('showRomaji');

  function displayPhrase(): void {
    Keyboard.dismiss();
    navigation.navigate('PhraseDisplay', { line: phrase });
  }

  return (
    <View style={selectStyles(styles, 'item', { first: isFirst, last: isLast })}>
      {!isFirst && <Divider />}
      <PhraseRow
        line={phrase}
        showRomaji={showRomaji}
        bookmark={bookmark}
        onDisplay={displayPhrase}
        style={styles.row}
      >
        {phrase.speaker === 'other' && (
          <Badge
            label={PHRASEBOOK_STRINGS.otherSpeaker}
            tone="info"
            icon={EarIcon}
            style={styles.badge}
          />
        )}
      </PhraseRow>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  item: {
    backgroundColor: colors.surface,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.card,
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.gap,
  },
  row: { paddingVertical: SPACING.card },
  badge: { marginTop: SPACING.xxs },
}));
