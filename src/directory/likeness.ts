import { addToGroup } from '../base/lists';
import { remember } from '../base/remember';
import type { TeamDetails } from '../contest/types';
import { fold, matchKey } from '../text/fold';

// When two sets of details are one team, and when they only may be. Every look-up takes constant time.

const SMALL_WORDS = /\b(the|and|bbq|barbecue|barbeque|team)\b|[\s&'".,!-]/g;
const NOBODY = /^(n\/?a|none|tb[ad]|unknown|[-?.]*)$/;
const FEWEST_DIGITS = 7;

/** What is compared. A detail such as "none" or a ruined phone is blank here, since any team could have it. */
const keysOf = remember(({ name, phone, email, captainName }: TeamDetails) => {
  const digits = /e\+/i.test(phone) ? '' : phone.replace(/\D/g, '');
  const captain = matchKey(captainName);
  return {
    name: matchKey(name),
    phone: digits.length >= FEWEST_DIGITS ? digits : '',
    email: email.includes('@') ? email.toLowerCase() : '',
    captainName: NOBODY.test(captain) ? '' : captain,
  };
});

const CONTACTS = ['phone', 'email', 'captainName'] as const;

type Contact = (typeof CONTACTS)[number];

export const haveOneName = (a: TeamDetails, b: TeamDetails): boolean => keysOf(a).name === keysOf(b).name;

export const hasContact = (details: TeamDetails): boolean => CONTACTS.some((field) => keysOf(details)[field]);

/** How many of phone, e-mail and captain agree, the surest first. At 0, one side has none of the three. */
const AGREEMENTS = [3, 2, 1, 0] as const;

/** The name with each choice among the contacts, by how many are chosen. */
const choicesOf = remember((details: TeamDetails) => {
  const keys = keysOf(details);
  const bySize: string[][] = [[keys.name], [], [], []];
  for (const field of CONTACTS.filter((each) => keys[each])) {
    for (const size of [2, 1, 0])
      bySize[size + 1]?.push(...(bySize[size] ?? []).map((key) => `${key}\n${keys[field]}`));
  }
  return bySize;
});

/** The name with these very contacts and no others. */
const onlyKey = (details: TeamDetails, contacts: readonly Contact[] = CONTACTS) =>
  [keysOf(details).name, '', ...contacts.map((field) => keysOf(details)[field]).filter(Boolean)].join('\n');

/** Finds what is surely the same team: the names match, and a contact agrees or one side has none. */
export function createSameTeamIndex<Item>(isGone: (item: Item) => boolean = () => false) {
  const filed = new Map<string, Item[]>();
  const passed = new Map<string, number>();

  // What is gone stays gone, so it is passed only once, however many teams share the key.
  function firstUnder(key: string): Item | undefined {
    const items = filed.get(key) ?? [];
    let at = passed.get(key) ?? 0;
    while (at < items.length && isGone(items[at] as Item)) passed.set(key, ++at);
    return items[at];
  }

  function findAt(details: TeamDetails, agreement: number): Item | undefined {
    const keys = agreement === 0 && hasContact(details) ? [onlyKey(details, [])] : choicesOf(details)[agreement];
    return keys?.map(firstUnder).find(Boolean);
  }

  return {
    add(details: TeamDetails, item: Item): void {
      for (const keys of choicesOf(details)) for (const key of keys) addToGroup(filed, key, item);
      addToGroup(filed, onlyKey(details), item);
    },
    findAt,
    findEqual: (details: TeamDetails) => firstUnder(onlyKey(details)),
    find: (details: TeamDetails) =>
      AGREEMENTS.reduce<Item | undefined>((found, agreement) => found ?? findAt(details, agreement), undefined),
  };
}

export interface Clue {
  readonly reason: string;
  readonly key: string;
  readonly isName: boolean;
}

/** What a team may share with its double, the strongest first. */
export const cluesOf = remember((details: TeamDetails): Clue[] => {
  const { name, phone, email, captainName } = keysOf(details);
  // "The Smoke & Bone BBQ Team" and "Smoke and Bone" come out the same.
  const core = fold(details.name).replace(SMALL_WORDS, '') || name;
  const clues = [
    ['Same name', name, true],
    ['Similar name', core, true],
    ['Same phone', phone, false],
    ['Same e-mail', email, false],
    // A first name alone is no clue.
    ['Same captain', details.captainName.includes(' ') ? captainName : '', false],
  ] as const;
  return clues.filter(([, key]) => key).map(([reason, key, isName]) => ({ reason, key: reason + key, isName }));
});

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
  const filed = new Map<string, Item[]>();
  for (const item of items) for (const { key } of cluesOf(detailsOf(item))) addToGroup(filed, key, item);
  return (details: TeamDetails): Lookalike<Item>[] => {
    const found = new Map<Item, Clue>();
    for (const clue of cluesOf(details)) {
      const sharing = filed.get(clue.key) ?? [];
      if (!clue.isName && sharing.length > MOST_SHARING) continue;
      for (const item of sharing.slice(0, MOST_COMPARED)) if (!found.has(item)) found.set(item, clue);
    }
    return [...found].map(([item, clue]) => ({ item, clue }));
  };
}
