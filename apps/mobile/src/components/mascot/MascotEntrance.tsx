import type { LottieAnimation } from '@tabimikan/art';
import type { ReactElement } from 'react';
import { ClipPlayer } from './ClipPlayer';
import { MascotCanvas } from './MascotCanvas';
import { useOneShot } from './useOneShot';

interface MascotEntranceProps {
  clips: { entrance: LottieAnimation; idle: LottieAnimation };
  testIDs: { entrance: string; idle: string };
  stillImage: number;
  size: number;
  isPaused?: boolean;
}

/** Plays the entrance clip once, then loops the idle clip. */
export function MascotEntrance({
  clips,
  testIDs,
  stillImage,
  size,
  isPaused,
}: MascotEntranceProps): ReactElement {
  const entrance = useOneShot({ isActiveOnMount: true });

  return (
    <MascotCanvas size={size} stillImage={stillImage}>
      <ClipPlayer
        testID={testIDs.idle}
        source={clips.idle}
        isLooping
        isPaused={isPaused}
        isHidden={entrance.isActive}
      />
      {entrance.isActive && (
        <ClipPlayer
          testID={testIDs.entrance}
          source={clips.entrance}
          isPaused={isPaused}
          onFinish={entrance.finish}
        />
      )}
    </MascotCanvas>
  );
}
