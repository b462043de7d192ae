import { EmptyState, Screen } from '@tabimikan/ui';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { useActiveSession } from '../../state/sessions/useActiveSession';
import { Conversation } from './components/Conversation';
import { PRACTICE_STRINGS } from './practice.strings';

export function PracticeScreen({ navigation }: ScreenProps<'Practice'>): ReactElement {
  const activeSession = useActiveSession();
  // The active session becomes null when it closes, before this screen is removed.
  const [session, setSession] = useState(activeSession);
  if (activeSession !== null && activeSession !== session) setSession(activeSession);

  if (session === null) {
    return (
      <Screen>
        <EmptyState
          {...PRACTICE_STRINGS.noSession}
          action={{ label: PRACTICE_STRINGS.goBack, onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Conversation
      key={session.id}
      session={session}
      isActive={activeSession !== null}
      navigation={navigation}
    />
  );
}
