import type { JapaneseLine } from '@tabimikan/core';
import { AppText } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { AnswerCard, type AnswerCardProps } from './AnswerCard';
import { CORRECTION_STRINGS } from './correction.strings';
import { LabeledRow } from './LabeledRow';

interface HintCardProps extends Pick<AnswerCardProps, 'showRomaji' | 'children'> {
  hint: JapaneseLine;
  /** What the hint answers. */
  prompt: { label: string; textZh: string } | null;
}

/** A hint from a past session, with its meaning. */
export function HintCard({ hint, prompt, ...cardProps }: HintCardProps): ReactElement {
  return (
    <AnswerCard
      {...cardProps}
      header={
        prompt && (
          <LabeledRow label={prompt.label}>
            <AppText color="textSecondary">{prompt.textZh}</AppText>
          </LabeledRow>
        )
      }
      label={CORRECTION_STRINGS.hintLabel}
      answer={hint}
      noteZh={hint.zh}
    />
  );
}
