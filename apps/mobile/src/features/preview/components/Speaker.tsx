import type { PreviewLine, SubScene } from '@tabimikan/core';
import { AppText, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircleMarker } from '../../../components/CircleMarker';
import { RolePortrait } from '../../../components/RolePortrait';
import { PREVIEW_STRINGS } from '../preview.strings';

const AVATAR_SIZE = 32;

interface SpeakerProps {
  subScene: SubScene;
  speaker: PreviewLine['speaker'];
  /** Shows who speaks beside the avatar. Screen readers always hear it. */
  hasName: boolean;
}

export function Speaker({ subScene, speaker, hasName }: SpeakerProps): ReactElement {
  const isLearner = speaker === 'learner';
  const label = isLearner
    ? PREVIEW_STRINGS.learnerLabel
    : PREVIEW_STRINGS.formatRoleLabel(subScene.aiRoleZh);

  return (
    <View accessible role="group" aria-label={label} style={styles.speaker}>
      {isLearner ? (
        <CircleMarker content={PREVIEW_STRINGS.learner} tone="brand" size={AVATAR_SIZE} />
      ) : (
        <RolePortrait portrait={subScene.portrait} size={AVATAR_SIZE} />
      )}
      {hasName && (
        <AppText variant="label" color="textTertiary" style={styles.name}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  speaker: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
