import { POSE_IMAGES } from '@tabimikan/art';
import { EmptyState } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** In less height, as above a keyboard, the image would push the text out of view. */
const MIN_ILLUSTRATED_HEIGHT = 300;

interface EmptyPageProps extends Pick<
  ComponentProps<typeof EmptyState>,
  'title' | 'body' | 'action'
> {
  pose: keyof typeof POSE_IMAGES;
}

/** An empty state that fills the screen under its header, and scrolls when the text is large. */
export function EmptyPage({ pose, ...emptyStateProps }: EmptyPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [hasImage, setHasImage] = useState(true);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setHasImage(nativeEvent.layout.height >= MIN_ILLUSTRATED_HEIGHT)
      }
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <EmptyState
        {...emptyStateProps}
        illustration={
          hasImage && <Image aria-hidden source={POSE_IMAGES[pose]} style={styles.image} />
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  image: { height: 168, width: 168 },
});
