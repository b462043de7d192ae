import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { MascotStage } from '@tabimikan/core';
import type { Point } from '../lottie/bezier';
import type { Skeleton } from '../lottie/composition';
import { parseSvgShapes, type SvgShape } from '../lottie/svg-shapes';
import { SVG_DIRECTORY } from '../paths';

/** How one drawing of the mascot moves. Points are in the coordinates of its SVG file. */
export interface Rig {
  fileName: string;
  /** Midpoint of the eyes. */
  faceCenter: Point;
  /** Joints that differ between drawings. */
  joints: Skeleton;
  jumpHeight: number;
  /** Degrees clockwise by which each arm turns in a wave. */
  armAngles: { left: number; right: number };
  /** Degrees by which the leaves sway to each side. */
  leafAngle: number;
}

const GROUND: Point = [120, 216];

const HAT_JOINTS: Skeleton = {
  hat: { pivot: [110, 74], parentId: 'body' },
  leaves: { pivot: [132, 58], parentId: 'hat' },
};

export const STAGE_RIGS: Record<MascotStage, Rig> = {
  0: {
    fileName: 'stage-0-seed.svg',
    faceCenter: [117, 137],
    joints: {
      'arm-left': { pivot: [104, 190], parentId: 'root' },
      'arm-right': { pivot: [132, 190], parentId: 'root' },
      prop: { pivot: [120, 130], parentId: 'root' },
    },
    jumpHeight: 9,
    armAngles: { left: 24, right: -24 },
    leafAngle: 0,
  },
  1: {
    fileName: 'stage-1-sprout.svg',
    faceCenter: [118, 143],
    joints: {
      'arm-left': { pivot: [66, 154], parentId: 'body' },
      'arm-right': { pivot: [174, 154], parentId: 'body' },
      leaves: { pivot: [120, 72], parentId: 'body' },
    },
    jumpHeight: 9,
    armAngles: { left: -32, right: 32 },
    leafAngle: 8,
  },
  2: {
    fileName: 'stage-2-branches.svg',
    faceCenter: [118, 104],
    joints: {
      'arm-left': { pivot: [112, 185], parentId: 'body' },
      'arm-right': { pivot: [128, 185], parentId: 'body' },
      leaves: { pivot: [120, 90], parentId: 'body' },
    },
    jumpHeight: 0,
    armAngles: { left: -12, right: 12 },
    leafAngle: 3,
  },
  3: {
    fileName: 'stage-3-green-fruit.svg',
    faceCenter: [118, 143],
    joints: {
      'arm-left': { pivot: [56, 150], parentId: 'body' },
      'arm-right': { pivot: [184, 150], parentId: 'body' },
      leaves: { pivot: [120, 77], parentId: 'body' },
    },
    jumpHeight: 26,
    armAngles: { left: 62, right: -62 },
    leafAngle: 7,
  },
  4: {
    fileName: 'stage-4-mature.svg',
    faceCenter: [119, 142],
    joints: {
      ...HAT_JOINTS,
      'arm-left': { pivot: [50, 160], parentId: 'body' },
      'arm-right': { pivot: [190, 138], parentId: 'body' },
      prop: { pivot: [218, 90], parentId: 'arm-right' },
    },
    jumpHeight: 22,
    armAngles: { left: 66, right: 34 },
    leafAngle: 7,
  },
};

export const CHEER_RIG: Rig = {
  fileName: 'pose-cheer.svg',
  faceCenter: [120, 135],
  joints: {
    ...HAT_JOINTS,
    'arm-left': { pivot: [50, 140], parentId: 'body' },
    'arm-right': { pivot: [190, 140], parentId: 'body' },
    prop: { pivot: [120, 120], parentId: 'root' },
  },
  jumpHeight: 22,
  armAngles: { left: -26, right: 26 },
  leafAngle: 7,
};

export function createSkeleton({ faceCenter, joints }: Rig): Skeleton {
  const facePart = { pivot: faceCenter, parentId: 'face' };
  return {
    root: { pivot: GROUND },
    shadow: { pivot: GROUND, parentId: 'root' },
    soil: { pivot: GROUND, parentId: 'root' },
    figure: { pivot: [120, 130], parentId: 'root' },
    feet: { pivot: [120, 195], parentId: 'figure' },
    body: { pivot: [120, 205], parentId: 'figure' },
    face: { pivot: faceCenter, parentId: 'body' },
    cheeks: facePart,
    eyes: facePart,
    'smiling-eyes': facePart,
    mouth: facePart,
    ...joints,
  };
}

export function readShapes({ fileName }: Rig): SvgShape[] {
  return parseSvgShapes(readFileSync(path.join(SVG_DIRECTORY, 'mascot', fileName), 'utf8'));
}

export function createSmilingEyes({ faceCenter }: Rig): SvgShape[] {
  return parseSvgShapes(`<svg>
    <path id="smiling-eyes" d="M-36 2Q-28-10-20 2M20 2Q28-10 36 2" fill="none" stroke="#3A2A20"
      stroke-width="4.6" transform="translate(${faceCenter.join(' ')}) scale(1.1)"/>
  </svg>`);
}
