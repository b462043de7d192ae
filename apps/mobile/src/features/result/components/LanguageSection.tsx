import { Callout, SectionHeader } from '@tabimikan/ui';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { CorrectionCard } from '../../../components/CorrectionCard';
import type { EndedSession } from '../../../state/sessions/session.schema';
import { useSetting } from '../../../state/settings/useSetting';
import { getLanguageFeedback } from '../result.rules';
import { RESULT_STRINGS } from '../result.strings';

export function LanguageSection({ session }: { session: EndedSession }): ReactElement | null {
  const showRomaji = useSetting('showRomaji');

  switch (getLanguageFeedback(session)) {
    case 'corrections':
      return (
        <>
          <SectionHeader
            title={RESULT_STRINGS.correctionsTitle}
            trailing={RESULT_STRINGS.correctionsSaved}
          />
          {session.result.corrections.map((correction, index) => (
            <CorrectionCard key={index} correction={correction} showRomaji={showRomaji} />
          ))}
        </>
      );
    case 'praise':
      return (
        <Callout
          tone="success"
          icon={SparkleIcon}
          title={RESULT_STRINGS.praiseTitle}
          message={RESULT_STRINGS.praiseMessage}
        />
      );
    case 'no-japanese':
      return (
        <Callout
          icon={LightbulbIcon}
          title={RESULT_STRINGS.noJapaneseTitle}
          message={RESULT_STRINGS.noJapaneseMessage}
        />
      );
    case null:
      return null;
  }
}
