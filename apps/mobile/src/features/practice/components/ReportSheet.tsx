import { REPORT_REASONS, type ReportReason } from '@tabimikan/core';
import { Card, Divider, ListRow, Sheet, useToast } from '@tabimikan/ui';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';
import { useServices } from '../../../platform/services.context';
import { PRACTICE_STRINGS } from '../practice.strings';

const STRINGS = PRACTICE_STRINGS.report;

interface ReportSheetProps {
  sessionId: string;
  /** The turn whose reply is reported. Null closes the sheet. */
  turnIndex: number | null;
  onClose(): void;
}

export function ReportSheet({ sessionId, turnIndex, onClose }: ReportSheetProps): ReactElement {
  const { backend } = useServices();
  const { showToast } = useToast();
  const report = useMutation({
    mutationFn: (input: { turnIndex: number; reason: ReportReason }) =>
      backend.call('reportReply', { sessionId, ...input }),
    onSuccess({ kind }, input) {
      if (kind === 'failure') return showToast({ message: STRINGS.failed, tone: 'danger' });
      showToast({ message: STRINGS.sent, tone: 'success' });
      // The learner may have opened another sheet during the request.
      if (input.turnIndex === turnIndex) onClose();
    },
  });

  function sendReport(reason: ReportReason): void {
    if (turnIndex !== null && !report.isPending) report.mutate({ turnIndex, reason });
  }

  return (
    <Sheet
      isOpen={turnIndex !== null}
      onClose={onClose}
      title={STRINGS.title}
      message={STRINGS.message}
      actions={[{ label: STRINGS.cancel, variant: 'secondary', onPress: onClose }]}
    >
      <Card hasPadding={false} color="background">
        {REPORT_REASONS.map((reason, index) => (
          <Fragment key={reason}>
            {index > 0 && <Divider isInset />}
            <ListRow
              title={STRINGS.reasons[reason]}
              isLoading={report.isPending && report.variables.reason === reason}
              onPress={() => sendReport(reason)}
            />
          </Fragment>
        ))}
      </Card>
    </Sheet>
  );
}
