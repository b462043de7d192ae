import type { JapaneseLine } from '@tabimikan/core';
import { AppText, Card, Dialog, JapaneseText, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EMERGENCY_STRINGS } from '../phrasebook.strings';

interface CallDialogProps {
  /** Null closes the dialog. */
  number: string | null;
  isDialing: boolean;
  hasFailed: boolean;
  onCall(number: string): void;
  onClose(): void;
}

export function CallDialog({
  number,
  isDialing,
  hasFailed,
  onCall,
  onClose,
}: CallDialogProps): ReactElement {
  if (number === null) return <Dialog isOpen={false} onClose={onClose} title="" />;

  if (hasFailed) {
    return (
      <Dialog
        isOpen
        onClose={onClose}
        title={EMERGENCY_STRINGS.failureTitle}
        message={EMERGENCY_STRINGS.formatFailureMessage(number)}
        actions={[{ label: EMERGENCY_STRINGS.acknowledge, onPress: onClose }]}
      >
        <SuggestedLine line={EMERGENCY_STRINGS.buildCallRequestLine(number)} />
      </Dialog>
    );
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={EMERGENCY_STRINGS.formatConfirmTitle(number)}
      message={EMERGENCY_STRINGS.confirmMessage}
      actionLayout="paired"
      actions={[
        { label: EMERGENCY_STRINGS.cancel, variant: 'secondary', onPress: onClose },
        {
          label: EMERGENCY_STRINGS.confirm,
          variant: 'danger',
          isLoading: isDialing,
          onPress: () => onCall(number),
        },
      ]}
    >
      <SuggestedLine line={EMERGENCY_STRINGS.interpreterLine} />
    </Dialog>
  );
}

function SuggestedLine({ line }: { line: JapaneseLine }): ReactElement {
  return (
    <Card color="muted" style={styles.card}>
      <JapaneseText ja={line.ja} kana={line.kana} align="center" showRomaji />
      <AppText color="textSecondary" align="center">
        {line.zh}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
