import { AppIcon, AppText, type IconComponent, type Tone, TONES, useColors } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The circle has a fixed size, so its character cannot follow the whole system text scale. */
const MAX_FONT_SCALE = 1.25;
const MIN_SIZE_FOR_BODY_TEXT = 36;

interface CircleMarkerProps {
  /** A number, one character or an icon. */
  content: number | string | IconComponent;
  tone: Tone;
  size: number;
}

/** A tinted circle that leads a row. It is decorative, and hidden from screen readers. */
export function CircleMarker({ content, tone, size }: CircleMarkerProps): ReactElement {
  const colors = useColors();
  const { text, tint } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { backgroundColor: colors[tint], borderRadius: size / 2, height: size, width: size },
      ]}
    >
      {typeof content === 'number' || typeof content === 'string' ? (
        <AppText
          variant={size < MIN_SIZE_FOR_BODY_TEXT ? 'caption' : 'body'}
          weight="bold"
          color={text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {content}
        </AppText>
      ) : (
        <AppIcon icon={content} size={size / 2} color={text} weight="bold" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
