import { newCard } from '../cards/cardEdits';
import { BLANK_ENTRY, withEntries } from '../entries';
import { BOXES_PER_TABLE } from '../judges/seating';
import { LIMITS } from '../limits';
import { rulesOf, takesVotes } from '../lookup';
import { KANSAS_CITY } from '../rules/presets';
import { valuesFor } from '../rules/scale';
import { seatsPerTable } from '../rules/seats';
import { BLANK_TEAM } from '../teams/teamDetails';
import type { Contest, EditContext, RuleSet } from '../types';
import { newContest } from './newContest';

const FIRST_WORDS =
  'Ember,Hickory,Mesquite,Low Country,Blue Smoke,Iron Pit,Pecan,Sweet Heat,Burnt End,Red Oak,Midnight'.split(',');
const LAST_WORDS = ['Crew', 'Hogs', 'Smokers', 'Barbecue', 'Cooks', 'Pitmasters', 'Kitchen'];
const MOST_VOTES = 40;

interface ContestRecipe {
  readonly name: string;
  readonly date: string;
  readonly teams: number;
  readonly rules?: RuleSet;
  /** Numbers from 0 up to 1, which decide the scores. */
  readonly random: () => number;
}

function inventedName(index: number): string {
  const round = Math.floor(index / (FIRST_WORDS.length * LAST_WORDS.length));
  const name = `${FIRST_WORDS[index % FIRST_WORDS.length]} ${LAST_WORDS[index % LAST_WORDS.length]}`;
  return round === 0 ? name : `${name} ${round + 1}`;
}

/** A whole scored contest of invented teams, for the sample, the tests and the benchmarks. */
export function generateContest(recipe: ContestRecipe, context: EditContext): Contest {
  const { name, date, rules = KANSAS_CITY, random } = recipe;
  const teams = Array.from({ length: recipe.teams }, (_, index) => {
    const id = context.newId();
    return { ...BLANK_TEAM, id, directoryId: id, revision: 0, name: inventedName(index), turnInNumber: 101 + index };
  });
  const seats = seatsPerTable({ rules, categories: rules.defaultCategories });
  const tables = Array.from({ length: Math.ceil(teams.length / BOXES_PER_TABLE) }, (_, table) =>
    Array.from({ length: seats }, (_, seat) => ({ id: context.newId(), name: '', table: table + 1, seat: seat + 1 })),
  );
  const contest = { ...newContest({ name, date, rules }, context), teams, judges: tables.flat() };

  // Real judges stay near the top of the scale, and agree roughly on each box.
  const scoreNear = (quality: number, values: readonly number[]) => {
    const reach = Math.max(1, values.length / 3.5);
    return values.at(-1 - Math.min(values.length - 1, Math.floor((quality + random()) * reach * 0.8))) ?? 0;
  };

  const entries = contest.categories.flatMap((category, round) => {
    const categoryId = category.id;
    const own = rulesOf(contest, { categoryId });
    return teams.map(({ id: teamId }, index) => {
      const quality = random();
      if (takesVotes(category))
        return { categoryId, teamId, entry: { ...BLANK_ENTRY, count: Math.floor(quality * MOST_VOTES) } };
      const values = () =>
        Object.fromEntries(own.criteria.map(({ key }) => [key, scoreNear(quality, valuesFor(own, key))]));
      const judges = (tables[(index + round) % tables.length] ?? []).slice(0, own.judgesPerEntry);
      return {
        categoryId,
        teamId,
        entry: { ...BLANK_ENTRY, cards: judges.map(({ id }) => newCard(id, values(), context)) },
      };
    });
  });
  return withEntries(contest, entries);
}

/** As many teams as free use allows, with only the last box left to score. */
export function sampleContest(date: string, random: () => number, context: EditContext): Contest {
  const contest = generateContest({ name: 'Sample contest', date, teams: LIMITS.freeTeams, random }, context);
  const lastBox = contest.categories
    .flatMap(({ id: categoryId }) =>
      contest.teams.map(({ id: teamId }) => ({ categoryId, teamId, entry: BLANK_ENTRY })),
    )
    .slice(-1);
  return withEntries(contest, lastBox);
}
