import { fittingCards, storedEntries } from '../contest/entries';
import { rulesOf } from '../contest/lookup';
import { gapsOf } from '../contest/progress';
import type { Contest } from '../contest/types';
import { countOf } from '../text/wording';
import { rankSoFar } from './standings';

export interface RuleChangeEffect {
  /** In the categories and overall, among the entries that are complete so far. */
  readonly placesMoved: number;
  readonly cardsSetAside: number;
  readonly cardsBack: number;
  readonly gapsOpened: number;
}

function placesOf(contest: Contest): Map<string, number | null> {
  const { categories, overall } = rankSoFar(contest);
  const lists = [overall, ...categories.map(({ placings }) => placings)];
  return new Map(
    lists.flatMap((list, index) => list.map(({ teamId, place }) => [`${index} ${teamId}`, place] as const)),
  );
}

const countingCardIds = (contest: Contest) =>
  new Set(storedEntries(contest).flatMap((box) => fittingCards(box.entry, rulesOf(contest, box)).map(({ id }) => id)));

export function effectOfChange(before: Contest, after: Contest): RuleChangeEffect {
  const newPlaces = placesOf(after);
  const [counted, stillCounting] = [countingCardIds(before), countingCardIds(after)];
  return {
    placesMoved: [...placesOf(before)].filter(([key, place]) => newPlaces.get(key) !== place).length,
    cardsSetAside: [...counted].filter((id) => !stillCounting.has(id)).length,
    cardsBack: [...stillCounting].filter((id) => !counted.has(id)).length,
    gapsOpened: Math.max(0, gapsOf(after).length - gapsOf(before).length),
  };
}

export function describeEffect({ placesMoved, cardsSetAside, cardsBack, gapsOpened }: RuleChangeEffect): string {
  const sentences = [
    'Scoring has started, so every result is worked out again.',
    placesMoved > 0 ? `${countOf(placesMoved, 'place')} would change.` : 'No place would change.',
    cardsSetAside > 0 && `${countOf(cardsSetAside, 'card')} would stop counting, but be kept.`,
    cardsBack > 0 && `${countOf(cardsBack, 'card')} would count again.`,
    gapsOpened > 0 && `${countOf(gapsOpened, 'more box', 'more boxes')} would be missing scores.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
