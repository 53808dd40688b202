/** The axis spans at least this share of the weight, so that a few grams do not look like a steep change. */
const MIN_SPAN_RATIO = 0.1;

export function computeChartDomain(weights: number[]): { min: number; max: number } {
  const min = Math.min(...weights);
  const max = Math.max(...weights);
  const padding = Math.max(0, max * MIN_SPAN_RATIO - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}
