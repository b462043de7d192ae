import type { Point } from '../lottie/bezier';
import type { Actor } from '../lottie/composition';
import { sequenceMotions } from '../lottie/motion';
import { parseSvgShapes } from '../lottie/svg-shapes';

/** The frame at which the flash covers the mascot and the stages swap. */
export const FLASH_FRAME = 33;

const CENTER: Point = [120, 126];
const SPARKLE_PATH = 'M0-10Q1.8-1.8 10 0Q1.8 1.8 0 10Q-1.8 1.8-10 0Q-1.8-1.8 0-10Z';

function drawSparkleRing(count: number, radius: number, scale: number, color: string): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (index * 360) / count;
    const transform = `rotate(${angle}) translate(${radius} 0) rotate(${-angle}) scale(${scale})`;
    return `<path d="${SPARKLE_PATH}" fill="${color}" transform="${transform}"/>`;
  }).join('');
}

export function createGrowthEffects(): Actor {
  const joint = { pivot: CENTER };
  return {
    name: 'effects',
    inFrame: FLASH_FRAME - 7,
    outFrame: FLASH_FRAME + 44,
    shapes: parseSvgShapes(`<svg><g transform="translate(${CENTER.join(' ')})">
      <g id="flash">
        <circle cx="0" cy="0" r="126" fill="#FFD98A" opacity="0.55"/>
        <circle cx="0" cy="0" r="112" fill="#FFFBF0"/>
      </g>
      <circle id="ring" cx="0" cy="0" r="146" fill="none" stroke="#FFB93D" stroke-width="5"/>
      <g id="outer-sparkles">${drawSparkleRing(7, 136, 1.4, '#FFB93D')}</g>
      <g id="inner-sparkles">${drawSparkleRing(5, 122, 0.9, '#FF9FB2')}</g>
    </g></svg>`),
    skeleton: { flash: joint, ring: joint, 'outer-sparkles': joint, 'inner-sparkles': joint },
    motion: sequenceMotions({
      [FLASH_FRAME - 7]: {
        flash: { scale: { 0: 0, 6: 100, 16: 116 }, opacity: { 8: 100, 16: 0 } },
        ring: { scale: { 6: 70, 19: 100 }, opacity: { 6: 0, 9: 100, 21: 0 } },
        'outer-sparkles': {
          scale: { 6: 55, 16: 94, 46: 100 },
          rotation: { 6: -12, 46: 14 },
          opacity: { 6: 0, 9: 100, 34: 100, 46: 0 },
        },
        'inner-sparkles': {
          scale: { 10: 60, 22: 96, 50: 104 },
          rotation: { 10: 40, 50: 12 },
          opacity: { 10: 0, 14: 100, 38: 100, 50: 0 },
        },
      },
    }),
  };
}
