import { type EntryDifference, rulesChanged, textOf } from '../differences';
import { findById } from '../lookup';
import { scoringHasStarted } from '../progress';
import { numbersAreOnPaper } from '../teams/turnInNumbers';
import type { Contest } from '../types';
import { removalBetween } from './names';
import type { Happening, Remark, Removal } from './types';

/** Each distinct change of a number, among the items that are on both sides. */
function changedNumbers<Item extends { id: string }>(
  was: readonly Item[],
  is: readonly Item[],
  of: (item: Item) => number,
) {
  if (was === is) return [];
  const pairs = was.map((item) => [of(item), of(findById(is, item.id) ?? item)] as const);
  return [...new Map(pairs.filter(([from, to]) => from !== to).map((pair) => [pair.join(), pair])).values()];
}

/** Not noted before there is paper to disagree with, when the note would only give a shuffle away. */
function numberNotes(before: Contest, after: Contest): Happening[] {
  const notes = [
    { kind: 'renumbered', numbers: changedNumbers(before.teams, after.teams, (team) => team.turnInNumber) },
    { kind: 'reseated', numbers: changedNumbers(before.judges, after.judges, (judge) => judge.seat) },
  ] as const;
  return notes.filter(({ numbers }) => numbers.length > 0 && [before, after].some(numbersAreOnPaper));
}

const withNewScorecards = ({ categories: was }: Contest, { categories: is }: Contest) =>
  was === is ? [] : was.filter((old) => textOf(old.scorecard) !== textOf((findById(is, old.id) ?? old).scorecard));

export const scorecardsChanged = (before: Contest, after: Contest): boolean =>
  withNewScorecards(before, after).length > 0;

/** One line of History stands for all the cards that a rule change sets aside, since there may be thousands. */
function ruleNotes(before: Contest, after: Contest, entries: readonly EntryDifference[]): Happening[] {
  if (!(rulesChanged(before, after) || scorecardsChanged(before, after)) || !scoringHasStarted(before)) return [];
  const turned = entries.flatMap((entry) =>
    entry.after.cards.filter(({ id, surplus }) =>
      entry.before.cards.some((was) => was.id === id && was.surplus !== surplus),
    ),
  );
  const setAside = turned.filter(({ surplus }) => surplus).length;
  const only = !rulesChanged(before, after) && { categories: withNewScorecards(before, after).map(({ name }) => name) };
  return [{ kind: 'rulesChanged', setAside, countedAgain: turned.length - setAside, ...only }];
}

const lockNotes = (before: Contest, after: Contest): Happening[] =>
  before.finalized === after.finalized ? [] : [{ kind: after.finalized ? 'finalized' : 'reopened' }];

function removals(before: Contest, after: Contest): Removal[] {
  // Another phone may hold cards that this one has not seen.
  const removal = (before.changes.length > 0 || before.crew) && removalBetween(before, after);
  return removal ? [removal] : [];
}

/** What an edit did beyond its cards and rulings. */
export function remarksOn(before: Contest, after: Contest, entries: readonly EntryDifference[]): Remark[] {
  const notes = [...ruleNotes(before, after, entries), ...numberNotes(before, after), ...lockNotes(before, after)];
  return [...notes.map((note) => ({ kind: 'note', note }) as const), ...removals(before, after)];
}
