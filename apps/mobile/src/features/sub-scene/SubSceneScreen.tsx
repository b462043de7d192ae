import { AppText, Badge, SPACING } from '@tabimikan/ui';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BannerLayout } from '../../components/BannerLayout';
import { SUB_SCENE_LABELS } from '../../components/sub-scene-labels.strings';
import type { ScreenProps } from '../../platform/routes';
import { getSubSceneProgress } from '../../state/progress/progress.rules';
import { useProgress } from '../../state/progress/useProgress';
import { useRuntime } from '../../state/runtime.context';
import { ConsentSheet } from './components/ConsentSheet';
import { PracticeBar } from './components/PracticeBar';
import { ReplacementDialog } from './components/ReplacementDialog';
import { RoleCard } from './components/RoleCard';
import { StartFailureSheet } from './components/StartFailureSheet';
import { TaskCard } from './components/TaskCard';
import { SUB_SCENE_STRINGS } from './sub-scene.strings';
import { usePracticeStart } from './usePracticeStart';

/** `popTo` can give a mounted screen another sub-scene, which must not inherit its state. */
export function SubSceneScreen(props: ScreenProps<'SubScene'>): ReactElement {
  return <SubSceneContent key={props.route.params.subSceneId} {...props} />;
}

function SubSceneContent({ navigation, route }: ScreenProps<'SubScene'>): ReactElement {
  const { subSceneId } = route.params;
  const { catalog, progress } = useRuntime();
  const subScene = catalog.getSubScene(subSceneId);
  const level = catalog.getLevel(subScene.levelId);
  const { bestScore } = getSubSceneProgress(useProgress(), subSceneId);
  const start = usePracticeStart(subScene, { navigation, route });

  useEffect(() => progress.recordVisit(subSceneId), [progress, subSceneId]);

  function openPreview(): void {
    navigation.navigate('Preview', { subSceneId });
  }

  return (
    <>
      <BannerLayout
        level={level}
        title={subScene.titleZh}
        onBack={navigation.goBack}
        footer={
          <PracticeBar
            isResumable={start.isResumable}
            isStarting={start.isStarting}
            onPreview={openPreview}
            onPractice={start.onPractice}
          />
        }
      >
        <View>
          <AppText variant="caption" weight="bold" color="brandText">
            {SUB_SCENE_STRINGS.formatPosition(level.titleZh, subScene.order)}
          </AppText>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="display" style={styles.title}>
              {subScene.titleZh}
            </AppText>
            {subScene.isEssential && <Badge label={SUB_SCENE_LABELS.essential} tone="brand" />}
          </View>
          <AppText color="textSecondary">{subScene.summaryZh}</AppText>
        </View>
        <RoleCard subScene={subScene} bestScore={bestScore} />
        <TaskCard tasks={subScene.tasks} />
      </BannerLayout>
      <ConsentSheet
        isOpen={start.isConsentOpen}
        onAccept={start.onConsent}
        onDecline={start.onDismiss}
        onOpenPrivacy={() => navigation.navigate('LegalDocument', { documentId: 'privacy' })}
      />
      <ReplacementDialog
        titleZh={start.replacedTitleZh}
        onResume={start.onResume}
        onConfirm={start.onConfirmReplacement}
        onCancel={start.onDismiss}
      />
      <StartFailureSheet
        failure={start.failure}
        isRetrying={start.isStarting}
        onRetry={start.onRetry}
        onClose={start.onDismiss}
        onPreview={() => {
          start.onDismiss();
          openPreview();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
