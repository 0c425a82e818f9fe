import { digestOf } from '../../base/hash';
import { addToGroup, groupedBy } from '../../base/lists';
import { remember } from '../../base/remember';
import { countOf, listOf } from '../../text/wording';
import { markPrinted } from '../plan/trays';
import type { Contest } from '../types';
import type { KitItem } from './item';
import { itemsOf, KIT, KIT_PARTS, type KitPart } from './parts';
import { rowsPrinted } from './printedSlips';

// `kitParts` holds the digests of the items that are on paper, under "slips/<category id>" and the like. The bare
// "slips" says that the whole part was printed, so that a category that is added later is missed.

type Printed = Contest['kitParts'];

const slotOf = (part: KitPart, { category }: KitItem) => (category ? `${part}/${category.id}` : part);

/** One of 60 million, which is plenty among a category's labels. There are 4,800 to store at 600 teams. */
const DIGEST_LENGTH = 5;

const DIGEST = new RegExp(`.{${DIGEST_LENGTH}}`, 'g');

const digestFor = remember(({ content }: KitItem) => digestOf(JSON.stringify(content)).slice(-DIGEST_LENGTH));

const digestsBySlot = remember(
  (printed: NonNullable<Printed>) =>
    new Map(Object.entries(printed).map(([slot, digests]) => [slot, new Set(digests.match(DIGEST))])),
);

const onPaper = (printed: Printed, part: KitPart, item: KitItem) =>
  printed && (digestsBySlot(printed).get(slotOf(part, item)) ?? digestsBySlot(printed).get(part));

/** What is still to be used, and differs from what was printed. What was never printed is not out of date. */
export function outOfDate(contest: Contest, part: KitPart, printed = contest.kitParts): KitItem[] {
  if (contest.finalized || !Object.keys(printed ?? {}).some((slot) => slot.startsWith(part))) return [];
  return itemsOf(contest, part).filter(
    (item) => !item.isUsed && onPaper(printed, part, item)?.has(digestFor(item)) === false,
  );
}

/** Notes that these items of the contest went to the printer. It is the same contest where that tells nothing new. */
export function withPrinted(contest: Contest, part: KitPart, items: readonly KitItem[]): Contest {
  const all = itemsOf(contest, part);
  const sent = new Set(items.map(digestFor));
  const trays = items.flatMap((item) => item.trays ?? []);
  const categoryIds = items.flatMap(({ category }) => category?.id ?? []);
  const slots = new Map<string, string[]>(items.map((item) => [slotOf(part, item), []]));
  for (const item of all) {
    const digest = digestFor(item);
    if (sent.has(digest) || onPaper(contest.kitParts, part, item)?.has(digest))
      slots.get(slotOf(part, item))?.push(digest);
  }
  const noted: Record<string, string> = {
    ...(items.length === all.length && { [part]: '' }),
    ...Object.fromEntries([...slots].map(([slot, digests]) => [slot, digests.join('')])),
    ...(part === 'slips' && rowsPrinted(contest, categoryIds, trays)),
  };
  const marked = markPrinted(contest, trays);
  const isKnown = Object.entries(noted).every(([slot, digests]) => contest.kitParts?.[slot] === digests);
  return isKnown && contest.kitPrinted
    ? marked
    : { ...marked, kitPrinted: true, kitParts: { ...contest.kitParts, ...noted } };
}

interface Reprint {
  readonly part: KitPart;
  /** "Judges’ slips". */
  readonly title: string;
  /** "Ribs and Pork, tables 2 and 5". Empty for a part that is not divided. */
  readonly detail: string;
}

const MOST_NAMED = 6;

function describeNumbers(part: KitPart, items: readonly KitItem[]): string {
  const { numbered } = KIT[part];
  const numbers = [...new Set(items.flatMap(({ number }) => number ?? []))];
  if (!numbered || numbers.length === 0) return '';
  if (numbers.length > MOST_NAMED) return countOf(numbers.length, numbered);
  return `${numbered}${numbers.length > 1 ? 's' : ''} ${listOf(numbers)}`;
}

function describeItems(part: KitPart, items: readonly KitItem[]): string {
  const byCategory = groupedBy(items, (item) => item.category?.name ?? '');
  if (byCategory.size > MOST_NAMED) return countOf(byCategory.size, 'category', 'categories');
  const alike = new Map<string, string[]>();
  for (const [name, its] of byCategory) addToGroup(alike, describeNumbers(part, its), name);
  return [...alike].map(([numbers, names]) => [listOf(names), numbers].filter(Boolean).join(', ')).join('; ');
}

/** The printed parts that a change has put out of date, and which of their pages. */
export const reprintsOf = remember((contest: Contest): readonly Reprint[] =>
  KIT_PARTS.flatMap((part) => {
    const items = outOfDate(contest, part);
    return items.length > 0 ? [{ part, title: KIT[part].title, detail: describeItems(part, items) }] : [];
  }),
);

/** "Print again: Judges’ slips and Private key." */
export function describeReprints(contest: Contest): string | undefined {
  const titles = reprintsOf(contest).map(({ title }) => title);
  return titles.length > 0 ? `Print again: ${listOf(titles)}.` : undefined;
}
