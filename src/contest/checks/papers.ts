import type { KeyedCard } from '../cardEdits';
import { entryOf, isSameBox, keyedCards } from '../entries';
import { remember } from '../remember';
import type { Contest, Entry, EntryRef } from '../types';

/** A box's saved cards that came from paper, with any unsaved ones in their places. */
export function boxPapers(contest: Contest, ref: EntryRef, unsaved: readonly KeyedCard[] = []): KeyedCard[] {
  const { categoryId, teamId } = ref;
  const onBox = unsaved.filter((card) => isSameBox(card, ref));
  const saved = keyedCards(entryOf(contest, ref), contest.rules)
    .filter(({ judgeId }) => !onBox.some((card) => card.judgeId === judgeId))
    .map(({ judgeId, values }) => ({ categoryId, teamId, judgeId, values }));
  return [...saved, ...onBox];
}

const teamsByJudge = remember((byTeam: ReadonlyMap<string, Entry>) => {
  const slips = new Map<string, string[]>();
  byTeam.forEach(({ cards }, teamId) => {
    for (const { judgeId } of cards) {
      const slip = slips.get(judgeId);
      if (slip) slip.push(teamId);
      else slips.set(judgeId, [teamId]);
    }
  });
  return slips;
});

/** The teams whose boxes have a card from this judge in this category: the judge's slip. */
export function slipTeams(contest: Contest, categoryId: string, judgeId: string): readonly string[] {
  const byTeam = contest.entries.get(categoryId);
  return (byTeam && teamsByJudge(byTeam).get(judgeId)) ?? [];
}
