/** Weighted scores are millionths of a point, with one decimal where the scale has one. Sum them with `addExactly`. */
export type Points = number;

export const POINT: Points = 1_000_000;

export const pointsOf = (weight: number): Points => Math.round(weight * POINT);

/**
 * Takes the float error off a sum, difference or whole multiple of scores or of points, all of which are whole tenths.
 * Equal amounts are then the same number. `checkExactTotals` keeps them small enough for this.
 */
export const exact = (amount: number): number => (Number.isInteger(amount) ? amount : Math.round(amount * 10) / 10);

/** For scores and for points alike. */
export const addExactly = (amounts: readonly number[]): number =>
  amounts.reduce((sum, amount) => exact(sum + amount), 0);

/** A score or a sum of scores, as a judge would write it: "8", "7.5". */
export const formatValue = (value: number): string => String(exact(value));

/** For display only: rounds half up. */
export function formatPoints(points: Points, decimals = 4): string {
  const step = POINT / 10 ** decimals;
  const raised = Math.abs(points) + step / 2;
  const digits = String((raised - (raised % step)) / step).padStart(decimals + 1, '0');
  return `${points < 0 ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
