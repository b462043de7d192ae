import { AppText, Badge, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PROFILE_STRINGS } from '../profile.strings';

/** At normal text size. With less width, a description wraps under its badge. */
const MIN_DESCRIPTION_WIDTH = 130;

/** What a destructive action removes and what it keeps. */
export function DataEffects({ removed, kept }: { removed: string; kept: string }): ReactElement {
  const minWidth = MIN_DESCRIPTION_WIDTH * useWindowDimensions().fontScale;
  const effects = [
    { label: PROFILE_STRINGS.removedLabel, tone: 'danger', description: removed },
    { label: PROFILE_STRINGS.keptLabel, tone: 'success', description: kept },
  ] as const;

  return (
    <View style={styles.list}>
      {effects.map(({ label, tone, description }) => (
        <View key={label} accessible style={styles.effect}>
          <Badge label={label} tone={tone} />
          <AppText
            variant="caption"
            color="textSecondary"
            style={[styles.description, { minWidth }]}
          >
            {description}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  effect: {
    alignItems: 'flex-start',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  description: { flexBasis: 0, flexGrow: 1, paddingTop: SPACING.xxs },
});
