import { setPrizes } from '../src/contest/prizes/prizeEdits';
import type { Contest } from '../src/contest/types';

/** From a title such as "Overall", "Ribs" or "Ribs · Pro". */
export function rankingNamed({ categories, divisions = [] }: Contest, title: string) {
  const [categoryId, divisionId] = [categories, divisions].map(
    (records, part) => records.find(({ name }) => name === title.split(' · ')[part])?.id ?? null,
  );
  return { categoryId, divisionId };
}

/** Sets lists in cents by title, such as `{ 'Ribs · Pro': [30000, 10000] }`. */
export const paying = (contest: Contest, lists: Record<string, number[]>): Contest =>
  Object.entries(lists).reduce((each, [title, cents]) => setPrizes(each, [rankingNamed(each, title)], cents), contest);
