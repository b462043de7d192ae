import { AppText, Card, ListRow, Screen, ScreenHeader, Sheet, SPACING } from '@tabimikan/ui';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import licenses from '../../../generated/licenses.json';
import type { ScreenProps } from '../../platform/routes';
import { ABOUT_STRINGS } from './profile.strings';

type LicenseEntry = (typeof licenses.entries)[number];

function getLicenseText({ copyright, bodyIndex }: LicenseEntry): string {
  return [copyright, licenses.bodies[bodyIndex]].join('\n\n').trim();
}

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const insets = useSafeAreaInsets();
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);

  return (
    <Screen>
      <ScreenHeader title={ABOUT_STRINGS.licenses} onBack={navigation.goBack} />
      <FlatList
        data={licenses.entries}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.xxl }]}
        renderItem={({ item }) => (
          <Card hasPadding={false}>
            <ListRow
              title={item.name}
              subtitle={item.licenseId}
              onPress={() => setOpenEntry(item)}
            />
          </Card>
        )}
      />
      <Sheet isOpen={openEntry !== null} onClose={() => setOpenEntry(null)} title={openEntry?.name}>
        <AppText variant="caption" color="textSecondary" font="latin" accessibilityLanguage="en">
          {openEntry && getLicenseText(openEntry)}
        </AppText>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
});
