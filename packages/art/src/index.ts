export * from './level-images';
export * from './mascot-images';
export * from './portrait-images';
