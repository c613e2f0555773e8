// Comparing the names of dogs, shows and classes.

import memoize from 'lodash/memoize';

/** A key that ignores case, spacing and Unicode composition. Memoised, as names recur in thousands of runs. */
export const normaliseName: (name: string) => string = memoize((name: string) =>
  cleanName(name).toLowerCase(),
);

export function cleanName(name: string): string {
  return name.normalize().replace(/\s+/g, ' ').trim();
}
