import { findChangedRanges, type Correction } from '@tabimikan/core';
import { JapaneseText } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { AnswerCard, type AnswerCardProps } from './AnswerCard';
import { CORRECTION_STRINGS } from './correction.strings';
import { LabeledRow } from './LabeledRow';

interface CorrectionCardProps extends Pick<AnswerCardProps, 'showRomaji' | 'style' | 'children'> {
  /** A sub-scene's common mistake fits too: it has no `transliteratedOriginal`. */
  correction: Omit<Correction, 'transliteratedOriginal'> & Partial<Correction>;
  /** Replaces 你说的, for a line that the learner did not say. */
  originalLabel?: string;
}

/** The original and the better line with their differences highlighted, and the Chinese note. */
export function CorrectionCard({
  correction,
  originalLabel = CORRECTION_STRINGS.originalLabel,
  ...cardProps
}: CorrectionCardProps): ReactElement {
  const { better, betterKana, noteZh } = correction;
  const original = correction.transliteratedOriginal ?? correction.original;
  const changedRanges = findChangedRanges(original, better);

  return (
    <AnswerCard
      {...cardProps}
      header={
        <LabeledRow label={originalLabel}>
          <JapaneseText
            ja={original}
            kana={null}
            size="medium"
            color="textSecondary"
            highlights={changedRanges.original}
            highlightTone="danger"
          />
        </LabeledRow>
      }
      label={CORRECTION_STRINGS.betterLabel}
      answer={{ ja: better, kana: betterKana }}
      highlights={changedRanges.better}
      noteZh={noteZh}
    />
  );
}
