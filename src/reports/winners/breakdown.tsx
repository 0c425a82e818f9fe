/** @jsxImportSource preact */
import { remember } from '../../base/remember';
import { formatPoints } from '../../contest/points';
import type { Contest } from '../../contest/types';
import { standingsOf } from '../../scoring/standings';
import { linesOf, widthOf } from '../layout/measure';
import type { Column } from '../layout/table';

/** How an overall total is made up: in columns where they fit, and otherwise in small print under the name. */
export interface Breakdown {
  readonly columns: readonly Column[];
  readonly cellsOf: (teamId: string) => readonly string[];
  readonly lineOf: (teamId: string) => string;
}

export const NO_BREAKDOWN: Breakdown = { columns: [], cellsOf: () => [], lineOf: () => '' };

export const BREAKDOWN_SIZE = 11;
const GUTTER = 14;
const HEAD = { size: 10, lines: 3 };
const LONGEST_LABEL = 24;
const NO_BREAK_SPACE = '\u00a0';

const countingIn = remember((contest: Contest) =>
  standingsOf(contest)
    .categories.filter(({ category }) => category.countsForOverall)
    .map(({ category: { name }, placings }) => ({
      name,
      totals: new Map(placings.flatMap(({ teamId, score }) => (score ? [[teamId, formatPoints(score.total)]] : []))),
      figureWidth: widthOf(formatPoints(Math.max(0, ...placings.map(({ total }) => total))), BREAKDOWN_SIZE),
    })),
);

function shortened(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST_LABEL ? `${letters.slice(0, LONGEST_LABEL - 1).join('')}…` : name;
}

/** `room` is the width that the columns may take. A lone category is the total itself, and so is left out. */
export function breakdownOf(contest: Contest, room: number): Breakdown {
  const categories = countingIn(contest);
  if (categories.length < 2) return NO_BREAKDOWN;
  const words = categories.flatMap(({ name }) => name.split(' ').map((word) => widthOf(word, HEAD.size)));
  const figures = Math.max(...categories.map(({ figureWidth }) => figureWidth));
  const width = Math.floor(Math.min(room / categories.length, Math.max(figures, ...words) + GUTTER));
  const fits = (name: string) => linesOf(name, HEAD.size, width - GUTTER) <= HEAD.lines;
  const figureOf = ({ totals }: (typeof categories)[number], teamId: string) => totals.get(teamId) ?? '–';

  if (width > figures && categories.every(({ name }) => fits(name))) {
    return {
      ...NO_BREAKDOWN,
      columns: categories.map(({ name }) => ({ label: name, width, isFigure: true })),
      cellsOf: (teamId) => categories.map((category) => figureOf(category, teamId)),
    };
  }
  return {
    ...NO_BREAKDOWN,
    lineOf: (teamId) =>
      categories.map((each) => shortened(each.name) + NO_BREAK_SPACE + figureOf(each, teamId)).join(' · '),
  };
}
