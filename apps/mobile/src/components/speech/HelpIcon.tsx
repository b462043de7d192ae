import { AppIcon, createStyles, RADIUS, type IconComponent } from '@tabimikan/ui';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { WaveformSlashIcon } from 'phosphor-react-native/src/icons/WaveformSlash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HelpTopic } from './speech.context';

const ICONS: Record<HelpTopic, IconComponent> = {
  'no-voice': SpeakerSlashIcon,
  'permission-denied': MicrophoneSlashIcon,
  unavailable: WaveformSlashIcon,
};

export function HelpIcon({ topic }: { topic: HelpTopic }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <AppIcon icon={ICONS[topic]} size={32} color="brandText" weight="duotone" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.brandTint,
    borderRadius: RADIUS.full,
    height: 68,
    justifyContent: 'center',
    width: 68,
  },
}));
