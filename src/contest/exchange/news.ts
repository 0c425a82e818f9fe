import { countOf, formatCount } from '../../text/wording';
import { conflictsOf, isInConflict } from '../conflicts/disputed';
import { isNewer, leads } from '../crew/crew';
import { textOf } from '../differences';
import { cardAt, storedEntries } from '../entries';
import type { Card, CardRef, Contest } from '../types';

const cardsIn = (contest: Contest | null): (CardRef & { card: Card })[] =>
  (contest ? storedEntries(contest) : []).flatMap(({ categoryId, teamId, entry }) =>
    entry.cards.map((card) => ({ categoryId, teamId, judgeId: card.judgeId, card })),
  );

const followedSetup = ({ crew }: Contest, after: Contest) =>
  crew && after.crew && !leads(after) && isNewer(after.crew, crew);

/** What a merge brought: "144 new cards, 36 verified, 2 to settle". */
export function describeMerge(before: Contest | null, after: Contest): string {
  const counts = { added: 0, changed: 0, verified: 0 };
  for (const { card, ...ref } of cardsIn(after)) {
    const was = before && cardAt(before, ref);
    if (!was) counts.added += 1;
    else if (was.values !== card.values && textOf(was.values) !== textOf(card.values)) counts.changed += 1;
    if (was?.verified === 'no' && card.verified !== 'no') counts.verified += 1;
  }
  const removed = cardsIn(before).filter((ref) => !cardAt(after, ref) && !isInConflict(after, ref)).length;
  const others = [
    [counts.changed, 'changed'],
    [removed, 'removed'],
    [counts.verified, 'verified'],
    [conflictsOf(after).length, 'to settle'],
  ] as const;
  return [
    counts.added > 0 ? countOf(counts.added, 'new card') : 'No new cards',
    ...others.filter(([count]) => count > 0).map(([count, what]) => `${formatCount(count)} ${what}`),
    ...(before && followedSetup(before, after) ? ['setup updated'] : []),
  ].join(', ');
}
