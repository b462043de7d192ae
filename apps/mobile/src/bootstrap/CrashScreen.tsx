import { POSE_IMAGES } from '@tabimikan/art';
import { EmptyState, Screen } from '@tabimikan/ui';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { BOOTSTRAP_STRINGS } from './bootstrap.strings';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<Image source={POSE_IMAGES.offline} style={styles.illustration} />}
          title={BOOTSTRAP_STRINGS.crashTitle}
          body={BOOTSTRAP_STRINGS.crashBody}
          action={{ label: BOOTSTRAP_STRINGS.crashAction, onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  illustration: { height: 160, width: 160 },
});
