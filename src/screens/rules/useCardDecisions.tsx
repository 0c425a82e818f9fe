import { useState } from 'react';

import type { Contest, RuleSet } from '../../contest/types';
import { type CardDecisions, needsDecisions } from '../../stores/rules/ruleChange';
import { SavedCardsSheet } from './SavedCardsSheet';

type Decided = Partial<CardDecisions> | undefined;

/** `decide` asks what new rules mean for the cards that are in, by way of `sheet`. Undefined where the user backs out. */
export function useCardDecisions(contest: Contest, categoryId: string | null) {
  const [open, setOpen] = useState<{ rules: RuleSet; settle: (decided: Decided) => void }>();
  async function decide(rules: RuleSet): Promise<Decided> {
    if (!needsDecisions(contest, rules, categoryId)) return {};
    const decided = await new Promise<Decided>((settle) => setOpen({ rules, settle }));
    setOpen(undefined);
    return decided;
  }
  const sheet = open && (
    <SavedCardsSheet contest={contest} categoryId={categoryId} rules={open.rules} onDone={open.settle} />
  );
  return { decide, sheet };
}
