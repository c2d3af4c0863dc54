export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the quantile at `fraction` (0 to 1) by linear interpolation, or 0 if `values` is empty. */
export function calculateQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  const rank = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(rank)] ?? 0;
  const upper = sortedValues[Math.ceil(rank)] ?? 0;
  return lower + (upper - lower) * (rank - Math.floor(rank));
}

export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}
