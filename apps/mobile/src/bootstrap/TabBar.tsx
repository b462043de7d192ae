import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  AppIcon,
  AppText,
  createStyles,
  PressableSurface,
  RADIUS,
  SPACING,
  useColors,
} from '@tabimikan/ui';
import { LinearGradient } from 'expo-linear-gradient';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { use, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BOOTSTRAP_STRINGS } from './bootstrap.strings';

const TABS = [
  { name: 'Home', icon: HouseIcon },
  { name: 'Levels', icon: MapTrifoldIcon },
  { name: 'Profile', icon: UserCircleIcon },
] as const;

const MAX_LABEL_FONT_SCALE = 1.4;
/** VoiceOver ignores the `tablist` role, and Android rejects `tabbar`. */
const CAPSULE_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** Floats over the tab screens, which pad their content by `useBottomTabBarHeight()`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { background } = useColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  // `useScrollToTop` in the focused screen listens for `tabPress`.
  function handleTabPress(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View accessibilityRole={CAPSULE_ROLE} style={styles.capsule}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'brandText' : 'textTertiary';
          return (
            <PressableSurface
              key={name}
              role="tab"
              aria-selected={isSelected}
              color={isSelected ? 'brandTint' : null}
              onPress={() => handleTabPress(name)}
              style={styles.tab}
            >
              <AppIcon icon={icon} size={24} color={color} weight="fill" />
              <AppText
                variant="label"
                weight="bold"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {BOOTSTRAP_STRINGS.tabs[name]}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    alignItems: 'center',
    bottom: 0,
    left: 0,
    paddingTop: SPACING.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  capsule: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: RADIUS.full,
    boxShadow: `0 4px 18px ${colors.shadow}`,
    flexDirection: 'row',
    padding: 5,
  },
  tab: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    justifyContent: 'center',
    minHeight: 52,
    paddingVertical: SPACING.xs,
    width: 86,
  },
}));
