/** Returns 0 for empty `values`. */
export function getQuantile(values: number[], quantile: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * quantile)] ?? 0;
}
