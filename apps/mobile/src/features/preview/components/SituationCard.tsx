import { AppText, Card, Divider, SPACING, SwitchRow } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../state/runtime.context';
import { useSetting } from '../../../state/settings/useSetting';
import { PREVIEW_STRINGS } from '../preview.strings';

export function SituationCard({ descriptionZh }: { descriptionZh: string }): ReactElement {
  const { settings } = useRuntime();
  const showRomaji = useSetting('showRomaji');

  return (
    <Card hasPadding={false}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {PREVIEW_STRINGS.situationTitle}
        </AppText>
        <AppText color="textSecondary">{descriptionZh}</AppText>
      </View>
      <Divider isInset />
      <SwitchRow
        title={PREVIEW_STRINGS.romajiToggle}
        value={showRomaji}
        onValueChange={(isOn) => settings.changeSettings({ showRomaji: isOn })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.xs, padding: SPACING.card } });
