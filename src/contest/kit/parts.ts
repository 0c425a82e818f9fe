import { remember } from '../../base/remember';
import type { Contest } from '../types';
import { coverItems, deskItems, keyItems, labelItems } from './boxItems';
import type { KitItem } from './item';
import { captainItems, slipItems } from './trayItems';

export type KitPart = 'slips' | 'captains' | 'desk' | 'labels' | 'covers' | 'key';

interface PartFacts {
  readonly title: string;
  readonly items: (contest: Contest) => readonly KitItem[];
  /** What an item's number counts. */
  readonly numbered?: 'table' | 'number';
}

/** The keys are stored in contests. */
export const KIT = {
  slips: { title: 'Judges’ slips', items: remember(slipItems), numbered: 'table' },
  captains: { title: 'Table captains', items: remember(captainItems), numbered: 'table' },
  desk: { title: 'Desk list', items: remember(deskItems), numbered: undefined },
  labels: { title: 'Box labels', items: remember(labelItems), numbered: 'number' },
  covers: { title: 'Cover labels', items: remember(coverItems), numbered: 'number' },
  key: { title: 'Private key', items: remember(keyItems), numbered: undefined },
} as const satisfies Record<KitPart, PartFacts>;

export const KIT_PARTS = Object.keys(KIT) as KitPart[];

export const itemsOf = (contest: Contest, part: KitPart): readonly KitItem[] => KIT[part].items(contest);

/** The parts that this contest has anything in. */
export const partsOf = (contest: Contest): KitPart[] => KIT_PARTS.filter((part) => itemsOf(contest, part).length > 0);
