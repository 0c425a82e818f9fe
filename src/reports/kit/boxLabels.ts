import { addToGroup } from '../../base/lists';
import { type CoverContent, coverItems, type LabelContent, labelItems } from '../../contest/kit/boxItems';
import type { KitItem } from '../../contest/kit/item';
import type { Destination } from '../../contest/plan/trays';
import { describeSite } from '../../contest/teams/teamDetails';
import type { Contest } from '../../contest/types';
import type { Report, ReportSetting } from '../layout/report';
import { type Label, labelSheets, type LabelStock } from './labelSheets';

const envelopeLabel = ({ team: { name, site }, number }: LabelContent): Label => ({
  main: name,
  lines: [[`No. ${number}`, describeSite(site)].filter(Boolean).join(' · '), 'For the envelope, not a box'],
});

/** By team, for handing out. A label with the team's name leads each set, and those for its boxes have none. */
export function boxLabels(
  contest: Contest,
  setting: ReportSetting,
  items: readonly KitItem<LabelContent>[] = labelItems(contest),
  stock: LabelStock = 'plain',
): Report {
  const byNumber = new Map<number, Label[]>();
  for (const { content } of items) {
    if (!byNumber.has(content.number)) byNumber.set(content.number, [envelopeLabel(content)]);
    addToGroup(byNumber, content.number, { main: content.number, lines: [content.categoryName] });
  }
  const labels = [...byNumber].sort(([a], [b]) => a - b).flatMap(([, set]) => set);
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
