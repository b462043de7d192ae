import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { Screen, SPACING } from '@tabimikan/ui';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A tab's scrolling content, clear of the status bar and the tab bar. */
export function TabLayout({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomTabBarHeight() + SPACING.sm;
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen style={{ paddingTop: insets.top }}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
