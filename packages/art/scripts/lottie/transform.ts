import { type Point, roundTo } from './bezier';
import type { PartMotion, Track } from './motion';

interface Easing {
  o: { x: number; y: number };
  i: { x: number; y: number };
}

export type Property =
  { a: 0; k: number | number[] } | { a: 1; k: ({ t: number; s: number[] } & Partial<Easing>)[] };

export interface Transform {
  a: Property;
  p: Property | { s: true; x: Property; y: Property };
  r: Property;
  s: Property;
  o: Property;
}

const EASE_IN_OUT: Easing = { o: { x: 0.37, y: 0 }, i: { x: 0.63, y: 1 } };
const EASE_IN: Easing = { o: { x: 0.33, y: 0 }, i: { x: 0.67, y: 0.33 } };
const EASE_OUT: Easing = { o: { x: 0.33, y: 0.67 }, i: { x: 0.67, y: 1 } };

export function createConstant<Value>(value: Value): { a: 0; k: Value } {
  return { a: 0, k: value };
}

function createProperty<Value>(
  track: Track<Value> | undefined,
  restValue: Value,
  convertValue: (value: Value) => number | number[],
  getEasing: (from: Value, to: Value) => Easing = () => EASE_IN_OUT,
): Property {
  if (!track) return createConstant(convertValue(restValue));
  const keyframes = Object.entries(track).map(([frame, value], index, entries) => {
    const nextEntry = entries[index + 1];
    return {
      t: Number(frame),
      s: [convertValue(value)].flat().map((component) => roundTo(component, 1)),
      ...(nextEntry && getEasing(value, nextEntry[1])),
    };
  });
  return { a: 1, k: keyframes };
}

function createPosition({ x, y }: PartMotion, pivot: Point): Transform['p'] {
  if (!x && !y) return createConstant(pivot);
  return {
    s: true,
    x: createProperty(x, 0, (offset) => pivot[0] + offset),
    y: createProperty(
      y,
      0,
      (offset) => pivot[1] + offset,
      (from, to) => (to < from ? EASE_OUT : EASE_IN),
    ),
  };
}

/** With an empty `motion`, the result is the identity transform. */
export function createTransform(motion: PartMotion = {}, pivot: Point = [0, 0]): Transform {
  return {
    a: createConstant(pivot),
    p: createPosition(motion, pivot),
    r: createProperty(motion.rotation, 0, (degrees) => degrees),
    s: createProperty(motion.scale, 100, (scale) =>
      typeof scale === 'number' ? [scale, scale] : scale,
    ),
    o: createProperty(motion.opacity, 100, (percent) => percent),
  };
}
