import { AppIcon, AppText, Card, SPACING } from '@tabimikan/ui';
import { useMutation } from '@tanstack/react-query';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { CallDialog } from './CallDialog';
import { EMERGENCY_STRINGS } from '../phrasebook.strings';

const EMERGENCY_NUMBERS = ['119', '110'] as const;

/** A number is dialed only after a confirmation. */
export function EmergencyCalls(): ReactElement {
  const [selectedNumber, setSelectedNumber] = useState<string | null>(null);
  const call = useMutation({
    mutationFn: (number: string) => Linking.openURL(`tel:${number}`),
    onSuccess: () => setSelectedNumber(null),
  });

  function closeDialog(): void {
    setSelectedNumber(null);
    call.reset();
  }

  return (
    <View style={styles.container}>
      <View style={styles.cards}>
        {EMERGENCY_NUMBERS.map((number) => (
          <Card
            key={number}
            color="dangerTint"
            aria-label={`${EMERGENCY_STRINGS.formatCallLabel(number)}，${EMERGENCY_STRINGS.purposes[number]}`}
            onPress={() => setSelectedNumber(number)}
            style={styles.card}
          >
            <View style={styles.number}>
              <AppText font="latin" variant="display" color="dangerText">
                {number}
              </AppText>
              <AppIcon icon={PhoneIcon} size={26} color="dangerText" weight="fill" />
            </View>
            <AppText weight="bold" color="dangerText">
              {EMERGENCY_STRINGS.purposes[number]}
            </AppText>
          </Card>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {EMERGENCY_STRINGS.callNote}
      </AppText>
      <CallDialog
        number={selectedNumber}
        isDialing={call.isPending}
        hasFailed={call.isError}
        onCall={call.mutate}
        onClose={closeDialog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.gutter },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  card: { flexGrow: 1 },
  number: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'space-between',
  },
});
