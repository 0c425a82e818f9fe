// Finds a contest's own divisions and side categories in a sheet's words.
import type { Contest } from '../../contest/types';
import type { ListTarget } from './types';
import { wordsOf } from './words';

export const targetOf = ({ divisions = [], categories }: Contest): ListTarget => ({
  divisions,
  sideCategories: categories.filter(({ countsForOverall }) => !countsForOverall),
});

const keyOf = (text: string) =>
  ` ${wordsOf(text.slice(0, 1000))} `
    .replace(/ professional(?=s? )/g, ' pro')
    .replace(/ back yard /g, ' backyard ')
    .replace(/(\S\S)s(?= )/g, '$1');

/** Those that the text names. The longest are taken out first, so that "Hot Sauce" does not also name "Sauce". */
export function namedIn<Named extends { readonly name: string }>(text: string, all: readonly Named[]): Named[] {
  if (all.length === 0) return [];
  let rest = keyOf(text);
  const keyed = all.map((each) => ({ each, key: keyOf(each.name).replace(/(\S) (division|category) $/, '$1 ') }));
  return keyed
    .sort((a, b) => b.key.length - a.key.length)
    .flatMap(({ each, key }) => {
      if (!key.trim() || !rest.includes(key)) return [];
      rest = rest.replaceAll(key, ' | ');
      return [each];
    });
}

export const isJust = (text: string, name: string): boolean => keyOf(text) === keyOf(name);

/** The name of the one division that the text means, as in "Pro team entry ($250)", or "Master" for "Master Series". */
export function divisionIn(text: string, { divisions }: ListTarget): string | undefined {
  const named = namedIn(text, divisions);
  const meant = named.length > 0 ? named : divisions.filter(({ name }) => keyOf(name).startsWith(keyOf(text)));
  return meant.length === 1 ? meant[0]?.name : undefined;
}
