import { AppText, PressableSurface, RADIUS, SPACING } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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
  return (
    <ScrollView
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
          onPress={() => onSelect(id)}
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
