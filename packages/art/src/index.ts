export { default as APP_ICON } from '../generated/icons/icon.png';
export * from './animations';
export type { LottieAnimation } from './lottie-animation';
export * from './level-images';
export * from './mascot-images';
export * from './portrait-images';
