import { groupedBy } from '../base/lists';
import { remember } from '../base/remember';
import type { TeamDetails } from '../contest/types';
import { fold } from '../text/fold';
import { keysOf } from './likeness';

const SMALL_WORDS = /\b(the|and|bbq|barbecue|barbeque|team)\b|[\s&'".,!-]/g;

/** "The Smoke & Bone BBQ Team" and "Smoke and Bone" come out the same. */
const coreOfName = remember(({ name }: TeamDetails) => fold(name).replace(SMALL_WORDS, ''));

interface Clue {
  readonly reason: string;
  readonly isName?: true;
  /** Blank where the team gives no such clue. */
  readonly keyOf: (details: TeamDetails) => string;
}

/** What a team may share with its double, the strongest first. */
const CLUES: readonly Clue[] = [
  { reason: 'Same name', isName: true, keyOf: (details) => keysOf(details).name },
  { reason: 'Similar name', isName: true, keyOf: coreOfName },
  { reason: 'Same phone', keyOf: (details) => keysOf(details).phone },
  { reason: 'Same e-mail', keyOf: (details) => keysOf(details).email },
  // A first name alone is no clue.
  {
    reason: 'Same captain',
    keyOf: (details) => (details.captainName.includes(' ') ? keysOf(details).captainName : ''),
  },
];

/** A contact that more teams than this share is an organizer's or a sponsor's. */
const MOST_SHARING = 3;

/** Keeps the search linear where thousands of teams have one name. */
const MOST_COMPARED = 8;

export interface Lookalike<Item> {
  readonly item: Item;
  readonly clue: Clue;
}

/** Finds what may be the same team: only the name agrees, or only a contact. Earlier items come first. */
export function findLookalikes<Item>(items: readonly Item[], detailsOf: (item: Item) => TeamDetails) {
  const filedBy = remember(({ keyOf }: Clue) => {
    const filed = groupedBy(items, (item) => keyOf(detailsOf(item)));
    return filed;
  });
  return (details: TeamDetails): Lookalike<Item>[] => {
    const found: Lookalike<Item>[] = [];
    for (const clue of CLUES) {
      const key = clue.keyOf(details);
      const sharing = key ? (filedBy(clue).get(key) ?? []) : [];
      if (!clue.isName && sharing.length > MOST_SHARING) continue;
      for (const item of sharing.slice(0, MOST_COMPARED)) {
        if (!found.some((each) => each.item === item)) found.push({ item, clue });
      }
    }
    return found;
  };
}
