export const MOTION = {
  pressMs: 150,
  pressScale: 0.98,
  fadeMs: 220,
  progressMs: 500,
  countUpMs: 900,
  pulseMs: 800,
  enterOffset: 12,
  spring: { damping: 26, stiffness: 280, mass: 1 },
} as const;
