import { entryOf } from '../contest/entries';
import { judgedCategories, rulesOf } from '../contest/lookup';
import { exact, type Points, pointsOf } from '../contest/points';
import { entryProgress } from '../contest/progress';
import type { Contest, EntryRef } from '../contest/types';
import { calledDepth, type CeremonyChoices } from './ceremony';
import { paidPlaces } from './prizeShares';
import { isFinished, type Ranking, rankingsOf, rankSoFar } from './standings';

const PLACES_BELOW = 2;

/** What one score is worth at most, when it is miskeyed by one. */
const slipIn = (contest: Contest, categoryId: string): Points =>
  Math.max(...rulesOf(contest, { categoryId }).criteria.map(({ weight }) => pointsOf(weight)));

/** The teams down to `depth`, and those near it: the next two places, and any that one slip keeps out. */
function teamsNear({ placings }: Ranking, depth: number, slip: Points): string[] {
  const last = placings.filter(({ place }) => place !== null && place <= depth).at(-1);
  if (!last) return [];
  return placings
    .filter(
      ({ place, total }) => place !== null && (place <= depth + PLACES_BELOW || exact(last.total - total) <= slip),
    )
    .map(({ teamId }) => teamId);
}

const progressOf = (contest: Contest, box: EntryRef) => entryProgress(entryOf(contest, box), rulesOf(contest, box));

/**
 * The boxes with keyed cards that decide a paid place, then those that decide a called one, a category at a time.
 * A category has them once it is finished, and overall once every category that counts is.
 */
export function prizeBoxes(contest: Contest, choices: CeremonyChoices): EntryRef[] {
  const judged = judgedCategories(contest);
  const finished = judged.filter(({ id }) => isFinished(contest, id));
  if (finished.length === 0 || contest.isHelperCopy) return [];
  const hasOverall = judged.every((category) => !category.countsForOverall || finished.includes(category));
  const rankings = rankingsOf(rankSoFar(contest));

  const downTo = (depthOf: (ranking: Ranking) => number) =>
    finished.flatMap(({ id: categoryId, countsForOverall }) =>
      [categoryId, ...(countsForOverall && hasOverall ? [null] : [])]
        .flatMap((id) => rankings.filter((ranking) => ranking.categoryId === id))
        .flatMap((ranking) => teamsNear(ranking, depthOf(ranking), slipIn(contest, categoryId)))
        .map((teamId) => ({ categoryId, teamId })),
    );
  const boxes = [
    ...downTo((ranking) => paidPlaces(contest, ranking)),
    ...downTo(({ categoryId }) => calledDepth(contest, choices, categoryId)),
  ];
  const distinct = new Map(boxes.map((box) => [JSON.stringify(box), box]));
  return [...distinct.values()].filter((box) => progressOf(contest, box).keyed > 0);
}

export const unverifiedAmong = (contest: Contest, boxes: readonly EntryRef[]): EntryRef[] =>
  boxes.filter((box) => {
    const { keyed, verified } = progressOf(contest, box);
    return verified < keyed;
  });
