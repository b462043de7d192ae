import svgpath from 'svgpath';

export type Point = [x: number, y: number];

/** Lottie path: closed flag, vertices, and in and out tangents relative to each vertex. */
export interface Bezier {
  c: boolean;
  v: Point[];
  i: Point[];
  o: Point[];
}

/** A quadratic curve is the cubic whose tangents reach this far towards its control point. */
const QUADRATIC_TANGENT_RATIO = 2 / 3;

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function getOffset(from: Point, to: Point, ratio = 1): Point {
  return [roundTo((to[0] - from[0]) * ratio, 1), roundTo((to[1] - from[1]) * ratio, 1)];
}

/** Returns one Bezier for each subpath of `pathData`. */
export function convertToBeziers(pathData: string): Bezier[] {
  const beziers: Bezier[] = [];
  let bezier: Bezier;

  function addVertex(vertex: Point, outTangent: Point = [0, 0], inTangent: Point = [0, 0]): void {
    bezier.o.splice(-1, 1, outTangent, [0, 0]);
    bezier.v.push(getOffset([0, 0], vertex));
    bezier.i.push(inTangent);
  }

  svgpath(pathData)
    .abs()
    .unshort()
    .iterate((segment, _index, startX, startY) => {
      const start: Point = [startX, startY];
      switch (segment[0]) {
        case 'M': {
          const vertex = getOffset([0, 0], [segment[1], segment[2]]);
          bezier = { c: false, v: [vertex], i: [[0, 0]], o: [[0, 0]] };
          beziers.push(bezier);
          break;
        }
        case 'L':
          addVertex([segment[1], segment[2]]);
          break;
        case 'H':
          addVertex([segment[1], startY]);
          break;
        case 'V':
          addVertex([startX, segment[1]]);
          break;
        case 'Q': {
          const control: Point = [segment[1], segment[2]];
          const end: Point = [segment[3], segment[4]];
          addVertex(
            end,
            getOffset(start, control, QUADRATIC_TANGENT_RATIO),
            getOffset(end, control, QUADRATIC_TANGENT_RATIO),
          );
          break;
        }
        case 'C': {
          const end: Point = [segment[5], segment[6]];
          addVertex(
            end,
            getOffset(start, [segment[1], segment[2]]),
            getOffset(end, [segment[3], segment[4]]),
          );
          break;
        }
        case 'Z':
          bezier.c = true;
          break;
        default:
          throw new Error(`Unsupported path command "${segment[0]}"`);
      }
    });
  return beziers;
}
