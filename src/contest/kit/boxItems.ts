import { entryOf, isAbsent, isEntered } from '../entries';
import { divisionOf, judgedCategories } from '../lookup';
import { isScored } from '../plan/planTables';
import { type Destination, destinationOf, hasPlan, placeOf, traysOf } from '../plan/trays';
import { distinctName } from '../teams/namesakes';
import { inKnownOrder, knownNumber } from '../teams/numberRanges';
import type { Category, Contest, ContestTeam, Entry, TurnInWindow } from '../types';
import type { KitItem } from './item';

/** It goes to a team, so it holds no hidden number. */
export interface LabelContent {
  /** For the envelope. */
  readonly team: Pick<ContestTeam, 'id' | 'name' | 'site'>;
  readonly number: number;
  readonly categoryName: string;
}

/** Judges see it, so it holds no number that a team knows, unless there is only the one. */
export interface CoverContent {
  readonly turnInNumber: number;
  readonly categoryName: string;
  readonly destination?: Destination;
}

export interface DeskRow extends Omit<CoverContent, 'categoryName'> {
  readonly arriving: number;
  readonly isStruck: boolean;
}

export interface DeskContent {
  readonly categoryName: string;
  readonly turnIn?: TurnInWindow;
  readonly rows: readonly DeskRow[];
}

export interface KeyRow extends Pick<ContestTeam, 'id' | 'name' | 'turnInNumber' | 'teamNumber' | 'site'> {
  readonly division?: string;
}

const boxesOf = (contest: Contest, { id: categoryId }: Category, teams: readonly ContestTeam[]) =>
  teams
    .map((team) => ({ team, entry: entryOf(contest, { categoryId, teamId: team.id }) }))
    .filter(({ entry }) => isEntered(entry));

const hasCome = ({ cards, arrivedAt }: Entry) => cards.length > 0 || arrivedAt !== undefined;

function labelsFor<Content>(
  contest: Contest,
  teams: readonly ContestTeam[],
  label: (team: ContestTeam, category: Category) => Pick<KitItem<Content>, 'number' | 'content' | 'trays'>,
): KitItem<Content>[] {
  return judgedCategories(contest).flatMap((category) =>
    boxesOf(contest, category, teams)
      .filter(({ entry }) => !isAbsent(entry))
      .map(({ team, entry }) => ({ category, isUsed: hasCome(entry), ...label(team, category) })),
  );
}

export const labelItems = (contest: Contest): KitItem<LabelContent>[] =>
  labelsFor(contest, inKnownOrder(contest.teams), (team, { name: categoryName }) => ({
    number: knownNumber(team),
    content: {
      team: { id: team.id, name: distinctName(contest.teams, team), site: team.site },
      number: knownNumber(team),
      categoryName,
    },
  }));

/** A desk has nothing to look up unless numbers are covered or tables are planned. */
const deskHasWork = (contest: Contest) => contest.doubleBlind === true || hasPlan(contest);

export const coverItems = (contest: Contest): KitItem<CoverContent>[] =>
  labelsFor(contest, deskHasWork(contest) ? contest.teams : [], ({ id: teamId, turnInNumber }, category) => {
    const box = { categoryId: category.id, teamId };
    const tray = placeOf(contest, box)?.tray;
    const content = { turnInNumber, categoryName: category.name, destination: destinationOf(contest, box) };
    return { number: turnInNumber, content, trays: tray && [tray] };
  });

export function deskItems(contest: Contest): KitItem<DeskContent>[] {
  const teams = deskHasWork(contest) ? inKnownOrder(contest.teams) : [];
  return judgedCategories(contest).flatMap((category) => {
    const boxes = boxesOf(contest, category, teams);
    const rows = boxes.map(({ team, entry }) => ({
      arriving: knownNumber(team),
      turnInNumber: team.turnInNumber,
      destination: destinationOf(contest, { categoryId: category.id, teamId: team.id }),
      isStruck: isAbsent(entry),
    }));
    const isUsed = isScored(contest, category.id) || boxes.every(({ entry }) => hasCome(entry) || isAbsent(entry));
    const content = { categoryName: category.name, turnIn: category.turnIn, rows };
    return rows.length > 0 ? [{ category, content, isUsed, trays: traysOf(contest, category.id) }] : [];
  });
}

export function keyItems(contest: Contest): KitItem<readonly KeyRow[]>[] {
  const content = contest.teams.map((team) => {
    const { id, turnInNumber, teamNumber, site } = team;
    const name = distinctName(contest.teams, team);
    return { id, name, turnInNumber, teamNumber, site, division: divisionOf(contest, team)?.name };
  });
  return content.length > 0 ? [{ category: null, content, isUsed: false }] : [];
}
