import { useIsFocused } from '@react-navigation/native';
import { IconButton, Screen, ScreenHeader, SPACING } from '@tabimikan/ui';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyPage } from '../../components/EmptyPage';
import { GrowthCelebration } from '../../components/GrowthCelebration';
import type { ScreenProps } from '../../platform/routes';
import { useGrowthCelebration } from '../../state/progress/useGrowthCelebration';
import { LanguageSection } from './components/LanguageSection';
import { MissedTasksSection } from './components/MissedTasksSection';
import { ResultActions } from './components/ResultActions';
import { ScoreSummary } from './components/ScoreSummary';
import { RESULT_STRINGS } from './result.strings';
import { useResult } from './useResult';

export function ResultScreen(props: ScreenProps<'Result'>): ReactElement {
  const growth = useGrowthCelebration();
  return (
    <Screen hasWarmGradient>
      {/* The score counts up when it mounts, so it must mount after the celebration. */}
      {growth.stage === null && <ResultContent {...props} />}
      <GrowthCelebration {...growth} actionLabel={RESULT_STRINGS.growthAction} />
    </Screen>
  );
}

function ResultContent(props: ScreenProps<'Result'>): ReactElement {
  const result = useResult(props);
  const isFocused = useIsFocused();
  const closeScreen = (): void => props.navigation.goBack();

  if (result === null) {
    return (
      <>
        <ScreenHeader onClose={closeScreen} />
        <EmptyPage
          pose="offline"
          title={RESULT_STRINGS.unavailableTitle}
          body={RESULT_STRINGS.unavailableBody}
          action={{ label: RESULT_STRINGS.unavailableAction, onPress: closeScreen }}
        />
      </>
    );
  }

  const { session } = result;
  return (
    <>
      <ScreenHeader
        title={session.titleZh}
        onClose={closeScreen}
        trailing={
          <IconButton
            icon={ChatTextIcon}
            label={RESULT_STRINGS.transcript}
            onPress={result.onOpenTranscript}
          />
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <ScoreSummary session={session} stage={result.stage} isPaused={!isFocused} />
        <LanguageSection session={session} />
        <MissedTasksSection missedTasks={result.missedTasks} />
      </ScrollView>
      <ResultActions {...result} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingBottom: SPACING.xl, paddingHorizontal: SPACING.gutter },
});
