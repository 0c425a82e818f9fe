import { withoutCrew } from '../../contest/crew/crewEdits';
import { contestProgress } from '../../contest/progress';
import { copyName } from '../../contest/setup/copyName';
import type { Contest } from '../../contest/types';
import { editContext } from '../../services/editContext';
import { deviceLocale } from '../../services/locale';
import { formatInstant } from '../../text/calendarDate';
import { countOf } from '../../text/wording';
import { unsavedIn } from '../keying/drafts';
import { unsentWork } from '../phones/contacts';
import { ask } from '../prompts';
import { useContestList } from './contestList';

// For choosing between two copies of one contest.

/** "120 cards, Final, changed May 15, 2027, 2:10 PM". */
export function describeCopy(contest: Contest): string {
  const cards = countOf(contestProgress(contest).stored, 'card');
  return `${cards}${contest.finalized ? ', Final' : ''}, changed ${formatInstant(contest.updatedAt, deviceLocale)}`;
}

/** What must be known before the contest on this device gives way to another copy. */
export function cautionsOn(contest: Contest): string[] {
  const [unsaved, unsent] = [unsavedIn(contest).length, unsentWork(contest)];
  return [
    contest.finalized && 'The copy in use is Final.',
    unsent !== undefined && `The copy in use has ${unsent} that no other phone has.`,
    unsaved > 0 && `The copy in use has ${countOf(unsaved, 'unsaved card')}, which will be set aside with it.`,
  ].filter((caution) => caution !== false);
}

/** Every other id and the draw seed stay, so the copy's results are the same. */
export function copyOf(contest: Contest): Contest {
  const { contests, deleted } = useContestList.getState();
  return {
    ...withoutCrew(contest),
    id: editContext().newId(),
    name: copyName(contest.name, [...contests, ...deleted]),
  };
}

export const askWhichCopy = (
  existing: Contest,
  otherCopy: string,
  consequences: readonly string[],
  { canMerge = false } = {},
) =>
  ask({
    title: `${existing.name} is already on this device`,
    message: [
      `On this device: ${describeCopy(existing)}.`,
      otherCopy,
      '',
      [...cautionsOn(existing), ...consequences].join(' '),
    ].join('\n'),
    choices: [
      ...(canMerge ? [{ label: 'Merge', answer: 'merge' } as const] : []),
      { label: 'Keep both', answer: 'keepBoth', tone: canMerge ? 'tonal' : 'primary' },
      { label: 'Replace', answer: 'replace', tone: 'danger' },
    ],
  });
