import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useRuntime } from '../../state/runtime.context';
import type { TurnOutcome } from '../../state/sessions/conversation.service';

export type TurnStatus = TurnOutcome | { kind: 'idle' } | { kind: 'sending' };

interface TurnSender {
  status: TurnStatus;
  sendTurn(text: string): void;
}

/** `onUnsentText` receives an edit that the server ignored, as it had stored the earlier text. */
export function useTurnSender(onUnsentText: (text: string) => void): TurnSender {
  const { conversation } = useRuntime();
  // The mutation's own status lags the session by a tick, which would show a turn as unanswered.
  const [status, setStatus] = useState<TurnStatus>({ kind: 'idle' });
  const isSendingRef = useRef(false);
  const { mutate } = useMutation({
    mutationFn: (text: string) => conversation.sendTurn(text),
    throwOnError: true,
    onSuccess(outcome) {
      isSendingRef.current = false;
      setStatus(outcome);
      if (outcome.kind === 'replied' && outcome.unsentText !== null) {
        onUnsentText(outcome.unsentText);
      }
    },
  });

  return {
    status,
    sendTurn(text) {
      if (isSendingRef.current) return;
      isSendingRef.current = true;
      setStatus({ kind: 'sending' });
      mutate(text);
    },
  };
}
