import { onItsOwnClock, withLocalOffset } from '../../text/clock';
import { NO_TURN_IN, withReason, withRuling } from '../cards/rulings';
import { entryOf, isAbsent, updateEntry, withEntries } from '../entries';
import type { Category, Contest, EditContext, Entry, EntryRef } from '../types';
import { secondsOutside } from './turnInWindow';

/** Among an entry's checked warnings, it says that a person accepted the box outside its window. */
const ACCEPTED = 'arrival outside the window';

/** `undecided` came outside its window, and `ruled` is No turn-in or Disqualified. */
export type DeskState = 'out' | 'in' | 'undecided' | 'ruled';

/** Seconds early (negative) or late. It follows the window, so correcting a wrong time clears the marks. */
export const outsideBy = ({ turnIn }: Category, { arrivedAt }: Entry): number =>
  turnIn && arrivedAt ? secondsOutside(turnIn, onItsOwnClock(arrivedAt)) : 0;

export function deskStateOf(category: Category, entry: Entry): DeskState {
  if (isAbsent(entry)) return 'ruled';
  // A box that has cards reached the judges, whether or not it passed the desk.
  if (entry.arrivedAt === undefined) return entry.cards.length > 0 ? 'in' : 'out';
  return outsideBy(category, entry) === 0 || entry.checked.includes(ACCEPTED) ? 'in' : 'undecided';
}

/** A box keeps the time that it first came, by the desk's clock, so that it is marked alike wherever its file is opened. */
export const checkIn = (contest: Contest, box: EntryRef, { now }: EditContext): Contest =>
  updateEntry(contest, box, (entry) => ({ ...entry, arrivedAt: entry.arrivedAt ?? withLocalOffset(now) }));

const unaccepted = ({ checked }: Entry) => checked.filter((key) => key !== ACCEPTED);

export const undoCheckIn = (contest: Contest, box: EntryRef): Contest =>
  updateEntry(contest, box, (entry) => ({ ...entry, arrivedAt: undefined, checked: unaccepted(entry) }));

const HALF_A_DAY = 12 * 3_600_000;

/** Checked in long ago and never judged, as after a rehearsal. The real box would find its time taken. */
export const isLeftOver = (entry: Entry, now: Date): boolean =>
  entry.arrivedAt !== undefined &&
  entry.cards.length === 0 &&
  !isAbsent(entry) &&
  now.getTime() - Date.parse(entry.arrivedAt) > HALF_A_DAY;

export const acceptBox = (contest: Contest, box: EntryRef): Contest =>
  updateEntry(contest, box, (entry) => ({ ...entry, checked: [...unaccepted(entry), ACCEPTED] }));

const NEVER_CAME = withReason(NO_TURN_IN, 'Not turned in when the desk closed');

export const ruleNeverCame = (contest: Contest, boxes: readonly EntryRef[]): Contest =>
  withEntries(
    contest,
    boxes.map(({ categoryId, teamId }) => {
      const entry = withRuling(entryOf(contest, { categoryId, teamId }), NEVER_CAME);
      return { categoryId, teamId, entry };
    }),
  );
