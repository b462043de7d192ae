import { SwitchRow } from '@tabimikan/ui';
import { EarIcon } from 'phosphor-react-native/src/icons/Ear';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../../state/runtime.context';
import { PROFILE_STRINGS } from '../profile.strings';
import { RowGroup } from './RowGroup';

const SWITCHES = [
  { name: 'showRomaji', icon: TextAaIcon, title: PROFILE_STRINGS.showRomaji },
  {
    name: 'shouldReadRepliesAloud',
    icon: SpeakerHighIcon,
    title: PROFILE_STRINGS.readRepliesAloud,
  },
  {
    name: 'isListeningMode',
    icon: EarIcon,
    title: PROFILE_STRINGS.listeningMode,
    subtitle: PROFILE_STRINGS.listeningModeDetail,
  },
] as const;

export function PracticeSettings(): ReactElement {
  const { settings } = useRuntime();
  const values = useStore(settings);

  return (
    <RowGroup>
      {SWITCHES.map(({ name, ...rowProps }) => (
        <SwitchRow
          key={name}
          {...rowProps}
          value={values[name]}
          onValueChange={(value) => settings.changeSettings({ [name]: value })}
        />
      ))}
    </RowGroup>
  );
}
