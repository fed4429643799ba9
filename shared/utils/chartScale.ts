const ROUND_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round number, such as 30 or 400, that is at least `value` and at least 1. */
export function getScaleMaximum(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, value)));
  return magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude >= value) ?? 10);
}

/** Returns the multiples from `min` to `max` of the first of `steps` that has at most `maxCount`. */
export function listAxisValues(
  [min, max]: readonly [number, number],
  steps: readonly number[],
  maxCount: number,
): number[] {
  const countMultiples = (step: number) => Math.floor(max / step) - Math.ceil(min / step) + 1;
  const step =
    steps.find((candidate) => countMultiples(candidate) <= maxCount) ??
    getScaleMaximum((max - min) / (maxCount - 1));
  return Array.from(
    { length: countMultiples(step) },
    (_, index) => (Math.ceil(min / step) + index) * step,
  );
}
