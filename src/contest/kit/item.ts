import type { Category, PlannedTray } from '../types';

/** The least of the kit that can be printed again by itself: a tray's slips, one label, or a whole list. */
export interface KitItem<Content = unknown> {
  /** Null for what covers the whole contest. */
  readonly category: Category | null;
  /** All that the paper says. It is out of date once this differs from what was printed. */
  readonly content: Content;
  /** Its table's or its label's number, by which it is named when it is out of date. */
  readonly number?: number;
  /** It has done its job, so a change is no reason to print it again. */
  readonly isUsed: boolean;
  /** The trays whose order it puts on paper. */
  readonly trays?: readonly PlannedTray[];
}
