export * from './animations';
export type { LottieAnimation } from './lottie-animation';
export * from './level-images';
export * from './mascot-images';
export * from './portrait-images';
