import { Callout, Sheet, useToast, type ButtonAction, type IconComponent } from '@tabimikan/ui';
import { useMutation } from '@tanstack/react-query';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { WaveformSlashIcon } from 'phosphor-react-native/src/icons/WaveformSlash';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Linking } from 'react-native';
import { useServices } from '../../platform/services.context';
import { CircleMarker } from '../CircleMarker';
import { HelpSteps } from './HelpSteps';
import type { HelpTopic } from './speech.context';
import { HELP_TEXTS, SPEECH_STRINGS } from './speech.strings';

const ICONS: Record<HelpTopic, IconComponent> = {
  'no-voice': SpeakerSlashIcon,
  'permission-denied': MicrophoneSlashIcon,
  unavailable: WaveformSlashIcon,
};

interface SpeechHelpSheetProps {
  topic: HelpTopic | null;
  onClose(): void;
}

export function SpeechHelpSheet({ topic, onClose }: SpeechHelpSheetProps): ReactElement {
  const { synthesizer } = useServices();
  const { showToast } = useToast();
  const voiceCheck = useMutation({ mutationFn: () => synthesizer.findJapaneseVoice() });

  function closeSheet(): void {
    voiceCheck.reset();
    onClose();
  }

  function reportVoiceCheck(voiceId: string | null): void {
    if (voiceId === null) {
      AccessibilityInfo.announceForAccessibility(SPEECH_STRINGS.voiceStillMissing);
      return;
    }
    closeSheet();
    showToast({ message: SPEECH_STRINGS.voiceFound, tone: 'success' });
  }

  function openSettings(): void {
    closeSheet();
    void Linking.openSettings();
  }

  if (topic === null) return <Sheet isOpen={false} onClose={closeSheet} />;

  const dismissAction: ButtonAction = {
    label: SPEECH_STRINGS.later,
    variant: 'secondary',
    onPress: closeSheet,
  };
  const actionsByTopic: Record<HelpTopic, ButtonAction[]> = {
    'no-voice': [
      dismissAction,
      {
        label: SPEECH_STRINGS.recheckVoice,
        isLoading: voiceCheck.isPending,
        onPress: () => voiceCheck.mutate(undefined, { onSuccess: reportVoiceCheck }),
      },
    ],
    'permission-denied': [
      dismissAction,
      { label: SPEECH_STRINGS.openSettings, onPress: openSettings },
    ],
    unavailable: [{ label: SPEECH_STRINGS.acknowledge, onPress: closeSheet }],
  };
  const { title, message, steps, note } = HELP_TEXTS[topic];

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      illustration={<CircleMarker content={ICONS[topic]} tone="brand" size={68} />}
      title={title}
      message={message}
      actions={actionsByTopic[topic]}
      actionLayout="paired"
    >
      <HelpSteps steps={steps} />
      {voiceCheck.data === null ? (
        <Callout tone="danger" message={SPEECH_STRINGS.voiceStillMissing} />
      ) : (
        <Callout message={note} />
      )}
    </Sheet>
  );
}
