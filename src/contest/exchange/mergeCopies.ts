import { digestOf } from '../../base/hash';
import { withDoubts, withUnseenDoubted } from '../conflicts/doubts';
import { blindSetup, underSetup } from '../crew/blindSetup';
import { isNewer, leads } from '../crew/crew';
import { textOf } from '../differences';
import { replayed } from '../history/derive';
import { removalBetween } from '../history/names';
import type { Change } from '../history/types';
import { isComplete } from '../progress';
import type { Contest } from '../types';
import { restatedAgainst } from './alteredFiles';
import { withdrawalsBy } from './olderVersions';
import { checkSameContest, finalRefusal, newTo } from './union';

/** Names what only the other copy's setup has, for the conflicts that its cards will be. */
function namesOnlyIn(other: Contest, own: Contest): Change[] {
  const removal = removalBetween(other, own);
  return removal ? [{ id: digestOf(textOf(removal)), at: other.createdAt, replaces: [], ...removal }] : [];
}

/** The work of two whole copies, under the first one's setup. The same object where the second adds nothing. */
export function mergeCopies(own: Contest, other: Contest): Contest {
  checkSameContest(own, other);
  const inferred = [withdrawalsBy, restatedAgainst].flatMap((infer) => [...infer(own, other), ...infer(other, own)]);
  const arrived = newTo(own, [...other.changes, ...inferred]);
  if (arrived.length === 0) return own;
  if (own.finalized) throw finalRefusal(own);
  const changes = own.changes.concat(newTo(own, namesOnlyIn(other, own)), arrived);
  return withDoubts(replayed({ ...own, changes }), arrived, other);
}

/** The same on a device. One that does not lead takes the later setup, and a helper's copy gains the file's names. */
export function mergeFile(own: Contest, file: Contest): Contest {
  const isFileLater = own.crew && file.crew && isNewer(file.crew, own.crew);
  if (leads(own) || (!own.isHelperCopy && (own.finalized || !isFileLater))) return mergeCopies(own, file);
  const whole = { ...file, phoneId: own.phoneId, copyTag: own.copyTag, finalized: false };
  const setup = isFileLater ? whole : underSetup(whole, blindSetup(own));
  // The file's changes come first, since only they have the reasons for rulings.
  const merged = withUnseenDoubted(replayed({ ...setup, changes: file.changes.concat(newTo(file, own.changes)) }));
  const addsNothing = merged.changes.length === file.changes.length && isComplete(merged);
  return { ...merged, finalized: file.finalized && addsNothing };
}
