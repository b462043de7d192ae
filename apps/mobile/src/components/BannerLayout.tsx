import { useIsFocused } from '@react-navigation/native';
import { LEVEL_BANNERS } from '@tabimikan/art';
import type { Level } from '@tabimikan/core';
import { createStyles, RADIUS, Screen, ScreenHeader, selectStyles, SPACING } from '@tabimikan/ui';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BANNER_ASPECT_RATIO = 780 / 440;
const MAX_BANNER_HEIGHT_FRACTION = 0.36;
const PANEL_OVERLAP = RADIUS.card;

interface BannerLayoutProps {
  level: Level;
  /** Shown in the header once the content has scrolled over the banner. */
  title: string;
  onBack: () => void;
  /** Fixed under the scroll view. It must include the bottom safe-area inset. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls over a Level's banner. */
export function BannerLayout({
  level,
  title,
  onBack,
  footer,
  children,
}: BannerLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const [isBannerCovered, setIsBannerCovered] = useState(false);
  const bannerHeight = Math.min(width / BANNER_ASPECT_RATIO, height * MAX_BANNER_HEIGHT_FRACTION);
  const panelTop = bannerHeight - PANEL_OVERLAP;

  return (
    <Screen>
      {/* Every banner has a light top, in the dark scheme too. */}
      {isFocused && !isBannerCovered && <StatusBar style="dark" />}
      <View aria-hidden style={styles.banner}>
        <Image
          source={LEVEL_BANNERS[level.icon]}
          contentPosition="top"
          style={{ height: bannerHeight }}
        />
      </View>
      <ScreenHeader
        title={isBannerCovered ? title : undefined}
        onBack={onBack}
        style={selectStyles(styles, 'header', { opaqueHeader: isBannerCovered })}
      />
      <ScrollView
        testID="banner-scroll-view"
        contentContainerStyle={[styles.content, { paddingTop: panelTop }]}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsBannerCovered(nativeEvent.contentOffset.y >= panelTop - insets.top)
        }
      >
        <View style={[styles.panel, { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) }]}>
          {children}
        </View>
      </ScrollView>
      {footer}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { left: 0, position: 'absolute', right: 0, top: 0 },
  header: { left: 0, position: 'absolute', right: 0, top: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.background, pointerEvents: 'auto' },
  content: { flexGrow: 1 },
  panel: {
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xl,
  },
}));
