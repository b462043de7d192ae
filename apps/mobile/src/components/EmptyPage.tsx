import { POSE_IMAGES } from '@tabimikan/art';
import { EmptyState } from '@tabimikan/ui';
import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface EmptyPageProps extends Pick<
  ComponentProps<typeof EmptyState>,
  'title' | 'body' | 'action'
> {
  pose: keyof typeof POSE_IMAGES;
}

/** An empty state that fills the screen under its header, and scrolls when the text is large. */
export function EmptyPage({ pose, ...emptyStateProps }: EmptyPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <EmptyState
        {...emptyStateProps}
        illustration={<Image aria-hidden source={POSE_IMAGES[pose]} style={styles.image} />}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  image: { height: 168, width: 168 },
});
