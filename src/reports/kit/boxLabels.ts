import { addToGroup } from '../../base/lists';
import {
  type CoverContent,
  coverItems,
  type Destination,
  type LabelContent,
  labelItems,
} from '../../contest/kit/boxItems';
import type { KitItem } from '../../contest/kit/item';
import { teamOf } from '../../contest/lookup';
import { distinctName } from '../../contest/teams/namesakes';
import { inKnownOrder, knownNumber } from '../../contest/teams/numberRanges';
import type { Contest, ContestTeam } from '../../contest/types';
import type { Report, ReportSetting } from '../layout/report';
import { type Label, labelSheets, type LabelStock } from './labelSheets';

const envelopeLabel = (contest: Contest, team: ContestTeam): Label => ({
  main: distinctName(contest.teams, team),
  lines: [
    [`No. ${knownNumber(team)}`, team.site && `Site ${team.site}`].filter(Boolean).join(' · '),
    'For the envelope, not a box',
  ],
});

/** By team, for handing out. A label with the team's name leads each set, and those for its boxes have none. */
export function boxLabels(
  contest: Contest,
  setting: ReportSetting,
  items: readonly KitItem<LabelContent>[] = labelItems(contest),
  stock: LabelStock = 'plain',
): Report {
  const byTeam = new Map<ContestTeam, Label[]>();
  for (const { content } of items) {
    addToGroup(byTeam, teamOf(contest, content.teamId), { main: content.number, lines: [content.categoryName] });
  }
  const labels = inKnownOrder([...byTeam.keys()]).flatMap((team) => [
    envelopeLabel(contest, team),
    ...(byTeam.get(team) ?? []),
  ]);
  return labelSheets(contest, setting, { kind: 'Box labels', stock, batches: [labels] });
}

const describeDestination = ({ table, tray, place }: Destination) =>
  [`Table ${table}`, tray && `tray ${tray}`, `place ${place}`].filter(Boolean).join(', ');

/** By category and turn-in number, for the desk to stick over the number that a box arrives with. */
export function coverLabels(
  contest: Contest,
  setting: ReportSetting,
  items: readonly KitItem<CoverContent>[] = coverItems(contest),
  stock: LabelStock = 'plain',
): Report {
  const byCategory = new Map<unknown, Label[]>();
  for (const { category, content } of items) {
    const { turnInNumber, categoryName, destination } = content;
    const line = [categoryName, destination && describeDestination(destination)].filter(Boolean).join(' · ');
    addToGroup(byCategory, category, { main: turnInNumber, lines: [line] });
  }
  const batches = [...byCategory.values()];
  // A few replacements share a sheet.
  const isFew = items.length < contest.teams.length;
  return labelSheets(contest, setting, { kind: 'Cover labels', stock, batches: isFew ? [batches.flat()] : batches });
}
