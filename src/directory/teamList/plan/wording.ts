import { findById } from '../../../contest/lookup';
import { knownKind, NUMBER_LABELS } from '../../../contest/teams/numberRanges';
import { DETAIL_LABELS } from '../../../contest/teams/teamDetails';
import type { Contest } from '../../../contest/types';
import { countOf, formatCount, listOf } from '../../../text/wording';
import { quoted } from '../../detailsWording';
import type { Aspect, Candidate, ImportPlan, Outcome, PlannedChange } from './types';
import { categoryIdIn, isDetail, NO } from './values';

function labelOf(aspect: Aspect, contest?: Contest): string {
  if (isDetail(aspect)) return DETAIL_LABELS[aspect];
  if (aspect === 'number') return NUMBER_LABELS[contest ? knownKind(contest) : 'turnInNumber'];
  if (aspect === 'division') return 'Division';
  if (aspect === 'site') return 'Site';
  return findById(contest?.categories ?? [], categoryIdIn(aspect) ?? '')?.name ?? 'Category';
}

/** "Phone: “(816) 555-0100” to “(816) 555-0101”". */
export function describeChange({ aspect, before, after }: PlannedChange, region: string, contest?: Contest): string {
  if (aspect === 'hidden') return 'Comes back from the hidden teams';
  const label = labelOf(aspect, contest);
  if (categoryIdIn(aspect)) return `${label}: ${after === NO ? 'not entered' : 'entered'}`;
  const shown = (value: string) => quoted(aspect, value, region);
  if (aspect === 'notes' && after.startsWith(before))
    return `${label}: adds ${shown(after.slice(before.length).trim())}`;
  return before ? `${label}: ${shown(before)} to ${shown(after)}` : `${label}: ${shown(after)}`;
}

export const whereIs = ({ match }: Candidate): string =>
  typeof match === 'number' ? `row ${match}` : 'in the directory';

/** How the preview counts the outcomes. */
export const TALLIES = {
  new: ['new', 'unsure'],
  updated: ['updated'],
  unchanged: ['unchanged'],
  skipped: ['skipped', 'repeat'],
} as const satisfies Record<string, readonly Outcome[]>;

export type Tally = keyof typeof TALLIES;

export const isIn = (tally: Tally, outcome: Outcome): boolean => TALLIES[tally].some((each) => each === outcome);

export const countIn = ({ rows }: ImportPlan, tally: Tally): number =>
  rows.filter(({ outcome }) => isIn(tally, outcome)).length;

export const droppedCount = ({ absent }: ImportPlan): number => absent.filter(({ dropped }) => dropped).length;

/** "Imported 40 teams into the contest, with 3 updated and 2 dropped". */
export function describeImport(plan: ImportPlan, into: 'contest' | 'directory'): string {
  const besides = [
    [countIn(plan, 'updated'), 'updated'],
    [into === 'contest' ? droppedCount(plan) : 0, 'dropped'],
  ] as const;
  const parts = besides.filter(([count]) => count > 0).map(([count, what]) => `${formatCount(count)} ${what}`);
  return `Imported ${countOf(plan.teams.length, 'team')} into the ${into}${parts.length > 0 ? `, with ${listOf(parts)}` : ''}`;
}
