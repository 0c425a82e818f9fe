import { remember } from '../../base/remember';
import { isEntered, storedEntries, withEntries } from '../../contest/entries';
import type { Contest, Entry } from '../../contest/types';
import { type Rankings, rankSoFar, standingsOf } from '../standings';

/** The entry as its judges left it. */
export const withoutRulings = (entry: Entry): Entry => ({ ...entry, rulings: [] });

/**
 * How a complete contest would stand on the judges' cards alone. A box that a ruling settled without a full set of
 * cards takes no place here, and nor does a team that did not enter. Averages are taken from this, and results
 * never are.
 */
export const rankingsAsWritten = remember((contest: Contest): Rankings => {
  const lifted = storedEntries(contest)
    .filter(({ entry }) => entry.rulings.length > 0 && isEntered(entry))
    .map((placed) => ({ ...placed, entry: withoutRulings(placed.entry) }));
  return lifted.length === 0 ? standingsOf(contest) : rankSoFar(withEntries(contest, lifted));
});
