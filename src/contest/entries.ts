import { listOf } from '../text/wording';
import { categoryOf, judgeOf, rulesOf, teamOf } from './lookup';
import type { Absence, Card, CardRef, CardValues, Contest, Entry, EntryRef, Penalty, RuleSet } from './types';

export const BLANK_ENTRY: Entry = { cards: [], rulings: [], checked: [] };

export interface PlacedEntry extends EntryRef {
  readonly entry: Entry;
}

export const isSameBox = (a: EntryRef, b: EntryRef): boolean => a.categoryId === b.categoryId && a.teamId === b.teamId;

export const isSameCard = (a: CardRef, b: CardRef): boolean => isSameBox(a, b) && a.judgeId === b.judgeId;

export const entryOf = (contest: Contest, { categoryId, teamId }: EntryRef): Entry =>
  contest.entries.get(categoryId)?.get(teamId) ?? BLANK_ENTRY;

export const cardAt = (contest: Contest, ref: CardRef): Card | undefined =>
  entryOf(contest, ref).cards.find((card) => card.judgeId === ref.judgeId);

/** Every entry that has been written to. */
export const storedEntries = (contest: Contest): PlacedEntry[] =>
  [...contest.entries].flatMap(([categoryId, byTeam]) =>
    [...byTeam].map(([teamId, entry]) => ({ categoryId, teamId, entry })),
  );

const isBlank = ({ cards, rulings, checked, count, arrivedAt }: Entry) =>
  cards.length + rulings.length + checked.length === 0 && count === undefined && arrivedAt === undefined;

/** Sets many entries while copying each touched category only once. A blank entry is removed. */
export function withEntries(contest: Contest, changes: readonly PlacedEntry[]): Contest {
  if (changes.length === 0) return contest;
  const copied = new Map<string, Map<string, Entry>>();
  for (const { categoryId, teamId, entry } of changes) {
    const byTeam = copied.get(categoryId) ?? new Map(contest.entries.get(categoryId));
    copied.set(categoryId, byTeam);
    if (isBlank(entry)) byTeam.delete(teamId);
    else byTeam.set(teamId, entry);
  }
  return { ...contest, entries: new Map([...contest.entries, ...copied]) };
}

export function updateEntry(contest: Contest, ref: EntryRef, change: (entry: Entry) => Entry): Contest {
  const { categoryId, teamId } = ref;
  return withEntries(contest, [{ categoryId, teamId, entry: change(entryOf(contest, ref)) }]);
}

/** Whether every criterion has an allowed value. */
export function valuesFit(values: CardValues, { criteria, allowedValues }: RuleSet): boolean {
  for (const { key, allowedValues: own = allowedValues } of criteria) {
    const value = values[key];
    if (value === undefined || !own.includes(value)) return false;
  }
  return true;
}

/** A card that does not fit is kept, but counts for nothing and leaves a gap. */
export const cardFits = (card: Card, rules: RuleSet): boolean =>
  card.saved && !card.surplus && valuesFit(card.values, rules);

export const fittingCards = (entry: Entry, rules: RuleSet): Card[] =>
  entry.cards.filter((card) => cardFits(card, rules));

export const absenceOf = ({ rulings: [first] }: Entry): Absence | undefined =>
  first?.kind === 'penalty' ? undefined : first;

/** No turn-in, Disqualified or Not entered. */
export const isAbsent = (entry: Entry): boolean => absenceOf(entry) !== undefined;

export const isEntered = (entry: Entry): boolean => absenceOf(entry)?.kind !== 'notEntered';

export const penaltyOn = ({ rulings }: Entry): Penalty | undefined => rulings.find((each) => each.kind === 'penalty');

export const isPenalised = (entry: Entry, criterionKey: string): boolean =>
  penaltyOn(entry)?.criteria.includes(criterionKey) ?? false;

/** False where a ruling settles the entry's score whatever the cards say. */
export const needsCards = (entry: Entry, rules: RuleSet): boolean =>
  entry.rulings.length === 0 || !(isAbsent(entry) || rules.criteria.every(({ key }) => isPenalised(entry, key)));

export const missingCards = (entry: Entry, rules: RuleSet): number =>
  needsCards(entry, rules) ? rules.judgesPerEntry - fittingCards(entry, rules).length : 0;

/** How many more cards a box can take, whatever its rulings. */
export function roomOn(contest: Contest, ref: EntryRef): number {
  const rules = rulesOf(contest, ref);
  return rules.judgesPerEntry - fittingCards(entryOf(contest, ref), rules).length;
}

/** The cards that were keyed from paper, and so can be verified against it. */
export const keyedCards = (entry: Entry, rules: RuleSet): Card[] =>
  isAbsent(entry) ? [] : fittingCards(entry, rules).filter((card) => !card.averaged);

/** The card that ties an entry to its table: one that is no guest, whatever the order that the cards are held in. */
export function hostCard(contest: Contest, ref: EntryRef): Card | undefined {
  const tableOf = ({ judgeId }: Card) => judgeOf(contest, judgeId).table;
  return [...entryOf(contest, ref).cards].sort(
    (a, b) => Number(a.guest) - Number(b.guest) || tableOf(a) - tableOf(b),
  )[0];
}

export function tableOfEntry(contest: Contest, ref: EntryRef): number | undefined {
  const host = hostCard(contest, ref);
  return host && judgeOf(contest, host.judgeId).table;
}

/** "Brisket, box 101". It never names the team, since scoring is blind. */
export const describeBox = (contest: Contest, { categoryId, teamId }: EntryRef): string =>
  `${categoryOf(contest, categoryId).name}, box ${teamOf(contest, teamId).turnInNumber}`;

/** "Brisket, box 101, table 1, seat 3". */
export function describeCard(contest: Contest, ref: CardRef): string {
  const { table, seat } = judgeOf(contest, ref.judgeId);
  return `${describeBox(contest, ref)}, table ${table}, seat ${seat}`;
}

/** "101, 102 and 105". */
export const boxNumbers = (contest: Contest, teamIds: readonly string[]): string =>
  listOf(teamIds.map((id) => teamOf(contest, id).turnInNumber));
