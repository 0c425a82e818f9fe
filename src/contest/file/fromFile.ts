import { reasonOf, unreadableFile } from '../../base/refusal';
import { countOf } from '../../text/wording';
import { withNonEntrantsMarked, withRulingAdded } from '../cards/rulings';
import { describeBox, describeCard, fittingCards, storedEntries } from '../entries';
import { isOfEntry } from '../history/inForce';
import { packChanges, unpackChanges } from '../history/packed';
import { inheritEntries } from '../history/record';
import type { Change } from '../history/types';
import { findById, inTurnInOrder, rulesOf } from '../lookup';
import { keepPrizes } from '../prizes/keepPrizes';
import { withPrizes } from '../prizes/prizes';
import { isComplete } from '../progress';
import { checkExactTotals } from '../rules/exactTotals';
import type { Card, Contest, EntryRef, Ruling } from '../types';
import type { ContestFile } from './schema';

interface GrowingEntry {
  cards: Card[];
  rulings: readonly Ruling[];
  checked: string[];
  count?: number;
  arrivedAt?: string;
}

function entriesOf(file: ContestFile): Contest['entries'] {
  const entries = new Map<string, Map<string, GrowingEntry>>();
  const entryAt = ({ categoryId, teamId }: EntryRef) => {
    const byTeam = entries.get(categoryId) ?? new Map<string, GrowingEntry>();
    const entry = byTeam.get(teamId) ?? { cards: [], rulings: [], checked: [] };
    entries.set(categoryId, byTeam.set(teamId, entry));
    return entry;
  };
  for (const card of file.scoreCards) {
    const { id, judgeId, values, verified, enteredAt, averaged = false, surplus = false, guest = false } = card;
    entryAt(card).cards.push({
      id,
      judgeId,
      values,
      saved: card.saved || surplus,
      verified,
      enteredAt,
      averaged,
      surplus,
      guest,
    });
  }
  for (const ruling of file.rulings) entryAt(ruling).rulings = withRulingAdded(entryAt(ruling), ruling).rulings;
  for (const checked of file.checkedWarnings) entryAt(checked).checked = checked.keys;
  for (const vote of file.votes) entryAt(vote).count = vote.count;
  for (const arrival of file.arrivals) entryAt(arrival).arrivedAt = arrival.arrivedAt;
  return entries;
}

export function changesFromFile(packed = packChanges([])): Change[] {
  try {
    return unpackChanges(packed);
  } catch {
    throw unreadableFile('Its record of changes is damaged. Ask for it to be shared again.');
  }
}

/** Only enough to keep what they hold from being taken for deleted. The conflicts themselves are worked out afresh. */
function listedConflicts({ disputed }: ContestFile, changes: readonly Change[]): Contest['conflicts'] {
  const held = disputed.flatMap((id) => findById(changes, id) ?? []).filter(isOfEntry);
  return held.length > 0 ? held.map((change) => ({ ...change, kind: 'card', changes: [change] })) : undefined;
}

function checkCards(contest: Contest): void {
  for (const { entry, ...ref } of storedEntries(contest)) {
    const rules = rulesOf(contest, ref);
    const judges = new Set<string>();
    for (const { judgeId } of entry.cards) {
      if (judges.has(judgeId)) throw unreadableFile(`${describeCard(contest, { ...ref, judgeId })} has two cards.`);
      judges.add(judgeId);
    }
    const cards = fittingCards(entry, rules).length;
    if (cards > rules.judgesPerEntry) {
      const allowed = countOf(rules.judgesPerEntry, 'judge');
      throw unreadableFile(`${describeBox(contest, ref)} has ${cards} cards, but the rules take ${allowed} per entry.`);
    }
  }
}

function checkTotals(contest: Contest): void {
  try {
    checkExactTotals(contest);
  } catch (error) {
    throw unreadableFile(reasonOf(error));
  }
}

/** Builds the contest from a file whose references have been checked. */
export function contestFromFile(file: ContestFile, writtenAs: number): Contest {
  const { status, ruleSetSnapshot: rules, ...basics } = file.contest;
  const entered = new Map(file.contestTeams.map(({ contestId, teamId, ...entry }) => [teamId, entry]));
  const teams = file.teams.flatMap((team) => {
    const entry = entered.get(team.id);
    return entry ? [{ ...team, directoryId: team.id, revision: 0, ...entry }] : [];
  });
  const changes = changesFromFile(file.changes);
  const unpaid: Contest = {
    ...basics,
    ...(teams.some(({ teamNumber }) => teamNumber !== undefined) && { doubleBlind: true }),
    ...(file.divisions.length > 0 && { divisions: file.divisions }),
    ...(file.trays.length > 0 && { trays: file.trays }),
    finalized: false,
    rules,
    categories: [...file.categories]
      .sort((a, b) => a.order - b.order)
      .map(({ contestId, order, ...category }) => category),
    teams: inTurnInOrder(teams),
    judges: file.judges.map(({ id, name, table, seat }) => ({ id, name, table, seat })),
    entries: entriesOf(file),
    changes,
    conflicts: listedConflicts(file, changes),
  };
  const contest = keepPrizes(unpaid, withPrizes(unpaid, file.prizes));
  checkCards(contest);
  checkTotals(contest);
  // The cards and rulings that the file lists are what counts, since it may have been made or mended elsewhere.
  const read = inheritEntries(writtenAs === 1 ? withNonEntrantsMarked(contest) : contest);
  // A file's word that it is final must never hide a gap.
  return { ...read, finalized: status === 'final' && isComplete(read) };
}
