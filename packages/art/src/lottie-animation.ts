/** Root of a Lottie file. Keys: https://lottie.github.io/lottie-spec */
export interface LottieAnimation<Layer = unknown> {
  v: string;
  nm: string;
  fr: number;
  ip: number;
  op: number;
  w: number;
  h: number;
  assets: unknown[];
  layers: Layer[];
}
