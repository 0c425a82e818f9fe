import { isComplete } from './progress';
import { Refusal } from './refusal';
import type { Contest } from './types';

export function finalize(contest: Contest): Contest {
  if (!isComplete(contest)) throw new Refusal("This contest can't be finalized", 'Scores are still missing.');
  return { ...contest, finalized: true };
}

export const reopen = (contest: Contest): Contest => ({ ...contest, finalized: false });
