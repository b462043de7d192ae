import { getTasksMet, MAX_QUALITY, roundQuality } from '@tabimikan/core';
import { Callout, StatRow } from '@tabimikan/ui';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import type { ClosedSession } from '../../../state/sessions/session.schema';
import { getOutcome } from '../history.rules';
import { HISTORY_STRINGS as STRINGS } from '../history.strings';

export function SessionSummary({ session }: { session: ClosedSession }): ReactElement {
  const outcome = getOutcome(session);
  if (outcome.kind !== 'scored') {
    const { label, message } = STRINGS.outcomes[outcome.kind];
    return <Callout icon={InfoIcon} title={label} message={message} />;
  }
  return (
    <StatRow
      stats={[
        { label: STRINGS.score, value: outcome.score, color: 'brandText' },
        {
          label: STRINGS.tasks,
          value: `${getTasksMet(session.turns).length}/${session.taskCount}`,
        },
        {
          label: STRINGS.quality,
          value: roundQuality(outcome.quality),
          suffix: `/ ${MAX_QUALITY}`,
        },
      ]}
    />
  );
}
