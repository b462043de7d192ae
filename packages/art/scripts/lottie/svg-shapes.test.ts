import { expect, it } from 'vitest';
import { parseSvgShapes } from './svg-shapes';

it('applies nested transforms to a shape and assigns it to the nearest id', () => {
  const shapes = parseSvgShapes(`<svg><g id="hat" transform="translate(10 0)">
    <g id="leaves" transform="scale(2)"><path d="M1 1L2 3"/></g>
  </g></svg>`);
  expect(shapes).toMatchObject([{ partId: 'leaves', pathData: 'M12 2L14 6' }]);
});

it('scales the stroke width and dashes with the shape', () => {
  const [shape] = parseSvgShapes(`<svg><path d="M0 0L9 0" transform="scale(2)"
    fill="none" stroke="#000" stroke-width="3" stroke-dasharray="4 5"/></svg>`);
  expect(shape?.paint).toMatchObject({ width: 6, dashLengths: [8, 10] });
});

it('keeps a clip path in the coordinates of the group that refers to it', () => {
  const [shape] = parseSvgShapes(`<svg>
    <defs><clipPath id="clip"><path d="M0 0L1 1"/></clipPath></defs>
    <g clip-path="url(#clip)" transform="translate(5 0)">
      <path d="M0 0L2 2" transform="translate(0 7)"/>
    </g>
  </svg>`);
  expect(shape?.clipPathData).toBe('M5 0L6 1');
});

it('rejects an element that it cannot convert', () => {
  expect(() => parseSvgShapes('<svg><image href="a.png"/></svg>')).toThrow('<image>');
});
