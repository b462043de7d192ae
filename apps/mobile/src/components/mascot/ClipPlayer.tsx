import type { LottieAnimation } from '@tabimikan/art';
import LottieView from 'lottie-react-native';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAppInBackground } from './useIsAppInBackground';

interface ClipPlayerProps {
  source: LottieAnimation;
  testID: string;
  isLooping?: boolean;
  isPaused?: boolean;
  /** A hidden clip stays loaded at its first frame, so that it appears without a blank frame. */
  isHidden?: boolean;
  onFinish?: () => void;
}

/** Plays a Lottie animation that fills its parent. */
export function ClipPlayer({
  source,
  testID,
  isLooping = false,
  isPaused = false,
  isHidden = false,
  onFinish,
}: ClipPlayerProps): ReactElement {
  const playerRef = useRef<LottieView>(null);
  const isAppInBackground = useIsAppInBackground();
  const isPlaying = !isHidden && !isPaused && !isAppInBackground;

  useEffect(() => {
    if (isPlaying) playerRef.current?.play();
    else playerRef.current?.pause();
    if (isHidden) playerRef.current?.reset();
  }, [isPlaying, isHidden]);

  // LottieView serialises `source` on every render, so its props must be stable.
  const handleAnimationFinish = useCallback(
    (isCancelled: boolean) => {
      if (!isCancelled) onFinish?.();
    },
    [onFinish],
  );

  return (
    <View testID={testID} style={[styles.container, isHidden && styles.hidden]}>
      <LottieView
        ref={playerRef}
        source={source}
        autoPlay={isPlaying}
        loop={isLooping}
        resizeMode="cover"
        onAnimationFinish={handleAnimationFinish}
        style={styles.player}
        webStyle={styles.player}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  player: { width: '100%', height: '100%' },
});
