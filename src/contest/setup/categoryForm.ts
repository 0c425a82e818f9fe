import { z } from 'zod';

import { numberFrom, sameName, uniqueNameField } from '../fields';
import { findById, takesVotes } from '../lookup';
import { scoringHasStarted } from '../progress';
import { withFittingKeys } from '../rules/criterionKeys';
import { DRAW_STEP, DROPPED_STEP, scorecardOf, timeField, windowMinutes } from '../rules/rules';
import type { Category, Contest, Scorecard, TurnInWindow } from '../types';
import { putCategory, setTurnIn } from './categoryEdits';
import { entrantsOf, setEntrants } from './entrants';

const NOON: TurnInWindow = { time: '12:00', minutesBefore: 5, minutesAfter: 5 };

/** A category as its form holds it. What does not apply is kept, in case the user switches back. */
export function categoryDraft(contest: Contest, categoryId: string) {
  const category = findById(contest.categories, categoryId);
  const { time, minutesBefore, minutesAfter } =
    category?.turnIn ?? contest.categories.findLast(({ turnIn }) => turnIn)?.turnIn ?? NOON;
  return {
    name: category?.name ?? '',
    takesVotes: category !== undefined && takesVotes(category),
    countsForOverall: category?.countsForOverall ?? true,
    acrossDivisions: category?.acrossDivisions ?? false,
    scorecard: category?.scorecard ?? null,
    isTimed: category?.turnIn !== undefined,
    turnIn: { time, minutesBefore: String(minutesBefore), minutesAfter: String(minutesAfter) },
    entrants: entrantsOf(contest, categoryId),
  };
}

type CategoryDraft = ReturnType<typeof categoryDraft>;

/** The contest's scale and judges, with what a dessert is judged on. */
function dessertScorecard({ rules }: Contest): Scorecard {
  const criteria = [
    { key: 'appearance', label: 'Appearance', weight: 1 },
    { key: 'taste', label: 'Taste', weight: 2 },
    { key: 'creativity', label: 'Creativity', weight: 1 },
  ];
  const tieBreakOrder = ['taste', 'creativity', 'appearance', DROPPED_STEP, DRAW_STEP];
  return withFittingKeys({ ...scorecardOf(rules), criteria, tieBreakOrder }, rules);
}

type Suggestion = Pick<CategoryDraft, 'name' | 'takesVotes' | 'countsForOverall' | 'scorecard'>;

/** The usual side categories that the contest does not have yet. */
export const suggestedCategories = (contest: Contest): Suggestion[] =>
  [
    { name: 'Dessert', takesVotes: false, scorecard: dessertScorecard(contest) },
    { name: "People's Choice", takesVotes: true, scorecard: null },
  ]
    .filter(({ name }) => !contest.categories.some((category) => sameName(category.name, name)))
    .map((suggestion) => ({ ...suggestion, countsForOverall: false }));

const typedMinutes = z.string().transform(numberFrom).pipe(windowMinutes);

export const categoryFormSchema = ({ categories }: Contest, id: string) =>
  z
    .custom<CategoryDraft>()
    .transform(({ isTimed, turnIn, ...draft }) => ({ ...draft, ...(isTimed && !draft.takesVotes && { turnIn }) }))
    .pipe(
      z.object({
        name: uniqueNameField(
          categories.filter((other) => other.id !== id),
          'Another category has this name.',
        ),
        takesVotes: z.boolean(),
        countsForOverall: z.boolean(),
        acrossDivisions: z.boolean(),
        scorecard: z.custom<Scorecard>().nullable(),
        turnIn: z.object({ time: timeField, minutesBefore: typedMinutes, minutesAfter: typedMinutes }).optional(),
        entrants: z.array(z.string()),
      }),
    )
    .transform(({ name, takesVotes, scorecard, turnIn, entrants, ...switches }) => {
      const countsForOverall = switches.countsForOverall && !takesVotes;
      const category: Category = {
        id,
        name,
        countsForOverall,
        ...(takesVotes ? { kind: 'votes' } : scorecard && { scorecard }),
        ...(switches.acrossDivisions && !countsForOverall && { acrossDivisions: true }),
        ...(turnIn && { turnIn }),
      };
      return { category, entrants };
    });

export type FilledCategory = z.output<ReturnType<typeof categoryFormSchema>>;

/** Once scoring has started, only the turn-in time and the entrants change. */
export function saveCategory(contest: Contest, { category, entrants }: FilledCategory): Contest {
  const changed = scoringHasStarted(contest)
    ? setTurnIn(contest, category.id, category.turnIn)
    : putCategory(contest, category);
  return setEntrants(changed, category.id, entrants);
}
