import { AppText, BottomBar, type ButtonAction, ButtonGroup } from '@tabimikan/ui';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactElement } from 'react';
import { usePracticeAccess, type PracticeAccess } from '../../../state/allowance/usePracticeAccess';
import { SUB_SCENE_STRINGS } from '../sub-scene.strings';

interface PracticeBarProps {
  isResumable: boolean;
  isStarting: boolean;
  onPreview: () => void;
  onPractice: () => void;
}

export function PracticeBar({
  isResumable,
  isStarting,
  onPreview,
  onPractice,
}: PracticeBarProps): ReactElement {
  const access = usePracticeAccess();

  function getPracticeAppearance(): Omit<ButtonAction, 'onPress'> {
    if (isStarting) return { label: SUB_SCENE_STRINGS.starting, isLoading: true };
    if (isResumable) return { label: SUB_SCENE_STRINGS.resume, icon: ChatsCircleIcon };
    if (access.kind !== 'locked') return { label: SUB_SCENE_STRINGS.start, icon: ChatsCircleIcon };
    return {
      label: SUB_SCENE_STRINGS.start,
      icon: LockKeyIcon,
      badge: SUB_SCENE_STRINGS.lockBadge,
    };
  }

  return (
    <BottomBar>
      <AppText variant="label" color="textTertiary" align="center">
        {isResumable ? SUB_SCENE_STRINGS.access.resumable : describeAccess(access)}
      </AppText>
      <ButtonGroup
        layout="paired"
        actions={[
          {
            label: SUB_SCENE_STRINGS.preview,
            icon: BookOpenTextIcon,
            variant: 'secondary',
            onPress: onPreview,
          },
          { ...getPracticeAppearance(), onPress: onPractice },
        ]}
      />
    </BottomBar>
  );
}

function describeAccess(access: PracticeAccess): string {
  return access.kind === 'free'
    ? SUB_SCENE_STRINGS.access.formatFree(access.sessionCount)
    : SUB_SCENE_STRINGS.access[access.kind];
}
