import { AppText, IconButton, SPACING } from '@tabimikan/ui';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAnswer } from '../../../state/corrections/card.rules';
import type { CardEntry, ReviewCard } from '../../../state/corrections/card.schema';
import { useRuntime } from '../../../state/runtime.context';
import { CORRECTIONS_STRINGS as STRINGS } from '../corrections.strings';
import { CardDetails } from './CardDetails';

interface CardListItemProps {
  entry: CardEntry;
  today: string;
  onRemove(card: ReviewCard): void;
}

/** Reads its own card, so that the list reads only the cards that it renders. */
export function CardListItem({ entry, today, onRemove }: CardListItemProps): ReactElement | null {
  const { corrections } = useRuntime();
  const card = useMemo(() => corrections.readCard(entry), [corrections, entry]);
  if (card === null) return null;
  const isDue = card.dueDate <= today;

  return (
    <View style={styles.item}>
      <CardDetails content={card.content}>
        <View style={styles.footer}>
          <AppText variant="label" color={isDue ? 'brandText' : 'textTertiary'}>
            {isDue ? STRINGS.due : STRINGS.formatCardDueDate(card.dueDate, today)}
          </AppText>
          <IconButton
            icon={TrashIcon}
            label={STRINGS.formatRemoveLabel(getAnswer(card.content).ja)}
            variant="plain"
            size="small"
            onPress={() => onRemove(card)}
          />
        </View>
      </CardDetails>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.gap },
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -SPACING.md,
    marginRight: -SPACING.xs,
    marginTop: -SPACING.sm,
  },
});
