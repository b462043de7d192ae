import { convertToBeziers, roundTo } from './bezier';
import type { SvgShape } from './svg-shapes';
import { createConstant, createTransform } from './transform';

const NONZERO_FILL_RULE = 1;
const ROUND_LINE_STYLE = 2;

function convertColor(color: string): number[] {
  if (!/^#([0-9a-f]{3}){1,2}$/i.test(color)) throw new Error(`Expected a hex colour: "${color}"`);
  const digits = color.length === 4 ? color.slice(1).replace(/./g, '$&$&') : color.slice(1);
  return [...Buffer.from(digits, 'hex')].map((channel) => roundTo(channel / 255, 3)).concat(1);
}

function createDashes([dashLength = 0, gapLength = dashLength]: number[]): object[] {
  return [
    { n: 'd', nm: 'dash', v: createConstant(roundTo(dashLength, 2)) },
    { n: 'g', nm: 'gap', v: createConstant(roundTo(gapLength, 2)) },
    { n: 'o', nm: 'offset', v: createConstant(0) },
  ];
}

function createStyle({ paint, opacity }: SvgShape): object {
  const color = {
    c: createConstant(convertColor(paint.color)),
    o: createConstant(Math.round(opacity * 100)),
  };
  if (paint.kind === 'fill') return { ty: 'fl', ...color, r: NONZERO_FILL_RULE };
  return {
    ty: 'st',
    ...color,
    w: createConstant(roundTo(paint.width, 2)),
    lc: ROUND_LINE_STYLE,
    lj: ROUND_LINE_STYLE,
    ...(paint.dashLengths.length > 0 && { d: createDashes(paint.dashLengths) }),
  };
}

export function createShapeGroup(shape: SvgShape): object {
  const paths = convertToBeziers(shape.pathData).map((bezier) => ({
    ty: 'sh',
    ks: createConstant(bezier),
  }));
  return { ty: 'gr', it: [...paths, createStyle(shape), { ty: 'tr', ...createTransform() }] };
}

export function createMasks(clipPathData: string): object[] {
  return convertToBeziers(clipPathData).map((bezier) => ({
    mode: 'a',
    inv: false,
    pt: createConstant(bezier),
    o: createConstant(100),
  }));
}
