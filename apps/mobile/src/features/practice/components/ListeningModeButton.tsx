import { IconButton, useToast } from '@tabimikan/ui';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import type { ReactElement } from 'react';
import { useRuntime } from '../../../state/runtime.context';
import { useSetting } from '../../../state/settings/useSetting';
import { PRACTICE_STRINGS } from '../practice.strings';

const STRINGS = PRACTICE_STRINGS.header;

export function ListeningModeButton(): ReactElement {
  const { settings } = useRuntime();
  const { showToast, hideToast } = useToast();
  const isListeningMode = useSetting('isListeningMode');

  function toggleListeningMode(): void {
    settings.changeSettings({ isListeningMode: !isListeningMode });
    if (isListeningMode) hideToast();
    else showToast({ message: STRINGS.listeningModeEnabled, icon: HeadphonesIcon });
  }

  return (
    <IconButton
      icon={HeadphonesIcon}
      iconWeight={isListeningMode ? 'fill' : 'regular'}
      label={isListeningMode ? STRINGS.disableListeningMode : STRINGS.enableListeningMode}
      variant={isListeningMode ? 'tint' : 'plain'}
      onPress={toggleListeningMode}
    />
  );
}
