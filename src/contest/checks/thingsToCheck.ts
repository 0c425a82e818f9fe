import { remember } from '../../base/remember';
import { countOf, listOf } from '../../text/wording';
import { emptySeats, slipTeams } from '../cards/slips';
import { conflictsOn } from '../conflicts/disputed';
import { hasCardsKeyedElsewhere } from '../crew/secondKeying';
import { absenceOf, cardFits, entryOf, missingCards, updateEntry, valuesFit } from '../entries';
import { ABSENCE_LABELS } from '../history/wording';
import { judgedCategories, judgeOf, rulesOf } from '../lookup';
import { categoryProgress } from '../progress';
import type { Card, Contest, Entry, EntryRef, RuleSet } from '../types';
import { type Finding, finding, gravestFirst } from './finding';
import { oddScores } from './oddScores';
import { rememberByEntry, savedPapers } from './papers';
import { secondVisit } from './secondVisit';
import { twinBox, twinSlip } from './twins';

/** More blank boxes than this share are a category under way, not boxes passed over. */
const FEW_BLANK_BOXES = 0.1;

function whyNotCounting(card: Card, rules: RuleSet): string | undefined {
  if (cardFits(card, rules)) return undefined;
  if (!valuesFit(card.values, rules)) return 'its scores do not fit the rules';
  return card.surplus ? `the rules take ${countOf(rules.judgesPerEntry, 'judge')}` : 'it was never saved';
}

function cardsNotCounting(contest: Contest, ref: EntryRef, entry: Entry): Finding[] {
  const rules = rulesOf(contest, ref);
  if (missingCards(entry, rules) === 0) return [];
  return entry.cards.flatMap((card) => {
    const why = whyNotCounting(card, rules);
    const message = `Seat ${judgeOf(contest, card.judgeId).seat}'s card does not count: ${why}.`;
    return why ? [finding('notCounting', { ...ref, judgeId: card.judgeId }, message)] : [];
  });
}

/** Slips come in any order, so a seat is skipped only once its judge's slip is in, or it is the one hole in the box. */
function skippedSeats(contest: Contest, ref: EntryRef, entry: Entry): Finding[] {
  const empty = emptySeats(contest, ref);
  const isHole = (seat: number) =>
    empty.length === 1 && entry.cards.some((card) => judgeOf(contest, card.judgeId).seat > seat);
  const skipped = empty.filter(({ id, seat }) => slipTeams(contest, ref.categoryId, id).length > 0 || isHole(seat));
  if (skipped.length === 0) return [];
  const seats = listOf(skipped.map(({ seat }) => seat));
  const missing = missingCards(entry, rulesOf(contest, ref));
  const message =
    empty.length > missing
      ? `Lacks ${countOf(missing, 'card')}, from any of seats ${listOf(empty.map(({ seat }) => seat))}.`
      : `No card from ${skipped.length === 1 ? 'seat' : 'seats'} ${seats}.`;
  return [finding('skippedSeat', { ...ref, judgeId: skipped[0]?.id }, message, seats)];
}

/** On one phone a card from another table asks first. Across two, nobody was asked. */
function twoTables(contest: Contest, ref: EntryRef, { cards }: Entry): Finding[] {
  const tables = [
    ...new Set(cards.filter(({ guest }) => !guest).map(({ judgeId }) => judgeOf(contest, judgeId).table)),
  ];
  return tables.length > 1
    ? [finding('twoTables', ref, `It has cards from tables ${listOf(tables)}.`, tables.join())]
    : [];
}

const isBlank = ({ cards, rulings }: Entry) => cards.length + rulings.length === 0;

/** The categories that scoring has moved on from with just a few boxes blank. */
const categoriesLeftBehind = remember((contest: Contest) => {
  const { teams } = contest;
  const categories = judgedCategories(contest);
  const lastBegun = categories.map(({ id }) => categoryProgress(contest, id).stored > 0).lastIndexOf(true);
  const blankIn = (categoryId: string) =>
    teams.filter(({ id }) => isBlank(entryOf(contest, { categoryId, teamId: id })));
  return categories
    .map(({ id }) => id)
    .filter((id, index) => index < lastBegun && blankIn(id).length <= Math.max(1, teams.length * FEW_BLANK_BOXES));
});

const scoreWarnings = rememberByEntry((contest, ref) => {
  const box = savedPapers(contest, ref);
  return box.flatMap((card) => oddScores(contest, card, box));
});

function boxWarnings(contest: Contest, ref: EntryRef): Finding[] {
  // A warning would quote values that a helper must not see yet, or miss the cards that a conflict holds.
  if ((contest.isHelperCopy && hasCardsKeyedElsewhere(contest, ref)) || conflictsOn(contest, ref).length > 0) return [];
  const entry = entryOf(contest, ref);
  if (isBlank(entry) && !contest.isHelperCopy && categoriesLeftBehind(contest).includes(ref.categoryId)) {
    const message = entry.arrivedAt ? 'No cards, though the desk checked it in.' : 'No cards. Was it turned in?';
    return [finding('skippedBox', ref, message)];
  }
  const { length } = entry.cards;
  if (length === 0) return [];
  const absence = absenceOf(entry);
  if (absence) {
    const message = `Ruled ${ABSENCE_LABELS[absence.kind]}, so it scores 0, but it has ${countOf(length, 'card')}.`;
    return [finding('noTurnIn', ref, message, String(length))];
  }
  const box = savedPapers(contest, ref);
  const firstOfSlips = box.filter(({ judgeId }) => slipTeams(contest, ref.categoryId, judgeId)[0] === ref.teamId);
  return [
    ...cardsNotCounting(contest, ref, entry),
    ...twoTables(contest, ref, entry),
    ...skippedSeats(contest, ref, entry),
    ...twinBox(contest, ref),
    ...firstOfSlips.flatMap((card) => twinSlip(contest, card)),
    ...secondVisit(contest, ref),
    // A score that has been verified against the paper is no slip of the finger.
    ...scoreWarnings(contest, ref).filter((found) =>
      entry.cards.some((card) => card.judgeId === found.judgeId && card.verified === 'no'),
    ),
  ];
}

/** The warnings on a box's saved cards that nobody has marked as checked. */
export const thingsToCheckOn = (contest: Contest, ref: EntryRef): Finding[] =>
  boxWarnings(contest, ref).filter(({ key }) => !entryOf(contest, ref).checked.includes(key));

/** The same for the whole contest, gravest first. */
export const thingsToCheck = remember((contest: Contest): readonly Finding[] =>
  judgedCategories(contest)
    .flatMap(({ id: categoryId }) =>
      contest.teams.flatMap(({ id }) => thingsToCheckOn(contest, { categoryId, teamId: id })),
    )
    .sort(gravestFirst),
);

export const markChecked = (contest: Contest, found: Finding): Contest =>
  updateEntry(contest, found, (entry) => ({ ...entry, checked: [...entry.checked, found.key] }));
