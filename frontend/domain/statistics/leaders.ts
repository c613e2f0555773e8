/** Flags the best of `values`. Nobody leads unless some other value is worse. */
export function markLeaders(values: readonly (number | null)[], best: 'highest' | 'lowest'): boolean[] {
  const knownValues = values.filter((value) => value !== null);
  const bestValue = best === 'highest' ? Math.max(...knownValues) : Math.min(...knownValues);
  const hasWorseValue = knownValues.some((value) => value !== bestValue);
  return values.map((value) => hasWorseValue && value === bestValue);
}
