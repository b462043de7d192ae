import { STAGE_ANIMATIONS, STAGE_IMAGES } from '@tabimikan/art';
import type { MascotStage } from '@tabimikan/core';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { ClipPlayer } from './ClipPlayer';
import { MascotCanvas } from './MascotCanvas';
import { useOneShot } from './useOneShot';

const PRESSED_SCALE = 0.95;

interface MascotProps {
  stage: MascotStage;
  size: number;
  isPaused: boolean;
  accessibilityLabel: string;
  onPress?: () => void;
}

/** Loops the stage's idle animation, and plays its reaction on a tap. */
export function Mascot({
  stage,
  size,
  isPaused,
  accessibilityLabel,
  onPress,
}: MascotProps): ReactElement {
  const reaction = useOneShot({ isActiveOnMount: false });
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    reaction.start();
    onPress?.();
  }

  return (
    <Pressable
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
      onPressOut={() => scale.set(withSpring(1))}
    >
      <Animated.View style={pressStyle}>
        <MascotCanvas key={stage} size={size} stillImage={STAGE_IMAGES[stage]}>
          <ClipPlayer
            testID={`mascot-idle-${stage}`}
            source={STAGE_ANIMATIONS[stage].idle}
            isLooping
            isPaused={isPaused}
            isHidden={reaction.isActive}
          />
          <ClipPlayer
            testID={`mascot-tap-${stage}`}
            source={STAGE_ANIMATIONS[stage].tap}
            isPaused={isPaused}
            isHidden={!reaction.isActive}
            onFinish={reaction.finish}
          />
        </MascotCanvas>
      </Animated.View>
    </Pressable>
  );
}
