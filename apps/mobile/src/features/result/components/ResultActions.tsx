import { BottomBar, ButtonGroup, type ButtonAction } from '@tabimikan/ui';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactElement } from 'react';
import { RESULT_STRINGS } from '../result.strings';
import type { ResultState } from '../useResult';

type ResultActionsProps = Pick<
  ResultState,
  'isRetryLocked' | 'isRetryRecommended' | 'onRetry' | 'onNext' | 'onOpenLevels'
>;

const LOCKED_RETRY_PROPS = { icon: LockKeyIcon, 'aria-label': RESULT_STRINGS.retryLocked };

export function ResultActions({
  isRetryLocked,
  isRetryRecommended,
  onRetry,
  onNext,
  onOpenLevels,
}: ResultActionsProps): ReactElement {
  const retryAction: ButtonAction | null = onRetry && {
    label: RESULT_STRINGS.retry,
    onPress: onRetry,
    ...(isRetryLocked && LOCKED_RETRY_PROPS),
  };
  const nextAction: ButtonAction = onNext
    ? { label: RESULT_STRINGS.next, onPress: onNext }
    : { label: RESULT_STRINGS.allLevels, onPress: onOpenLevels };

  function listActions(): ButtonAction[] {
    if (retryAction === null) return [nextAction];
    return isRetryRecommended
      ? [{ ...nextAction, variant: 'secondary' }, retryAction]
      : [{ ...retryAction, variant: 'secondary' }, nextAction];
  }

  return (
    <BottomBar>
      <ButtonGroup layout="paired" actions={listActions()} />
    </BottomBar>
  );
}
