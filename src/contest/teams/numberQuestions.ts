import type { Contest } from '../types';
import { distinctName } from './namesakes';
import type { NumberKind } from './numberRanges';
import { teamNumbered } from './teamEdits';
import { isRetired, numbersAreOnPaper } from './turnInNumbers';

interface NumberQuestion {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
}

const PAPER_WARNING =
  'Saved cards stay with their teams, but the numbers on boxes and paper cards will no longer match.';

export const shuffleQuestion = (contest: Contest): NumberQuestion | null =>
  numbersAreOnPaper(contest)
    ? { title: 'Shuffle numbers that are on paper?', message: PAPER_WARNING, confirmLabel: 'Shuffle' }
    : null;

/**
 * What to ask before a team takes the number `wanted` in place of `held`, if anything.
 * A team that is being added holds the next free number, which no paper carries yet.
 */
export function numberQuestion(
  contest: Contest,
  wanted: number,
  held: number,
  kind: NumberKind = 'turnInNumber',
): NumberQuestion | null {
  if (wanted === held) return null;
  const holder = teamNumbered(contest, wanted, kind);
  const leavesPaper = numbersAreOnPaper(contest) && (holder ?? teamNumbered(contest, held, kind)) !== undefined;
  const question = (title: string, confirmLabel: string, ...sentences: string[]) => ({
    title,
    confirmLabel,
    message: [...sentences, ...(leavesPaper ? [PAPER_WARNING] : [])].join(' '),
  });
  if (holder) {
    const swap = `${distinctName(contest.teams, holder)} has it, and would become ${held}.`;
    return question(`Number ${wanted} is taken`, 'Swap numbers', swap);
  }
  if (isRetired(contest, wanted)) {
    const risk = `Boxes and paper cards may still carry ${wanted}, and any that do would score for this team.`;
    return question(`Number ${wanted} was used before`, `Use ${wanted}`, risk);
  }
  return leavesPaper ? question(`Change ${held} to ${wanted}?`, 'Change number') : null;
}
