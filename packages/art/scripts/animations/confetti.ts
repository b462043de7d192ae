import type { Point } from '../lottie/bezier';
import type { Actor } from '../lottie/composition';
import type { PartMotion } from '../lottie/motion';
import { parseSvgShapes } from '../lottie/svg-shapes';

const COLORS = ['#FF9A26', '#4CAF62', '#FF9FB2', '#8CC8F5', '#F4CE7A', '#E8543F'];

interface ConfettiBurst {
  pieceCount: number;
  origin: Point;
  /** The largest distances from `origin` that a piece travels. */
  spread: number;
  riseHeight: number;
  fallDepth: number;
  startFrame: number;
  frameCount: number;
}

/** A low-discrepancy value in [0, 1): scattered evenly, and the same in every build. */
function getScatterValue(index: number, prime: number): number {
  return ((index + 1) * Math.sqrt(prime)) % 1;
}

function createPieceMotion(burst: ConfettiBurst, index: number): PartMotion {
  const startFrame = burst.startFrame + (index % 5);
  const durationFrames = (burst.frameCount - 5) * (0.7 + 0.3 * getScatterValue(index, 7));
  const getFrame = (progress: number): number => Math.round(startFrame + durationFrames * progress);
  const distanceX = burst.spread * (2 * getScatterValue(index, 2) - 1);
  const height = burst.riseHeight * (0.25 + 0.75 * getScatterValue(index, 3));
  const [apexFrame, endFrame] = [getFrame(0.2), getFrame(1)];
  return {
    x: { [startFrame]: 0, [apexFrame]: distanceX * 0.8, [endFrame]: distanceX },
    y: { [startFrame]: 0, [apexFrame]: -height, [endFrame]: burst.fallDepth },
    rotation: { [startFrame]: index * 40, [endFrame]: index * 40 + (index % 2 ? 620 : -480) },
    opacity: { [startFrame]: 0, [startFrame + 3]: 100, [getFrame(0.85)]: 100, [endFrame]: 0 },
  };
}

export function createConfetti(burst: ConfettiBurst): Actor {
  const partIds = Array.from({ length: burst.pieceCount }, (_, index) => `piece-${index}`);
  const paths = partIds.map(
    (partId, index) =>
      `<path id="${partId}" d="M-5-3H5V3H-5Z" fill="${COLORS[index % COLORS.length]}"
        transform="translate(${burst.origin.join(' ')}) scale(${0.8 + 0.6 * getScatterValue(index, 5)})"/>`,
  );
  return {
    name: 'confetti',
    outFrame: burst.startFrame + burst.frameCount,
    shapes: parseSvgShapes(`<svg>${paths.join('')}</svg>`),
    skeleton: Object.fromEntries(partIds.map((partId) => [partId, { pivot: burst.origin }])),
    motion: Object.fromEntries(
      partIds.map((partId, index) => [partId, createPieceMotion(burst, index)]),
    ),
  };
}
