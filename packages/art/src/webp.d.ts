declare module '*.webp' {
  /** Metro's asset id. */
  const assetId: number;
  export default assetId;
}
