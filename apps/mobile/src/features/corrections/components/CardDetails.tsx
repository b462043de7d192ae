import type { ReactElement, ReactNode } from 'react';
import { CorrectionCard } from '../../../components/CorrectionCard';
import { HintCard } from '../../../components/HintCard';
import type { CardContent } from '../../../state/corrections/card.schema';
import { useSetting } from '../../../state/settings/useSetting';
import { CORRECTIONS_STRINGS as STRINGS } from '../corrections.strings';

interface CardDetailsProps {
  content: CardContent;
  /** Replaces 你说的 on a correction. */
  originalLabel?: string;
  children?: ReactNode;
}

export function CardDetails({ content, originalLabel, children }: CardDetailsProps): ReactElement {
  const showRomaji = useSetting('showRomaji');
  return content.kind === 'correction' ? (
    <CorrectionCard correction={content} originalLabel={originalLabel} showRomaji={showRomaji}>
      {children}
    </CorrectionCard>
  ) : (
    <HintCard
      hint={content.hint}
      prompt={
        content.taskPromptZh === null
          ? null
          : { label: STRINGS.taskLabel, textZh: content.taskPromptZh }
      }
      showRomaji={showRomaji}
    >
      {children}
    </HintCard>
  );
}
