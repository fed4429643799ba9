declare module '*.wav' {
  /** Metro's id of a bundled asset. */
  const assetId: number;
  export default assetId;
}
