import { remember } from '../../base/remember';
import type { KeyedCard } from '../cards/cardEdits';
import { slipTeams } from '../cards/slips';
import { cardAt, valuesFit } from '../entries';
import { categoryOf, judgeOf, rulesOf, teamOf } from '../lookup';
import { valuesFor } from '../rules/scale';
import type { Category, Contest, EntryRef, RuleSet } from '../types';
import { type Finding, finding } from './finding';
import { rememberByEntry, savedPapers } from './papers';

// Honest batches often match when they are short or nearly all nines. Long and varied ones hardly ever do.
const FEWEST_SCORES = { usual: 12, onFineScale: 8 };
const FINE_SCALE_FROM = 19;
const LEAST_VARIETY = 1 / 4;

/** A batch's scores as text, where they are complete and varied enough for a match to mean something. */
function fingerprint(cards: readonly KeyedCard[], rules: RuleSet): string | undefined {
  const scores = cards.flatMap(({ values }) => rules.criteria.map(({ key }) => values[key]));
  const isFine = rules.criteria.every(({ key }) => valuesFor(rules, key).length >= FINE_SCALE_FROM);
  const fewest = isFine ? FEWEST_SCORES.onFineScale : FEWEST_SCORES.usual;
  if (scores.length < fewest || !cards.every(({ values }) => valuesFit(values, rules))) return undefined;
  const commonest = Math.max(...[...new Set(scores)].map((value) => scores.filter((each) => each === value).length));
  return scores.length - commonest >= scores.length * LEAST_VARIETY ? scores.join() : undefined;
}

function boxFingerprint(contest: Contest, ref: EntryRef, cards: readonly KeyedCard[]): string | undefined {
  const rules = rulesOf(contest, ref);
  if (cards.length < rules.judgesPerEntry) return undefined;
  const seatOf = ({ judgeId }: KeyedCard) => judgeOf(contest, judgeId).seat;
  const inSeatOrder = [...cards].sort((a, b) => seatOf(a) - seatOf(b));
  return fingerprint(inSeatOrder, rules);
}

const savedFingerprint = rememberByEntry((contest, ref) => boxFingerprint(contest, ref, savedPapers(contest, ref)));

const teamsByFingerprint = remember((contest: Contest) =>
  remember((category: Category) => {
    const teams = new Map<string, string[]>();
    for (const { id: teamId } of contest.teams) {
      const print = savedFingerprint(contest, { categoryId: category.id, teamId });
      // Two are enough to name a twin for any box.
      if (print) teams.set(print, [...(teams.get(print) ?? []).slice(0, 1), teamId]);
    }
    return teams;
  }),
);

/** One box's paper keyed again under another box. Without `box`, it checks the cards as they are saved. */
export function twinBox(contest: Contest, { categoryId, teamId }: EntryRef, box?: readonly KeyedCard[]): Finding[] {
  const ref = { categoryId, teamId };
  const print = box ? boxFingerprint(contest, ref, box) : savedFingerprint(contest, ref);
  if (!print) return [];
  const alike = teamsByFingerprint(contest)(categoryOf(contest, categoryId)).get(print);
  const twin = alike?.find((id) => id !== teamId);
  if (!twin) return [];
  const message = `Same scores as box ${teamOf(contest, twin).turnInNumber}. Keyed twice?`;
  return [finding('twinSheet', ref, message, print)];
}

/** One judge's slip keyed again under another seat. It is reported on `card`, one of the slip's. */
export function twinSlip(contest: Contest, card: KeyedCard, unsaved: readonly KeyedCard[] = []): Finding[] {
  const { categoryId, judgeId } = card;
  const rules = rulesOf(contest, card);
  const ownUnsaved = unsaved.filter((each) => each.judgeId === judgeId);
  const onlySaved = slipTeams(contest, categoryId, judgeId).filter(
    (id) => !ownUnsaved.some(({ teamId }) => teamId === id),
  );
  const slip = [
    ...onlySaved.flatMap((teamId) =>
      savedPapers(contest, { categoryId, teamId }).filter((paper) => paper.judgeId === judgeId),
    ),
    ...ownUnsaved,
  ];
  const gaveTheSame = (otherId: string, { teamId, values }: KeyedCard) => {
    const other = cardAt(contest, { categoryId, teamId, judgeId: otherId });
    return rules.criteria.every(({ key }) => other?.values[key] === values[key]);
  };
  const twin = savedPapers(contest, card).find(
    ({ judgeId: otherId }) =>
      otherId !== judgeId &&
      slipTeams(contest, categoryId, otherId).length === slip.length &&
      slip.every((paper) => gaveTheSame(otherId, paper)),
  );
  if (!twin || !fingerprint(slip, rules)) return [];
  const [seat, twinSeat] = [judgeId, twin.judgeId].map((id) => judgeOf(contest, id).seat);
  return [
    finding('twinSheet', card, `Seat ${seat}'s slip is the same as seat ${twinSeat}'s. Keyed twice?`, twin.judgeId),
  ];
}
