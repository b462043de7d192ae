import { Screen, ScreenHeader, SPACING } from '@tabimikan/ui';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface DetailPageProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

export function DetailPage({ title, onBack, children }: DetailPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
});
