import type { Point } from './bezier';

/** Values by frame. The first and last values hold before and after the track. */
export type Track<Value> = Record<number, Value>;

export interface PartMotion {
  x?: Track<number>;
  /** Ballistic: slows down as it rises and speeds up as it falls. */
  y?: Track<number>;
  /** Degrees clockwise. */
  rotation?: Track<number>;
  /** Percent, uniform or by axis. */
  scale?: Track<number | Point>;
  /** Percent. Child parts do not inherit it. */
  opacity?: Track<number>;
}

/** Motion by part id. */
export type Motion = Record<string, PartMotion>;

function shiftTrack<Value>(track: Track<Value>, frameOffset: number): Track<Value> {
  return Object.fromEntries(
    Object.entries(track).map(([frame, value]) => [Number(frame) + frameOffset, value]),
  );
}

/** Places each motion on one timeline, at the start frame that is its key. */
export function sequenceMotions(motionsByStartFrame: Record<number, Motion>): Motion {
  const timeline: Record<string, Record<string, Track<unknown>>> = {};
  for (const [startFrame, motion] of Object.entries(motionsByStartFrame)) {
    for (const [partId, partMotion] of Object.entries(motion)) {
      const tracks = (timeline[partId] ??= {});
      for (const [property, track] of Object.entries(partMotion)) {
        tracks[property] = { ...tracks[property], ...shiftTrack(track, Number(startFrame)) };
      }
    }
  }
  return timeline;
}
