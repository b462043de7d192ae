import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../platform/services.context';
import { createSpeechController } from '../../platform/speech/speech-controller';
import { SpeechContext, type HelpTopic } from './speech.context';
import { SpeechHelpSheet } from './SpeechHelpSheet';

export function SpeechProvider({ children }: { children: ReactNode }): ReactElement {
  const { synthesizer, recognizer } = useServices();
  const [helpTopic, setHelpTopic] = useState<HelpTopic | null>(null);
  const [speech] = useState(() => ({
    controller: createSpeechController(synthesizer, recognizer),
    showHelp: setHelpTopic,
  }));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') speech.controller.stopPlayback();
    });
    return () => subscription.remove();
  }, [speech]);

  return (
    <SpeechContext value={speech}>
      {children}
      <SpeechHelpSheet topic={helpTopic} onClose={() => setHelpTopic(null)} />
    </SpeechContext>
  );
}
