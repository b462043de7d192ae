import { AppText, Card, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRIVACY_STRINGS } from '../profile.strings';
import { useIdentifiers } from '../useIdentifiers';

export function IdentifierCard(): ReactElement {
  const identifiers = useIdentifiers();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {PRIVACY_STRINGS.identifiers.section}
      </AppText>
      {identifiers.map(({ label, value }) => (
        <View key={label}>
          <AppText variant="label" color="textTertiary">
            {label}
          </AppText>
          <AppText selectable variant="caption">
            {value}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        {PRIVACY_STRINGS.identifiers.note}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
