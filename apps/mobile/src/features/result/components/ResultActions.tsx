import { BottomBar, ButtonGroup, type ButtonAction } from '@tabimikan/ui';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import type { ReactElement } from 'react';
import { RESULT_STRINGS } from '../result.strings';
import type { ResultState } from '../useResult';

type ResultActionsProps = Pick<
  ResultState,
  'isRetryLocked' | 'onRetry' | 'onNext' | 'onOpenLevels'
>;

const LOCKED_RETRY_PROPS = { icon: LockIcon, 'aria-label': RESULT_STRINGS.retryLocked };

export function ResultActions({
  isRetryLocked,
  onRetry,
  onNext,
  onOpenLevels,
}: ResultActionsProps): ReactElement {
  const retryAction: ButtonAction | null = onRetry && {
    label: RESULT_STRINGS.retry,
    variant: 'secondary',
    onPress: onRetry,
    ...(isRetryLocked && LOCKED_RETRY_PROPS),
  };
  const nextAction: ButtonAction = onNext
    ? { label: RESULT_STRINGS.next, onPress: onNext }
    : { label: RESULT_STRINGS.allLevels, onPress: onOpenLevels };

  return (
    <BottomBar>
      <ButtonGroup
        layout="paired"
        actions={retryAction ? [retryAction, nextAction] : [nextAction]}
      />
    </BottomBar>
  );
}
