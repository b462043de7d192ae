import type { JapaneseLine } from '@tabimikan/core';
import { Callout, RADIUS } from '@tabimikan/ui';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import type { ReactElement } from 'react';
import { usePortraitOffset } from '../../../components/chat/usePortraitOffset';
import { PRACTICE_STRINGS } from '../practice.strings';
import { Suggestion } from './Suggestion';

const STRINGS = PRACTICE_STRINGS.hint;

interface ModelHintProps {
  line: JapaneseLine;
  isAfterChinese: boolean;
  onFill: ((text: string) => void) | null;
}

/** The line that the model suggests when the learner wrote Chinese or cannot answer. */
export function ModelHint({ line, isAfterChinese, onFill }: ModelHintProps): ReactElement {
  const marginLeft = usePortraitOffset();
  return (
    <Callout
      icon={LightbulbIcon}
      message={isAfterChinese ? STRINGS.afterChinese : STRINGS.whenStuck}
      style={{ borderRadius: RADIUS.button, marginLeft }}
    >
      <Suggestion line={line} onFill={onFill} />
    </Callout>
  );
}
