import { getTasksMet } from '@tabimikan/core';
import { Dialog, type ButtonAction } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import type { ActiveSession } from '../../../state/sessions/session.schema';
import { PRACTICE_STRINGS } from '../practice.strings';
import type { PracticeExit } from '../usePracticeExit';

const { leaveDialog: LEAVE_STRINGS, endDialog: END_STRINGS } = PRACTICE_STRINGS;

interface ExitDialogsProps {
  session: ActiveSession;
  exit: PracticeExit;
}

export function ExitDialogs({ session, exit }: ExitDialogsProps): ReactElement {
  const hasTurns = session.turns.length > 0;
  const unmetTaskCount = session.taskCount - getTasksMet(session.turns).length;
  const stayAction: ButtonAction = { label: LEAVE_STRINGS.stay, onPress: exit.closeDialog };
  const endAction: ButtonAction = { label: LEAVE_STRINGS.end, onPress: exit.endPractice };
  const leaveAction: ButtonAction = {
    label: LEAVE_STRINGS.leave,
    variant: 'danger',
    onPress: exit.leavePractice,
  };

  return (
    <>
      <Dialog
        isOpen={exit.dialogKind === 'leave'}
        onClose={exit.closeDialog}
        title={LEAVE_STRINGS.title}
        message={LEAVE_STRINGS.formatMessage(session.allowanceDate !== null)}
        actions={
          hasTurns
            ? [stayAction, { ...endAction, variant: 'secondary' }, leaveAction]
            : [stayAction, leaveAction]
        }
      />
      <Dialog
        isOpen={exit.dialogKind === 'end'}
        onClose={exit.closeDialog}
        title={END_STRINGS.title}
        message={hasTurns ? END_STRINGS.formatMessage(unmetTaskCount) : END_STRINGS.noTurnMessage}
        actions={
          hasTurns
            ? [endAction, { ...stayAction, variant: 'secondary' }]
            : [
                stayAction,
                { ...endAction, label: END_STRINGS.endWithoutScore, variant: 'secondary' },
              ]
        }
      />
    </>
  );
}
