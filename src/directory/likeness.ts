import { addToGroup } from '../base/lists';
import { remember } from '../base/remember';
import type { TeamDetails } from '../contest/types';
import { matchKey } from '../text/fold';

// When two sets of details are surely one team. Every look-up takes constant time.

const NOBODY = /^(n\/?a|none|tb[ad]|unknown|[-?.]*)$/;
const FEWEST_DIGITS = 7;

/** What is compared. A detail such as "none" or a ruined phone is blank here, since any team could have it. */
export const keysOf = remember(({ name, phone, email, captainName }: TeamDetails) => {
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

export const haveOneName = (a: TeamDetails, b: TeamDetails): boolean => keysOf(a).name === keysOf(b).name;

export const hasContact = (details: TeamDetails): boolean => CONTACTS.some((field) => keysOf(details)[field]);

/** How many of phone, e-mail and captain agree, the surest first. At 0, one side has none of the three. */
const AGREEMENTS = [3, 2, 1, 0] as const;

const contactsOf = (details: TeamDetails) => CONTACTS.map((field) => keysOf(details)[field]).filter(Boolean);

/** Each way to choose `count` of the contacts, as a key. */
function choicesAmong(contacts: readonly string[], count: number): string[] {
  if (count >= contacts.length) return count === contacts.length ? [contacts.join('\n')] : [];
  if (count <= 1) return count === 0 ? [''] : [...contacts];
  return contacts.map((left) => contacts.filter((each) => each !== left).join('\n'));
}

const onlyKey = (contacts: readonly string[]) => `\n${contacts.join('\n')}`;

/** The teams of one name. They are filed by their contacts only once that name is asked for, as most never are. */
interface Namesakes<Item> {
  readonly unfiled: (readonly [TeamDetails, Item])[];
  filed?: Map<string, Item[]>;
}

/** Finds what is surely the same team: the names match, and a contact agrees or one side has none. */
export function createSameTeamIndex<Item>(isGone: (item: Item) => boolean) {
  const byName = new Map<string, Namesakes<Item>>();
  const passed = new Map<Item[], number>();

  function fileOf(details: TeamDetails): Map<string, Item[]> | undefined {
    const namesakes = byName.get(keysOf(details).name);
    if (!namesakes) return undefined;
    const filed = (namesakes.filed ??= new Map());
    for (const [each, item] of namesakes.unfiled.splice(0)) {
      const contacts = contactsOf(each);
      addToGroup(filed, onlyKey(contacts), item);
      for (const count of AGREEMENTS) for (const key of choicesAmong(contacts, count)) addToGroup(filed, key, item);
    }
    return filed;
  }

  // What is gone stays gone, so it is passed only once, however many teams share the key.
  function firstOf(items: Item[] | undefined): Item | undefined {
    if (!items) return undefined;
    let at = passed.get(items) ?? 0;
    while (at < items.length && isGone(items[at] as Item)) passed.set(items, ++at);
    return items[at];
  }

  function findAt(details: TeamDetails, agreement: number): Item | undefined {
    const filed = fileOf(details);
    if (!filed) return undefined;
    const contacts = contactsOf(details);
    const keys = agreement === 0 && contacts.length > 0 ? [onlyKey([])] : choicesAmong(contacts, agreement);
    return keys.map((key) => firstOf(filed.get(key))).find(Boolean);
  }

  return {
    add(details: TeamDetails, item: Item): void {
      const { name } = keysOf(details);
      const namesakes = byName.get(name) ?? { unfiled: [] };
      namesakes.unfiled.push([details, item]);
      byName.set(name, namesakes);
    },
    findAt,
    /** With these very contacts and no others. */
    findEqual: (details: TeamDetails) => firstOf(fileOf(details)?.get(onlyKey(contactsOf(details)))),
    find: (details: TeamDetails) =>
      AGREEMENTS.reduce<Item | undefined>((found, agreement) => found ?? findAt(details, agreement), undefined),
  };
}
