import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MASCOT_STAGES } from '@tabimikan/core';
import { describe, expect, it } from 'vitest';
import { CLIP_RANGES } from '../../src/clips';
import type { Layer } from '../lottie/composition';
import type { Property } from '../lottie/transform';
import { SVG_DIRECTORY } from '../paths';
import { createAnimations } from './create-animations';
import { CHEER_RIG, STAGE_RIGS } from './rigs';

const MAX_TOTAL_BYTES = 450_000;
const { entrance, idle, tap } = CLIP_RANGES;
const animations = createAnimations();

function getLayers(animationName: string): Layer[] {
  return animations.find(({ nm }) => nm === animationName)?.layers ?? [];
}

function getProperties({ ks: { p, r, s, o } }: Layer): Property[] {
  return [...('s' in p ? [p.x, p.y] : [p]), r, s, o];
}

/** Interpolates linearly, which is exact on a keyframe and between equal keyframes. */
function getValue(property: Property, frame: number): number[] {
  if (property.a === 0) return [property.k].flat();
  const previous = property.k.findLast(({ t }) => t <= frame);
  const next = property.k.find(({ t }) => t > frame);
  if (!previous || !next) return (previous ?? next)?.s ?? [];
  const progress = (frame - previous.t) / (next.t - previous.t);
  return previous.s.map((value, index) => value + ((next.s[index] ?? value) - value) * progress);
}

function getPose(animationName: string, frame: number): Record<string, number[][]> {
  return Object.fromEntries(
    getLayers(animationName)
      .filter(({ ip, op }) => ip <= frame && frame < op)
      .map((layer) => [
        layer.nm,
        getProperties(layer).map((property) => getValue(property, frame)),
      ]),
  );
}

function getMovingLayerNames(animationName: string, range: { ip: number; op: number }): string[] {
  const poses = Array.from({ length: range.op - range.ip }, (_, index) =>
    getPose(animationName, range.ip + index),
  );
  return getLayers(animationName)
    .map(({ nm }) => nm)
    .filter((name) => new Set(poses.map((pose) => String(pose[name]))).size > 1);
}

describe.each([
  ...MASCOT_STAGES.map((stage) => ({ name: `stage-${stage}`, rig: STAGE_RIGS[stage] })),
  { name: 'easter-egg', rig: CHEER_RIG },
])('$name', ({ name, rig }) => {
  it('has a shape layer for each part of the SVG', () => {
    const svg = readFileSync(path.join(SVG_DIRECTORY, 'mascot', rig.fileName), 'utf8');
    const partNames = [...svg.matchAll(/<g id="([^"]+)"/g)].map(([, id]) => `mascot/${id}`);
    const layerNames = getLayers(name).flatMap((layer) => (layer.shapes ? [layer.nm] : []));
    expect(partNames).toContain('mascot/body');
    expect(layerNames).toEqual(expect.arrayContaining(partNames));
  });

  it('ends the idle loop in the pose that starts it', () => {
    expect(getPose(name, idle.op)).toEqual(getPose(name, idle.ip));
  });

  it('moves the body and both arms in the idle loop', () => {
    expect(getMovingLayerNames(name, idle)).toEqual(
      expect.arrayContaining(['mascot/body', 'mascot/arm-left', 'mascot/arm-right']),
    );
  });
});

describe.each(MASCOT_STAGES)('stage %i', (stage) => {
  const name = `stage-${stage}`;

  it('blinks in the idle loop', () => {
    expect(getMovingLayerNames(name, idle)).toContain('mascot/eyes');
  });

  it('smiles in the tap reaction', () => {
    expect(getMovingLayerNames(name, tap)).toContain('mascot/smiling-eyes');
  });

  it('ends the tap reaction in the pose that starts the idle loop', () => {
    expect(getPose(name, tap.op)).toEqual(getPose(name, idle.ip));
  });
});

describe.each([1, 2, 3, 4])('growth to stage %i', (stage) => {
  const findBody = (animationName: string, frame: number) =>
    getLayers(animationName)
      .filter(({ nm, ip, op }) => nm.endsWith('/body') && ip <= frame && frame < op)
      .map(({ shapes }) => shapes);

  it('starts with the body of the previous stage alone', () => {
    const bodies = findBody(`stage-${stage}`, entrance.ip);
    expect(bodies).toHaveLength(1);
    expect(bodies).toEqual(findBody(`stage-${stage - 1}`, idle.ip));
  });

  it('ends with swaying leaves', () => {
    expect(getMovingLayerNames(`stage-${stage}`, idle)).toContain('mascot/leaves');
  });
});

describe.each(animations)('$nm file', (animation) => {
  it('uses only features that lottie-ios and lottie-android support', () => {
    const json = JSON.stringify(animation);
    const types = new Set([...json.matchAll(/"ty":"?(\w+)/g)].map(([, type]) => type));
    // Null and shape layers; groups, paths, fills, strokes and transforms.
    expect(['3', '4', 'gr', 'sh', 'fl', 'st', 'tr']).toEqual(expect.arrayContaining([...types]));
    // Expressions, effects and track mattes.
    expect(json).not.toMatch(/"x":"|"ef":|"tt":/);
    expect(animation.assets).toEqual([]);
  });

  it('has no NaN, which JSON writes as null', () => {
    expect(JSON.stringify(animation)).not.toContain('null');
  });

  it('has a layer for each parent index', () => {
    const parentIndexes = animation.layers.flatMap(({ parent }) => parent ?? []);
    expect(animation.layers.map(({ ind }) => ind)).toEqual(expect.arrayContaining(parentIndexes));
  });
});

it('keeps all animations within the bundle budget', () => {
  expect(JSON.stringify(animations).length).toBeLessThan(MAX_TOTAL_BYTES);
});
