import { POSE_IMAGES } from '@tabimikan/art';
import { EmptyState } from '@tabimikan/ui';
import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface PhraseEmptyStateProps extends Omit<ComponentProps<typeof EmptyState>, 'illustration'> {
  pose: keyof typeof POSE_IMAGES;
}

export function PhraseEmptyState({ pose, ...props }: PhraseEmptyStateProps): ReactElement {
  return (
    <EmptyState
      {...props}
      illustration={<Image aria-hidden source={POSE_IMAGES[pose]} style={styles.image} />}
    />
  );
}

const styles = StyleSheet.create({ image: { height: 150, width: 150 } });
