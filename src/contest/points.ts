/** Weighted scores are whole millionths of a point, so that sums and comparisons are exact. */
export type Points = number;

export const POINT: Points = 1_000_000;

export const pointsOf = (weight: number): Points => Math.round(weight * POINT);

/** For display only: rounds half up. */
export function formatPoints(points: Points, decimals = 4): string {
  const step = POINT / 10 ** decimals;
  const raised = Math.abs(points) + step / 2;
  const digits = String((raised - (raised % step)) / step).padStart(decimals + 1, '0');
  return `${points < 0 ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
