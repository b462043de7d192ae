import { AppText, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CircleMarker } from '../CircleMarker';
import type { HelpText } from './speech.strings';

export function HelpSteps({ steps }: Pick<HelpText, 'steps'>): ReactElement {
  const platformSteps = Platform.OS === 'android' ? steps.android : steps.ios;
  return (
    <View style={styles.list}>
      {platformSteps.map((step, index) => (
        <View key={step} style={styles.step}>
          <CircleMarker content={index + 1} tone="brand" size={24} />
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  step: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
