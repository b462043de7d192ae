import { BottomBar, Button, Screen, ScreenHeader, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyPage } from '../../components/EmptyPage';
import type { ScreenProps } from '../../platform/routes';
import { SessionSummary } from './components/SessionSummary';
import { TranscriptChat } from './components/TranscriptChat';
import { HISTORY_STRINGS as STRINGS } from './history.strings';
import { useTranscript } from './useTranscript';

export function TranscriptScreen({ navigation, route }: ScreenProps<'Transcript'>): ReactElement {
  const insets = useSafeAreaInsets();
  const transcript = useTranscript(route.params.historyIndex);

  if (transcript === null) {
    return (
      <Screen>
        <ScreenHeader title={STRINGS.title} onBack={navigation.goBack} />
        <EmptyPage pose="offline" title={STRINGS.missingTitle} body={STRINGS.missingBody} />
      </Screen>
    );
  }

  const { session, subScene } = transcript;
  const paddingBottom = SPACING.lg + (subScene === null ? insets.bottom : 0);
  return (
    <Screen>
      <ScreenHeader title={session.titleZh} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <SessionSummary session={session} />
        <TranscriptChat transcript={transcript} />
      </ScrollView>
      {subScene && (
        <BottomBar>
          <Button
            label={STRINGS.practiceAgain}
            onPress={() =>
              navigation.popTo('SubScene', { subSceneId: subScene.id, shouldStart: true })
            }
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter },
});
