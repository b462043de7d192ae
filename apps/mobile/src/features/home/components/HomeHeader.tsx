import { AppText, IconButton, SPACING } from '@tabimikan/ui';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayPeriod } from '../home.rules';
import { HOME_STRINGS } from '../home.strings';

interface HomeHeaderProps {
  dayPeriod: DayPeriod;
  onSearch: () => void;
}

export function HomeHeader({ dayPeriod, onSearch }: HomeHeaderProps): ReactElement {
  const greeting = HOME_STRINGS.greetings[dayPeriod];
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <View style={styles.greeting}>
          <AppText variant="caption" color="textTertiary" font="japanese">
            {greeting.ja}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            · {greeting.zh}
          </AppText>
        </View>
        <AppText role="heading" variant="title">
          {HOME_STRINGS.title}
        </AppText>
      </View>
      <IconButton icon={MagnifyingGlassIcon} label={HOME_STRINGS.search} onPress={onSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
  greeting: { columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
