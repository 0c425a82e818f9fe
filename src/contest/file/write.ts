import { fileName } from '../../text/fileName';
import { storedEntries } from '../entries';
import { packChanges } from '../history/packed';
import { statusOf } from '../progress';
import { detailsOf } from '../teams/teamDetails';
import type { Contest } from '../types';
import { SCHEMA_VERSION } from './schema';

export const contestFileName = (contest: Contest): string => fileName(contest.name, '.bbq.json');

/** The contest file, ready for `JSON.stringify`. */
export function contestAsJson(contest: Contest) {
  const { id: contestId, name, date, createdAt, updatedAt, drawSeed, rules } = contest;
  const { retiredNumbers, kitPrinted, kitParts, doubleBlind, closedTables, crew, divisions, trays } = contest;
  const entries = storedEntries(contest);
  return {
    schemaVersion: SCHEMA_VERSION,
    contest: {
      id: contestId,
      name,
      date,
      status: statusOf(contest),
      createdAt,
      updatedAt,
      drawSeed,
      ruleSetSnapshot: rules,
      retiredNumbers,
      kitPrinted,
      kitParts,
      doubleBlind,
      closedTables,
      crew,
      currency: contest.currency,
      logo: contest.logo,
    },
    categories: contest.categories.map((category, order) => ({ ...category, contestId, order })),
    divisions,
    teams: contest.teams.map((team) => ({ id: team.id, ...detailsOf(team) })),
    contestTeams: contest.teams.map(({ id: teamId, turnInNumber, teamNumber, divisionId, site }) => ({
      contestId,
      teamId,
      turnInNumber,
      teamNumber,
      divisionId,
      site,
    })),
    judges: contest.judges.map((judge) => ({ ...judge, contestId })),
    scoreCards: entries.flatMap(({ categoryId, teamId, entry }) =>
      entry.cards.map((card) => ({
        id: card.id,
        contestId,
        categoryId,
        teamId,
        judgeId: card.judgeId,
        values: card.values,
        // A reader that knows nothing of `surplus` must not count the card either.
        saved: card.saved && !card.surplus,
        verified: card.verified,
        enteredAt: card.enteredAt,
        averaged: card.averaged || undefined,
        surplus: card.surplus || undefined,
        guest: card.guest || undefined,
      })),
    ),
    rulings: entries.flatMap(({ entry, ...ref }) => entry.rulings.map((ruling) => ({ ...ref, ...ruling }))),
    votes: entries.flatMap(({ entry: { count }, ...ref }) => (count === undefined ? [] : { ...ref, count })),
    trays,
    prizes: contest.prizes,
    arrivals: entries.flatMap(({ entry: { arrivedAt }, ...ref }) => (arrivedAt ? { ...ref, arrivedAt } : [])),
    checkedWarnings: entries.flatMap(({ entry, ...ref }) =>
      entry.checked.length > 0 ? [{ ...ref, keys: entry.checked }] : [],
    ),
    changes: packChanges(contest.changes),
    disputed: contest.conflicts?.flatMap(({ changes }) => changes.map(({ id }) => id)).sort(),
  };
}

export const writeContestFile = (contest: Contest): string => JSON.stringify(contestAsJson(contest));
