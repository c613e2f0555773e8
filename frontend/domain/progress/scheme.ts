// The Kennel Club's grade and warrant scheme as data. docs/rules.md gives the sources.

/** A count of wins or points, and how many of them came from Agility classes. */
export interface Tally {
  total: number;
  agility: number;
}

export interface WarrantLevel {
  name: string;
  target: Tally;
}

/** Wins needed to leave each grade. The top grade has no entry. */
export const WIN_TARGETS: Record<number, Tally> = {
  1: { total: 2, agility: 1 },
  2: { total: 2, agility: 1 },
  3: { total: 3, agility: 2 },
  4: { total: 4, agility: 2 },
  5: { total: 4, agility: 2 },
  6: { total: 5, agility: 3 },
};

export const POINTS_ROUTE_TARGET: Tally = { total: 100, agility: 50 };
export const POINTS_ROUTE_TOP_GRADE = 4;

/** Days after the completing win for which a dog stays at its grade. */
export const GRADE_HOLD_DAYS = 25;

export const WARRANT_LEVELS: WarrantLevel[] = [
  { name: 'Bronze', target: { total: 200, agility: 50 } },
  { name: 'Silver', target: { total: 400, agility: 100 } },
  { name: 'Gold', target: { total: 800, agility: 200 } },
  { name: 'Platinum', target: { total: 1200, agility: 300 } },
  { name: 'Diamond', target: { total: 1600, agility: 400 } },
];

const AGILITY_POINTS = { byPlacing: [20, 19, 18, 17, 16, 15, 14, 13, 12, 11], otherClear: 2 };
const JUMPING_POINTS = { byPlacing: [10, 9, 8, 7, 6, 5, 4, 3, 2, 1], otherClear: 1 };

export function getClearRoundPoints(isAgility: boolean, placing: number | null): number {
  const { byPlacing, otherClear } = isAgility ? AGILITY_POINTS : JUMPING_POINTS;
  return placing === null ? otherClear : (byPlacing[placing - 1] ?? otherClear);
}

/** What is still needed. `total` includes `agility`, and is 0 exactly when the target is met. */
export function getShortfall(tally: Tally, target: Tally): Tally {
  const agility = Math.max(0, target.agility - tally.agility);
  return { total: Math.max(agility, target.total - tally.total), agility };
}

export function isTargetMet(tally: Tally, target: Tally): boolean {
  return getShortfall(tally, target).total === 0;
}
