import type { KitItem } from '../../contest/kit/item';
import { KIT, type KitPart } from '../../contest/kit/parts';
import type { Contest } from '../../contest/types';
import { type Report, type ReportSetting, titleOf } from '../layout/report';
import { boxLabels, coverLabels } from './boxLabels';
import { captainsSheets } from './captainsSheets';
import { deskList } from './deskList';
import { judgesSlips } from './judgesSlips';
import type { LabelStock } from './labelSheets';
import { organizersKey } from './organizersKey';

interface KitOrder {
  readonly part: KitPart;
  /** Some of the part's items. All of them where absent. */
  readonly items?: readonly KitItem[];
  readonly stock?: LabelStock;
}

export const takesStock = (part: KitPart): boolean => part === 'labels' || part === 'covers';

export function kitReport(contest: Contest, setting: ReportSetting, { part, items, stock }: KitOrder): Report {
  const wanted = items && new Set(items);
  const ordered = <Item extends KitItem>(all: readonly Item[]) => all.filter((item) => wanted?.has(item) ?? true);
  const makers: Record<KitPart, () => Report> = {
    slips: () => judgesSlips(contest, setting, ordered(KIT.slips.items(contest))),
    captains: () => captainsSheets(contest, setting, ordered(KIT.captains.items(contest))),
    desk: () => deskList(contest, setting, ordered(KIT.desk.items(contest))),
    labels: () => boxLabels(contest, setting, ordered(KIT.labels.items(contest)), stock),
    covers: () => coverLabels(contest, setting, ordered(KIT.covers.items(contest)), stock),
    key: () => organizersKey(contest, setting, ordered(KIT.key.items(contest))),
  };
  const report = makers[part]();
  const [category, another] = new Set(items?.map((item) => item.category));
  // So that one category's PDF does not take the place of another's.
  return category && !another
    ? { ...report, title: titleOf(contest, `${KIT[part].title} - ${category.name}`) }
    : report;
}
