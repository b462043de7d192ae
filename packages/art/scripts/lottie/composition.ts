import { FRAME_RATE } from '../../src/clips';
import type { LottieAnimation } from '../../src/lottie-animation';
import type { Point } from './bezier';
import type { Motion } from './motion';
import { createMasks, createShapeGroup } from './shapes';
import type { SvgShape } from './svg-shapes';
import { createConstant, createTransform, type Transform } from './transform';

const NULL_LAYER_TYPE = 3;
const SHAPE_LAYER_TYPE = 4;
const CANVAS_LAYER_NAME = 'canvas';

/** Joints by part id. A part inherits the transform of its parent. */
export type Skeleton = Record<string, { pivot: Point; parentId?: string }>;

export interface Actor {
  name: string;
  shapes: SvgShape[];
  skeleton: Skeleton;
  motion: Motion;
  inFrame?: number;
  outFrame?: number;
}

interface Composition {
  name: string;
  width: number;
  height: number;
  /** Position of the actors' origin on the canvas. */
  origin: Point;
  frameCount: number;
  /** From back to front. */
  actors: Actor[];
}

/** Consecutive shapes of one part with one clip path, which fit in one layer. */
interface ShapeRun {
  partId: string;
  clipPathData: string | null;
  shapes: SvgShape[];
}

interface LayerDraft extends Omit<ShapeRun, 'partId'>, Pick<Actor, 'inFrame' | 'outFrame'> {
  name: string;
  parentName: string | null;
  transform: Transform;
}

export interface Layer {
  ty: number;
  nm: string;
  ind: number;
  parent?: number;
  ip: number;
  op: number;
  st: number;
  ks: Transform;
  shapes?: object[];
  hasMask?: boolean;
  masksProperties?: object[];
}

function splitIntoRuns(shapes: SvgShape[]): ShapeRun[] {
  const runs: ShapeRun[] = [];
  for (const shape of shapes) {
    const { partId, clipPathData } = shape;
    const lastRun = runs.at(-1);
    if (lastRun?.partId === partId && lastRun.clipPathData === clipPathData) {
      lastRun.shapes.push(shape);
    } else {
      runs.push({ partId, clipPathData, shapes: [shape] });
    }
  }
  return runs;
}

/** The first run of a part carries its transform, and its other runs are children of that one. */
function createLayerDrafts(actor: Actor): LayerDraft[] {
  const emptyRuns = Object.keys(actor.skeleton)
    .filter((partId) => !actor.shapes.some((shape) => shape.partId === partId))
    .map((partId) => ({ partId, clipPathData: null, shapes: [] }));

  return [...emptyRuns, ...splitIntoRuns(actor.shapes)].map(({ partId, ...run }, index, runs) => {
    const joint = actor.skeleton[partId];
    if (!joint) throw new Error(`Part "${partId}" of "${actor.name}" has no joint`);
    const partName = `${actor.name}/${partId}`;
    const partMotion = actor.motion[partId];
    const draft = { ...run, inFrame: actor.inFrame, outFrame: actor.outFrame };
    if (runs.findIndex((candidate) => candidate.partId === partId) < index) {
      const transform = createTransform({ opacity: partMotion?.opacity });
      return { ...draft, name: `${partName}/${index}`, parentName: partName, transform };
    }
    return {
      ...draft,
      name: partName,
      parentName: joint.parentId ? `${actor.name}/${joint.parentId}` : CANVAS_LAYER_NAME,
      transform: createTransform(partMotion, joint.pivot),
    };
  });
}

export function createAnimation(composition: Composition): LottieAnimation<Layer> {
  const canvas: LayerDraft = {
    name: CANVAS_LAYER_NAME,
    parentName: null,
    transform: { ...createTransform(), p: createConstant(composition.origin) },
    clipPathData: null,
    shapes: [],
  };
  // Lottie lists layers and shapes from front to back.
  const drafts = [canvas, ...composition.actors.flatMap(createLayerDrafts)].reverse();
  const getLayerIndex = (name: string): number =>
    drafts.findIndex((draft) => draft.name === name) + 1;

  const layers = drafts.map(({ name, parentName, shapes, clipPathData, ...draft }) => ({
    ty: shapes.length > 0 ? SHAPE_LAYER_TYPE : NULL_LAYER_TYPE,
    nm: name,
    ind: getLayerIndex(name),
    ...(parentName !== null && { parent: getLayerIndex(parentName) }),
    ip: draft.inFrame ?? 0,
    // A layer is hidden at its out frame, and a finished player rests on the last frame.
    op: draft.outFrame ?? composition.frameCount + 1,
    st: 0,
    ks: draft.transform,
    ...(shapes.length > 0 && { shapes: shapes.map(createShapeGroup).reverse() }),
    ...(clipPathData !== null && { hasMask: true, masksProperties: createMasks(clipPathData) }),
  }));

  return {
    v: '5.12.0',
    nm: composition.name,
    fr: FRAME_RATE,
    ip: 0,
    op: composition.frameCount,
    w: composition.width,
    h: composition.height,
    assets: [],
    layers,
  };
}
