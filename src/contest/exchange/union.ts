import { Refusal } from '../../base/refusal';
import { findById } from '../lookup';
import type { Change } from '../history/types';
import type { Contest } from '../types';

// Merging is the union of two records, so it can be repeated, in any order and by any route.

export function newTo({ changes }: Contest, offered: readonly Change[]): Change[] {
  const distinct = new Map(offered.map((change) => [change.id, change]));
  return [...distinct.values()].filter(({ id }) => !findById(changes, id));
}

export function checkSameContest(own: Contest, other: Pick<Contest, 'id' | 'name'>): void {
  if (own.id === other.id) return;
  const which = own.name === other.name ? `a different contest called ${other.name}` : other.name;
  throw new Refusal('This is another contest', `It is for ${which}, so it cannot be merged into ${own.name}.`);
}

export const finalRefusal = ({ name }: Contest) =>
  new Refusal(`${name} is final`, 'Nothing can be merged into it. Reopen it from Results first.');
