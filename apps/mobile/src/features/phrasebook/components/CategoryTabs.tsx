import { AppText, PressableSurface, RADIUS, SPACING } from '@tabimikan/ui';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Keeps part of the previous tab in view beside the selected one. */
const LEADING_MARGIN = 136;

export interface CategoryTab {
  id: string;
  label: string;
  icon?: ReactElement;
}

interface CategoryTabsProps {
  tabs: readonly CategoryTab[];
  selectedId: string;
  onSelect(id: string): void;
}

export function CategoryTabs({ tabs, selectedId, onSelect }: CategoryTabsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<string, number>());

  function scrollToTab(id: string, options: { animated: boolean }): void {
    const x = Math.max(0, (offsetsRef.current.get(id) ?? 0) - LEADING_MARGIN);
    scrollViewRef.current?.scrollTo({ x, ...options });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ id, label, icon }) => (
        <PressableSurface
          key={id}
          aria-selected={id === selectedId}
          color={id === selectedId ? 'brand' : 'surface'}
          onLayout={({ nativeEvent }) => {
            offsetsRef.current.set(id, nativeEvent.layout.x);
            if (id === selectedId) scrollToTab(id, { animated: false });
          }}
          onPress={() => {
            onSelect(id);
            scrollToTab(id, { animated: true });
          }}
          style={styles.tab}
        >
          {icon}
          <AppText weight="bold" color={id === selectedId ? 'onBrand' : 'textSecondary'}>
            {label}
          </AppText>
        </PressableSurface>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.gutter },
  tab: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
});
