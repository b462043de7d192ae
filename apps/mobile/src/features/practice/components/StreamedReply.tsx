import type { Portrait } from '@tabimikan/core';
import { JapaneseText } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AiBubble } from '../../../components/chat/AiBubble';
import { useRuntime } from '../../../state/runtime.context';
import { useSetting } from '../../../state/settings/useSetting';
import { TypingIndicator } from './TypingIndicator';

/** The only subscriber to the stream. The indicator reserves the height of a message's actions. */
export function StreamedReply({ portrait }: { portrait: Portrait }): ReactElement {
  const { conversation } = useRuntime();
  const isListeningMode = useSetting('isListeningMode');
  const replyJa = useStore(conversation.streamedReply, (chunk) =>
    isListeningMode ? '' : (chunk?.replyJa ?? ''),
  );

  return (
    <AiBubble portrait={portrait}>
      {replyJa !== '' && <JapaneseText ja={replyJa} kana={null} reserveFuriganaHeight />}
      <TypingIndicator />
    </AiBubble>
  );
}
