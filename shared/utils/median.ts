/** Returns the middle value, or the upper of the two middle ones. Undefined if there is none. */
export function getMedian(values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}
