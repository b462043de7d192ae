import type { Motion, Track } from '../lottie/motion';
import type { Rig } from './rigs';

function multiplyTrack(track: Track<number>, factor: number): Track<number> {
  return Object.fromEntries(Object.entries(track).map(([frame, value]) => [frame, value * factor]));
}

/** Three breaths, a sway that the leaves follow, and one wave. */
export function createRestingMotion({ armAngles, leafAngle }: Rig): Motion {
  const inhale: [number, number] = [98.5, 103.5];
  return {
    body: {
      scale: { 0: 100, 30: inhale, 60: 100, 90: inhale, 120: 100, 150: inhale, 180: 100 },
      rotation: { 0: 0, 36: -2, 84: 2.2, 136: -1.4, 180: 0 },
    },
    shadow: { scale: { 0: 100, 30: 97, 60: 100, 90: 97, 120: 100, 150: 97, 180: 100 } },
    leaves: {
      rotation: multiplyTrack(
        { 0: 0, 20: 0.5, 46: -1, 72: 0.4, 82: 0.3, 100: 1, 124: -0.3, 148: -1, 180: 0 },
        leafAngle,
      ),
    },
    hat: { rotation: { 0: 0, 44: -1.5, 94: 2, 144: -1, 180: 0 } },
    'arm-left': {
      rotation: multiplyTrack(
        { 0: 0, 34: 0.25, 64: 0, 94: 0.25, 124: 0, 154: 0.25, 180: 0 },
        armAngles.left,
      ),
    },
    'arm-right': {
      rotation: multiplyTrack(
        {
          0: 0,
          34: 0.2,
          64: 0,
          108: 0,
          116: 1,
          123: 0.2,
          130: 1,
          137: 0.2,
          144: 0.8,
          158: 0,
          180: 0,
        },
        armAngles.right,
      ),
    },
    prop: {
      opacity: { 0: 100, 30: 35, 60: 100, 90: 35, 116: 100, 156: 45, 180: 100 },
      scale: { 0: 100, 30: 95, 60: 100, 90: 95, 116: 103, 156: 96, 180: 100 },
    },
  };
}

/** The resting motion, with a glance to each side, one blink and one double blink. */
export function createIdleMotion(rig: Rig): Motion {
  const closed: [number, number] = [108, 16];
  return {
    ...createRestingMotion(rig),
    face: { x: { 0: 0, 26: 0, 35: -5, 60: -5, 72: 5, 96: 5, 106: 0, 180: 0 } },
    eyes: {
      scale: {
        0: 100,
        20: 100,
        23: closed,
        27: 100,
        95: 100,
        98: closed,
        102: 100,
        105: closed,
        109: 100,
        180: 100,
      },
    },
  };
}

/** Crouches, jumps with smiling eyes and flapping arms, lands and settles. */
export function createTapMotion({ jumpHeight, armAngles, leafAngle }: Rig): Motion {
  const flap = { 0: 0, 4: -0.2, 11: 1, 16: 0.3, 21: 1, 28: -0.15, 36: 0 };
  return {
    figure: { y: { 0: 0, 5: 0, 13: -jumpHeight, 21: 0 } },
    shadow: { scale: { 0: 100, 5: 100, 13: 100 - jumpHeight, 21: 100 } },
    body: {
      scale: {
        0: 100,
        4: [110, 87],
        9: [94, 108],
        17: [99, 102],
        23: [108, 91],
        29: [98, 103],
        36: 100,
      },
      rotation: { 0: 0, 5: 0, 12: -4, 20: 3, 28: -1.5, 36: 0 },
    },
    eyes: { opacity: { 0: 100, 2: 100, 3: 0, 32: 0, 33: 100 } },
    'smiling-eyes': { opacity: { 0: 0, 2: 0, 3: 100, 32: 100, 33: 0 } },
    mouth: { scale: { 0: 100, 8: 122, 28: 122, 36: 100 } },
    'arm-left': { rotation: multiplyTrack(flap, armAngles.left) },
    'arm-right': { rotation: multiplyTrack(flap, armAngles.right) },
    leaves: {
      rotation: multiplyTrack({ 0: 0, 8: 2, 16: -2, 25: 1.6, 32: -0.7, 40: 0 }, leafAngle),
    },
    hat: { y: { 0: 0, 9: 0, 16: -8, 24: 0 }, rotation: { 0: 0, 9: 0, 17: 5, 26: -2, 34: 0 } },
  };
}

/** The outgoing stage shuts its eyes, shivers and crouches, then shrinks into the flash. */
export const ANTICIPATION_MOTION: Motion = {
  root: { scale: { 26: 100, 33: 72 } },
  body: {
    scale: { 4: 100, 24: [111, 85], 30: [90, 114] },
    rotation: { 6: 0, 9: -2, 12: 2, 15: -3, 17: 3, 19: -4, 21: 4, 23: -4, 26: 0 },
  },
  eyes: { scale: { 6: 100, 10: [108, 20] } },
};

/** The incoming stage overshoots out of the flash. */
export const POP_MOTION: Motion = { root: { scale: { 0: 66, 7: 108, 13: 97, 19: 100 } } };

/** Pops out of the ground, spins once in the air and lands. */
export function createSpinMotion({ jumpHeight, leafAngle }: Rig): Motion {
  return {
    root: { scale: { 0: 0, 9: 106, 16: 100 } },
    figure: { y: { 8: 0, 22: -jumpHeight, 36: 0, 42: -7, 48: 0 }, rotation: { 9: -360, 34: 0 } },
    shadow: { scale: { 8: 100, 22: 62, 36: 100 } },
    body: {
      scale: {
        0: [80, 120],
        7: [108, 90],
        13: 100,
        34: 100,
        38: [110, 88],
        44: [97, 104],
        50: [103, 97],
        58: 100,
      },
    },
    hat: { y: { 35: 0, 42: -7, 50: 0 } },
    leaves: { rotation: multiplyTrack({ 34: 0, 40: 2, 48: -1.5, 56: 1, 66: 0 }, leafAngle) },
    'arm-left': { rotation: { 34: 0, 41: -28, 48: 0, 55: -28, 62: 0, 69: -14, 78: 0 } },
    'arm-right': { rotation: { 34: 0, 41: 28, 48: 0, 55: 28, 62: 0, 69: 14, 78: 0 } },
    prop: { scale: { 28: 40, 38: 108, 48: 100 }, opacity: { 28: 0, 34: 100 } },
  };
}
