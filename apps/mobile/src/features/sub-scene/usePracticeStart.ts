import { useIsFocused } from '@react-navigation/native';
import type { SubScene } from '@tabimikan/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { useServices } from '../../platform/services.context';
import { useRuntime } from '../../state/runtime.context';
import { selectActiveSession } from '../../state/sessions/current-session.store';
import {
  checkStartPreconditions,
  type StartOutcome,
} from '../../state/sessions/start-practice.service';
import { useActiveSession } from '../../state/sessions/useActiveSession';
import { classifyStartFailure, UNEXPECTED_FAILURE, type StartFailure } from './start-failure.rules';

type StartStep =
  StartOutcome | { kind: 'needs-consent' } | { kind: 'needs-replacement'; titleZh: string };

interface StartRequest {
  isReplacementConfirmed: boolean;
}

interface PracticeStart {
  isResumable: boolean;
  isStarting: boolean;
  isConsentOpen: boolean;
  /** The title of the active session that a start would abort, while the learner is being asked. */
  replacedTitleZh: string | null;
  failure: StartFailure | null;
  onPractice: () => void;
  onConsent: () => void;
  onConfirmReplacement: () => void;
  onResume: () => void;
  onRetry: () => void;
  onDismiss: () => void;
}

export function usePracticeStart(
  subScene: SubScene,
  { navigation, route }: ScreenProps<'SubScene'>,
): PracticeStart {
  const services = useServices();
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isResumable = useActiveSession()?.subSceneId === subScene.id;
  const { aiProviderName } = services.operator;

  async function advanceStart({ isReplacementConfirmed }: StartRequest): Promise<StartStep> {
    const refusal = await checkStartPreconditions(services, runtime);
    if (refusal !== null) return refusal;
    if (runtime.settings.getState().consentedProviderName !== aiProviderName) {
      return { kind: 'needs-consent' };
    }
    const activeSession = selectActiveSession(runtime.currentSession.getState());
    if (activeSession !== null && !isReplacementConfirmed) {
      return { kind: 'needs-replacement', titleZh: activeSession.titleZh };
    }
    return runtime.startPractice(subScene);
  }

  const { mutate, reset, data, variables, isPending, isError } = useMutation({
    mutationFn: advanceStart,
  });

  // React Query skips a callback of `mutate` once the screen has unmounted.
  function requestStart(request: StartRequest = { isReplacementConfirmed: false }): void {
    mutate(request, {
      onSuccess({ kind }) {
        if (!navigation.isFocused()) reset();
        else if (kind === 'started') navigation.navigate('Practice');
        else if (kind === 'locked') navigation.navigate('Paywall', { subSceneId: subScene.id });
      },
    });
  }

  function handleResume(): void {
    reset();
    navigation.navigate('Practice');
  }

  function handlePractice(): void {
    if (isResumable) handleResume();
    else if (!isPending) requestStart();
  }

  const { shouldStart } = route.params;
  const consumeStartParameter = useEffectEvent(() => {
    navigation.setParams({ shouldStart: false });
    handlePractice();
  });
  useEffect(() => {
    if (shouldStart) consumeStartParameter();
  }, [shouldStart]);

  // A modal covers the whole navigator, so it hides while another screen is on top.
  const step = isFocused ? data : undefined;
  const reportedFailure = step?.kind === 'failed' ? classifyStartFailure(step.reason) : null;

  return {
    isResumable,
    isStarting: isPending,
    isConsentOpen: step?.kind === 'needs-consent',
    replacedTitleZh: step?.kind === 'needs-replacement' ? step.titleZh : null,
    failure: isFocused && isError ? UNEXPECTED_FAILURE : reportedFailure,
    onPractice: handlePractice,
    onConsent() {
      runtime.settings.changeSettings({ consentedProviderName: aiProviderName });
      requestStart();
    },
    onConfirmReplacement: () => requestStart({ isReplacementConfirmed: true }),
    onResume: handleResume,
    onRetry: () => requestStart(variables),
    onDismiss: reset,
  };
}
