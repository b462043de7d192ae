import { PORTRAIT_IMAGES } from '@tabimikan/art';
import type { Portrait } from '@tabimikan/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface RolePortraitProps {
  portrait: Portrait;
  size?: number;
}

/** The round portrait of an AI role. It is decorative, and hidden from screen readers. */
export function RolePortrait({ portrait, size = 32 }: RolePortraitProps): ReactElement {
  return (
    <View aria-hidden>
      <Image
        source={PORTRAIT_IMAGES[portrait]}
        style={{ borderRadius: size / 2, height: size, width: size }}
      />
    </View>
  );
}
