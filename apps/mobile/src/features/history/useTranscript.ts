import type { SubScene } from '@tabimikan/core';
import { useMemo } from 'react';
import { useClockValue } from '../../platform/services.context';
import { getLocalDate } from '../../state/allowance/allowance.rules';
import { useRuntime } from '../../state/runtime.context';
import type { ClosedSession } from '../../state/sessions/session.schema';
import { useSetting } from '../../state/settings/useSetting';
import { HISTORY_STRINGS as STRINGS } from './history.strings';

export interface Transcript {
  session: ClosedSession;
  /** Null when a content update has removed it. */
  subScene: SubScene | null;
  timestamp: string;
  showRomaji: boolean;
}

/** Returns null when the session's record is damaged. */
export function useTranscript(historyIndex: number): Transcript | null {
  const { catalog, history } = useRuntime();
  const today = useClockValue(getLocalDate);
  const showRomaji = useSetting('showRomaji');
  const session = useMemo(() => history.readSession(historyIndex), [history, historyIndex]);
  if (session === null) return null;
  return {
    session,
    subScene: catalog.findSubScene(session.subSceneId),
    timestamp: `${STRINGS.formatDate(session.endedAt, today)} ${STRINGS.formatTime(session.endedAt)}`,
    showRomaji,
  };
}
