import { IconButton, Screen, ScreenHeader, SPACING } from '@tabimikan/ui';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GrowthCelebration } from '../../components/GrowthCelebration';
import { useSpeech } from '../../components/speech/useSpeech';
import type { ScreenProps } from '../../platform/routes';
import { useGrowthCelebration } from '../../state/progress/useGrowthCelebration';
import { useRuntime } from '../../state/runtime.context';
import { CompletionCard } from './components/CompletionCard';
import { DialogueCard } from './components/DialogueCard';
import { EasterEggDialog } from './components/EasterEggDialog';
import { PreviewActions } from './components/PreviewActions';
import { ReadingProgressLine } from './components/ReadingProgressLine';
import { SituationCard } from './components/SituationCard';
import { StudyNotes } from './components/StudyNotes';
import { buildDialogueSections } from './dialogue.rules';
import { PREVIEW_STRINGS } from './preview.strings';
import { useEasterEgg } from './useEasterEgg';
import { useLineFollowing } from './useLineFollowing';
import { usePreviewCompletion } from './usePreviewCompletion';
import { useReadingProgress } from './useReadingProgress';

const INITIAL_SECTION_COUNT = 2;

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactElement {
  const { subSceneId } = route.params;
  const subScene = useRuntime().catalog.getSubScene(subSceneId);
  const insets = useSafeAreaInsets();
  const { status, completePreview } = usePreviewCompletion(subSceneId);
  const reading = useReadingProgress(completePreview);
  const { scrollViewRef, contentRef, scrollToLine } = useLineFollowing();
  const { speakLines, stopSpeaking, playingIndex } = useSpeech();
  const egg = useEasterEgg();
  const celebration = useGrowthCelebration();
  // The first render fills one viewport. React renders the rest in the background.
  const isFullyRendered = useDeferredValue(true, false);
  const isPlaying = playingIndex !== null;
  const dialogueCards = buildDialogueSections(subScene).map((section, index, sections) => (
    <DialogueCard
      key={index}
      subScene={subScene}
      section={section}
      isLast={index === sections.length - 1}
      playingIndex={playingIndex}
      onLinePlay={scrollToLine}
    />
  ));

  return (
    <Screen>
      <ScreenHeader
        title={PREVIEW_STRINGS.formatTitle(subScene.titleZh)}
        onBack={navigation.goBack}
        trailing={
          <IconButton
            icon={isPlaying ? StopIcon : PlayIcon}
            iconWeight="fill"
            variant={isPlaying ? 'brand' : 'surface'}
            label={isPlaying ? PREVIEW_STRINGS.stopPlayback : PREVIEW_STRINGS.playAll}
            onPress={isPlaying ? stopSpeaking : () => speakLines(subScene.previewLines)}
          />
        }
      />
      <ReadingProgressLine fraction={reading.fraction} />
      <ScrollView
        ref={scrollViewRef}
        testID="preview-scroll-view"
        scrollEventThrottle={16}
        onScroll={reading.onScroll}
        onLayout={reading.onViewportLayout}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <SituationCard descriptionZh={subScene.descriptionZh} />
          {dialogueCards.slice(0, INITIAL_SECTION_COUNT)}
          {isFullyRendered && (
            <>
              <View
                testID="preview-remainder"
                onLayout={reading.onRemainderLayout}
                style={styles.remainder}
              >
                {dialogueCards.slice(INITIAL_SECTION_COUNT)}
                <StudyNotes subScene={subScene} />
                <CompletionCard status={status} />
              </View>
              {/* A screen reader can reach these actions without a scroll event. */}
              <PreviewActions
                onPractice={() => {
                  completePreview();
                  navigation.popTo('SubScene', { subSceneId, shouldStart: true });
                }}
                onOpenEgg={() => {
                  completePreview();
                  egg.onOpen();
                }}
              />
            </>
          )}
        </View>
      </ScrollView>
      <EasterEggDialog discovery={egg.discovery} onClose={egg.onClose} />
      <GrowthCelebration
        stage={egg.discovery === null ? celebration.stage : null}
        actionLabel={PREVIEW_STRINGS.celebrationAction}
        onClose={celebration.onClose}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  remainder: { gap: SPACING.gap },
});
