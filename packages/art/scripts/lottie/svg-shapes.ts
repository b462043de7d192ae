import svgpath from 'svgpath';
import { type INode, parseSync } from 'svgson';

/** One SVG element, with every transform applied. */
export interface SvgShape {
  /** Id of the nearest ancestor that has one. */
  partId: string;
  pathData: string;
  clipPathData: string | null;
  paint:
    | { kind: 'fill'; color: string }
    | { kind: 'stroke'; color: string; width: number; dashLengths: number[] };
  opacity: number;
}

interface InheritedState {
  partId: string;
  transform: string;
  clipPathData: string | null;
}

function getPathData({ name, attributes }: INode): string {
  if (name === 'path' && attributes.d) return attributes.d;
  if (name !== 'circle' && name !== 'ellipse') throw new Error(`Unsupported SVG element <${name}>`);
  const { cx, cy, r, rx = r, ry = r } = attributes;
  const diameter = 2 * Number(rx);
  const arc = `a${rx} ${ry} 0 0 1`;
  return `M${Number(cx) - Number(rx)} ${cy}${arc} ${diameter} 0${arc} ${-diameter} 0Z`;
}

function getScaleFactor(transform: string): number {
  let scaleFactor = 1;
  svgpath('M0 0l1 0')
    .transform(transform)
    .iterate((segment) => {
      if (segment[0] === 'l') scaleFactor = Math.hypot(segment[1], segment[2]);
    });
  return scaleFactor;
}

function getPaint({ attributes }: INode, transform: string): SvgShape['paint'] {
  const { fill = '#000', stroke } = attributes;
  if (!stroke) return { kind: 'fill', color: fill };
  if (fill !== 'none') throw new Error(`A shape with stroke="${stroke}" must have fill="none"`);
  const scaleLength = (length: string): number => Number(length) * getScaleFactor(transform);
  return {
    kind: 'stroke',
    color: stroke,
    width: scaleLength(attributes['stroke-width'] ?? '1'),
    dashLengths: attributes['stroke-dasharray']?.split(' ').map(scaleLength) ?? [],
  };
}

function transformPath(node: INode, transform: string): string {
  return svgpath(getPathData(node)).unarc().transform(transform).toString();
}

/** Returns the shapes of `svg` from back to front. */
export function parseSvgShapes(svg: string): SvgShape[] {
  const root = parseSync(svg);
  const definitions = root.children.find((child) => child.name === 'defs')?.children ?? [];

  function findClipShape(reference: string): INode {
    const clipPath = definitions.find(({ attributes }) => `url(#${attributes.id})` === reference);
    if (!clipPath?.children[0]) throw new Error(`No <clipPath> matches "${reference}"`);
    return clipPath.children[0];
  }

  function collectShapes(node: INode, inherited: InheritedState): SvgShape[] {
    if (node.name === 'defs') return [];
    const { id: partId = inherited.partId, 'clip-path': clipReference } = node.attributes;
    const transform = `${inherited.transform} ${node.attributes.transform ?? ''}`.trim();
    const clipPathData = clipReference
      ? transformPath(findClipShape(clipReference), transform)
      : inherited.clipPathData;
    if (node.name === 'svg' || node.name === 'g') {
      const state = { partId, transform, clipPathData };
      return node.children.flatMap((child) => collectShapes(child, state));
    }
    return [
      {
        partId,
        clipPathData,
        pathData: transformPath(node, transform),
        paint: getPaint(node, transform),
        opacity: Number(node.attributes.opacity ?? 1),
      },
    ];
  }

  return collectShapes(root, { partId: 'root', transform: '', clipPathData: null });
}
