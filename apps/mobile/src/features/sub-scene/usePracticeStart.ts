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
import { classifyStartFailure, type StartFailure } from './start-failure.rules';

/** A retry that fails at once, as it does offline, shows its spinner for this long. */
const FAILED_RETRY_DELAY_MS = 600;

type StartStep =
  StartOutcome | { kind: 'needs-consent' } | { kind: 'needs-replacement'; titleZh: string };

interface StartRequest {
  isReplacementConfirmed: boolean;
  /** The failure whose sheet stays open during the request. */
  retriedFailure: StartFailure | null;
}

const FIRST_REQUEST: StartRequest = { isReplacementConfirmed: false, retriedFailure: null };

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

  const {
    mutate,
    reset,
    data,
    variables = FIRST_REQUEST,
    isPending,
    isError,
  } = useMutation({
    async mutationFn(request: StartRequest) {
      const step = await advanceStart(request);
      if (step.kind === 'failed' && request.retriedFailure !== null) {
        await new Promise((resolve) => setTimeout(resolve, FAILED_RETRY_DELAY_MS));
      }
      return step;
    },
  });

  // React Query skips a callback of `mutate` once the screen has unmounted.
  function requestStart(request = FIRST_REQUEST): void {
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

  function getFailure(): StartFailure | null {
    if (isPending) return variables.retriedFailure;
    const isRepeated = variables.retriedFailure !== null;
    if (isError) return { kind: 'unexpected', isRepeated };
    return data?.kind === 'failed' ? { kind: classifyStartFailure(data.reason), isRepeated } : null;
  }

  // A modal covers the whole navigator, so it hides while another screen is on top.
  const step = isFocused ? data : undefined;
  const failure = isFocused ? getFailure() : null;

  return {
    isResumable,
    isStarting: isPending,
    isConsentOpen: step?.kind === 'needs-consent',
    replacedTitleZh: step?.kind === 'needs-replacement' ? step.titleZh : null,
    failure,
    onPractice: handlePractice,
    onConsent() {
      runtime.settings.changeSettings({ consentedProviderName: aiProviderName });
      requestStart();
    },
    onConfirmReplacement: () => requestStart({ ...FIRST_REQUEST, isReplacementConfirmed: true }),
    onResume: handleResume,
    onRetry: () => requestStart({ ...variables, retriedFailure: failure }),
    onDismiss: reset,
  };
}
