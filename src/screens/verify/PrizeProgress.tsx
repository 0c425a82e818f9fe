import { Note } from '../../components/Note';
import type { VerifyPlan } from '../../contest/cards/verification';
import { judgedCategories } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { isFinished } from '../../scoring/standings';

interface PrizeProgressProps {
  readonly contest: Contest;
  readonly plan: VerifyPlan;
  /** How many boxes were put first. None of them is still waiting. */
  readonly boxes: number;
}

/** Says why the card on screen decides no prize. */
export function PrizeProgress({ contest, plan, boxes }: PrizeProgressProps) {
  const isOpen = judgedCategories(contest).some(({ id }) => id === (plan.categoryId ?? id) && !isFinished(contest, id));
  if (boxes === 0)
    return <Note>{isOpen ? 'No places until a category is finished.' : 'No place here is paid or called.'}</Note>;
  return <Note tone="success">{`Prize places ${isOpen ? 'so far ' : ''}are verified. The rest follow.`}</Note>;
}
