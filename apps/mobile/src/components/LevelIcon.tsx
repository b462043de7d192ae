import { LEVEL_ICON_IMAGES } from '@tabimikan/art';
import type { Level } from '@tabimikan/core';
import { useColors } from '@tabimikan/ui';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const CORNER_RADIUS_RATIO = 0.28;

interface LevelIconProps {
  level: Level;
  size?: number;
}

/** A Level's icon on its tint. It is decorative, and hidden from screen readers. */
export function LevelIcon({ level, size = 56 }: LevelIconProps): ReactElement {
  const { levelTints } = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.square,
        {
          backgroundColor: levelTints[level.order - 1],
          borderRadius: size * CORNER_RADIUS_RATIO,
          height: size,
          width: size,
        },
      ]}
    >
      <Image source={LEVEL_ICON_IMAGES[level.icon]} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', borderCurve: 'continuous', justifyContent: 'center' },
  image: { height: '76%', width: '76%' },
});
