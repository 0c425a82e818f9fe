import { newCard } from '../cards/cardEdits';
import { BLANK_ENTRY, withEntries } from '../entries';
import { BOXES_PER_TABLE } from '../judges/seating';
import { LIMITS } from '../limits';
import { KANSAS_CITY } from '../rules/presets';
import { BLANK_TEAM } from '../teams/teamDetails';
import type { Contest, EditContext, RuleSet } from '../types';
import { newContest } from './newContest';

const FIRST_WORDS =
  'Ember,Hickory,Mesquite,Low Country,Blue Smoke,Iron Pit,Pecan,Sweet Heat,Burnt End,Red Oak,Midnight'.split(',');
const LAST_WORDS = ['Crew', 'Hogs', 'Smokers', 'Barbecue', 'Cooks', 'Pitmasters', 'Kitchen'];

export interface ContestRecipe {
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
  const tables = Array.from({ length: Math.ceil(teams.length / BOXES_PER_TABLE) }, (_, table) =>
    Array.from({ length: rules.judgesPerEntry }, (_, seat) => ({
      id: context.newId(),
      name: '',
      table: table + 1,
      seat: seat + 1,
    })),
  );
  const contest = { ...newContest({ name, date, rules }, context), teams, judges: tables.flat() };

  // Real judges stay near the top of the scale, and agree roughly on each box.
  const best = [...rules.allowedValues].reverse();
  const reach = Math.max(1, best.length / 3.5);
  const scoreNear = (quality: number) =>
    best[Math.min(best.length - 1, Math.floor((quality + random()) * reach * 0.8))] ?? 0;

  const entries = contest.categories.flatMap(({ id: categoryId }, round) =>
    teams.map(({ id: teamId }, index) => {
      const quality = random();
      const cards = (tables[(index + round) % tables.length] ?? []).map((judge) =>
        newCard(judge.id, Object.fromEntries(rules.criteria.map(({ key }) => [key, scoreNear(quality)])), context),
      );
      return { categoryId, teamId, entry: { ...BLANK_ENTRY, cards } };
    }),
  );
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
