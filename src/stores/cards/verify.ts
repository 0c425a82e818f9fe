import { z } from 'zod';
import { create } from 'zustand';

import { amendCard } from '../../contest/cards/cardEdits';
import {
  cardsToVerify,
  differingCriteria,
  VERIFY_ORDERS,
  verifyCard,
  type VerifyPlan,
  withBoxesFirst,
} from '../../contest/cards/verification';
import { cardAt, isSameCard } from '../../contest/entries';
import { valuesSchema } from '../../contest/history/schema';
import { findById, judgedCategories, rulesOf } from '../../contest/lookup';
import { valuesFor } from '../../contest/rules/scale';
import type { Card, CardRef, CardValues, EntryRef, RuleSet } from '../../contest/types';
import { prizeBoxes } from '../../scoring/prizeBoxes';
import { repository } from '../../services/deviceRepository';
import { ceremonyChoices } from '../awards/choices';
import { currentContest, editContest } from '../contests/contests';

export interface Verified {
  readonly ref: CardRef;
  readonly before: Card;
}

interface Verifying {
  /** False between visits, when the rest may belong to another contest. */
  readonly isOpen: boolean;
  readonly plan: VerifyPlan;
  /** The first is on screen. */
  readonly queue: readonly CardRef[];
  /** The boxes that the plan puts first, verified or not. */
  readonly first: readonly EntryRef[];
  /** Put off on this visit. They stay at the back when the queue is made again. */
  readonly skipped: readonly CardRef[];
  /** Keyed so far. A full set stays only while its mismatch is being settled. */
  readonly values: CardValues;
  /** The card that Undo would bring back. */
  readonly last: Verified | null;
}

const DEFAULT_PLAN: VerifyPlan = { order: 'random', categoryId: null };

const bookmarkSchema = z.object({
  plan: z.object({ order: z.enum(VERIFY_ORDERS), categoryId: z.string().nullable() }),
  card: z.object({ categoryId: z.string(), teamId: z.string(), judgeId: z.string() }).optional(),
  values: valuesSchema,
});

const bookmark = () => repository.contestSlot(currentContest().id, 'verifying', bookmarkSchema);

export const useVerifying = create<Verifying>(() => ({
  isOpen: false,
  plan: DEFAULT_PLAN,
  queue: [],
  first: [],
  skipped: [],
  values: {},
  last: null,
}));

/** Shown before it is stored: a bookmark that fails to write must not hold back a card that is already verified. */
function update(change: Partial<Verifying>): void {
  useVerifying.setState(change);
  const { plan, queue, values } = useVerifying.getState();
  bookmark().write({ plan, card: queue[0], values });
}

const toFront = (card: CardRef, queue: readonly CardRef[]) => [card, ...queue.filter((ref) => !isSameCard(ref, card))];

/** `begun` is a box to finish before any other, where the plan goes a box at a time. */
function lineUp(plan: VerifyPlan, begun?: EntryRef, skipped: readonly CardRef[] = []) {
  const contest = currentContest();
  const cards = cardsToVerify(contest, plan, Math.random);
  if (plan.order !== 'prizes') return { queue: cards, first: [], skipped };
  const first = prizeBoxes(contest, ceremonyChoices(contest.id)).filter(
    ({ categoryId }) => categoryId === (plan.categoryId ?? categoryId),
  );
  const ordered = withBoxesFirst(contest, cards, begun ? [begun, ...first] : first);
  const isSkipped = (card: CardRef) => skipped.some((ref) => isSameCard(ref, card));
  return { queue: [...ordered.filter((card) => !isSkipped(card)), ...ordered.filter(isSkipped)], first, skipped };
}

/** A correction may change the places, and so the boxes that come first. A match costs no ranking. */
function queueAfter(card: CardRef, was: CardValues, is: CardValues, queue: readonly CardRef[]) {
  const { plan, skipped } = useVerifying.getState();
  const isCorrected = differingCriteria(was, is, rulesOf(currentContest(), card)).length > 0;
  return plan.order === 'prizes' && isCorrected ? lineUp(plan, card, skipped) : { queue };
}

/** The bookmarked values that the rules still allow, short of the last, which is what sets off the comparison. */
function valuesToResume(values: CardValues, rules: RuleSet): CardValues {
  const kept = rules.criteria.slice(0, -1).filter(({ key }) => valuesFor(rules, key).includes(values[key] ?? NaN));
  return Object.fromEntries(Object.entries(values).filter(([name]) => kept.some(({ key }) => key === name)));
}

/** Picks up at the card and the value where verifying was left, even after a restart. */
export function resumeVerifying(): void {
  const contest = currentContest();
  const { plan: left = DEFAULT_PLAN, card, values = {} } = bookmark().read() ?? {};
  const plan = {
    order: contest.isHelperCopy && left.order === 'prizes' ? DEFAULT_PLAN.order : left.order,
    categoryId: findById(judgedCategories(contest), left.categoryId ?? '')?.id ?? null,
  };
  // Places may have come in since the last visit, so only a card that is half keyed goes ahead of them.
  const keepsCard = plan.order !== 'prizes' || Object.keys(values).length > 0;
  const { queue, ...line } = lineUp(plan, keepsCard ? card : undefined);
  const resumed =
    card && keepsCard && queue.some((ref) => isSameCard(ref, card))
      ? { queue: toFront(card, queue), values: valuesToResume(values, rulesOf(contest, card)) }
      : { queue, values: {} };
  useVerifying.setState({ isOpen: true, plan, last: null, ...line, ...resumed });
}

export const leaveVerifying = (): void => useVerifying.setState({ isOpen: false });

export function changePlan(change: Partial<VerifyPlan>): void {
  const plan = { ...useVerifying.getState().plan, ...change };
  update({ plan, ...lineUp(plan), values: {} });
}

/** Records what the paper says for the card on screen, and moves on. */
export function settleCard(values: CardValues): void {
  const [ref, ...queue] = useVerifying.getState().queue;
  const before = ref && cardAt(currentContest(), ref);
  if (!before) return;
  editContest((contest) => verifyCard(contest, { ...ref, values }));
  update({ ...queueAfter(ref, before.values, values, queue), values: {}, last: { ref, before } });
}

export type KeyingOutcome = 'ignored' | 'keyed' | 'matched' | 'mismatched';

export function rekeyValue(value: number): KeyingOutcome {
  const contest = currentContest();
  const { queue, values: keyed } = useVerifying.getState();
  const [ref] = queue;
  if (!ref) return 'ignored';
  const rules = rulesOf(contest, ref);
  const saved = cardAt(contest, ref);
  const [awaited, ...later] = rules.criteria.filter(({ key }) => keyed[key] === undefined);
  if (!saved || !awaited) return 'ignored';
  const values = { ...keyed, [awaited.key]: value };
  if (later.length === 0 && differingCriteria(saved.values, values, rules).length === 0) {
    settleCard(values);
    return 'matched';
  }
  update({ values });
  return later.length > 0 ? 'keyed' : 'mismatched';
}

export const restartCard = (): void => update({ values: {} });

/** Puts a card whose paper is not at hand at the back of the queue. */
export function skipCard(): void {
  const { queue, skipped } = useVerifying.getState();
  const card = queue.slice(0, 1);
  update({ queue: [...queue.slice(1), ...card], skipped: [...skipped, ...card], values: {} });
}

/** Takes back one value or, with none keyed, the card just verified, correction and all. */
export function undoVerifying(): void {
  const { queue, values, last } = useVerifying.getState();
  const criteria = queue[0] ? rulesOf(currentContest(), queue[0]).criteria : [];
  const keyed = criteria.filter(({ key }) => values[key] !== undefined);
  const lastKey = keyed.at(-1)?.key;
  if (lastKey !== undefined) {
    update({ values: Object.fromEntries(Object.entries(values).filter(([key]) => key !== lastKey)) });
  } else if (last) {
    const { ref, before } = last;
    const undone = cardAt(currentContest(), ref)?.values ?? {};
    editContest((contest) => amendCard(contest, ref, { values: before.values, verified: 'no' }));
    const line = queueAfter(ref, undone, before.values, queue);
    update({ ...line, queue: toFront(ref, line.queue), last: null });
  }
}
