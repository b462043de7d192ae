import { POSE_IMAGES } from '@tabimikan/art';
import { AppText, PressableSurface, RADIUS, Sheet, SPACING } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircleMarker } from '../../../components/CircleMarker';
import { useServices } from '../../../platform/services.context';
import { SUB_SCENE_STRINGS } from '../sub-scene.strings';

const STRINGS = SUB_SCENE_STRINGS.consent;

const DISCLOSURES = [
  { icon: PaperPlaneTiltIcon, text: STRINGS.sentData },
  { icon: ShieldCheckIcon, text: STRINGS.withheldData },
  { icon: FlagIcon, text: STRINGS.accuracy },
];

interface ConsentSheetProps {
  isOpen: boolean;
  onAccept: () => void;
  onDecline: () => void;
  onOpenPrivacy: () => void;
}

export function ConsentSheet({
  isOpen,
  onAccept,
  onDecline,
  onOpenPrivacy,
}: ConsentSheetProps): ReactElement {
  const { operator } = useServices();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onDecline}
      illustration={<Image source={POSE_IMAGES.reading} style={styles.illustration} />}
      title={STRINGS.title}
      message={STRINGS.formatMessage(operator.aiProviderName)}
      actionLayout="paired"
      actions={[
        { label: STRINGS.decline, variant: 'secondary', onPress: onDecline },
        { label: STRINGS.accept, onPress: onAccept },
      ]}
    >
      <View style={styles.disclosures}>
        {DISCLOSURES.map(({ icon, text }) => (
          <View key={text} style={styles.row}>
            <CircleMarker content={icon} tone="brand" size={36} />
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
        <PressableSurface role="link" onPress={onOpenPrivacy} style={styles.link}>
          <AppText variant="caption" weight="bold" color="brandText">
            {STRINGS.privacyLink}
          </AppText>
        </PressableSurface>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 96, width: 96 },
  disclosures: { gap: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
  link: {
    alignSelf: 'center',
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
