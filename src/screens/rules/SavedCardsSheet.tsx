import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { seatChoice } from '../../contest/judges/seatChange';
import { rulesOf } from '../../contest/lookup';
import { likelyMatches, sameCriteria, scoredCriteria } from '../../contest/rules/criterionKeys';
import type { Contest, RuleSet } from '../../contest/types';
import type { CardDecisions } from '../../stores/rules/ruleChange';
import { CriterionMatching } from './CriterionMatching';
import { StoppingSeats } from './StoppingSeats';

interface SavedCardsSheetProps {
  readonly contest: Contest;
  /** Null for the contest's own rules. */
  readonly categoryId: string | null;
  readonly rules: RuleSet;
  /** Undefined where the user backs out. */
  readonly onDone: (decisions: CardDecisions | undefined) => void;
}

/** Settles what new rules mean for the cards that are already in. */
export function SavedCardsSheet({ contest, categoryId, rules, onDone }: SavedCardsSheetProps) {
  const [scored] = useState(() => scoredCriteria(contest, categoryId));
  const [matches, setMatches] = useState(() => likelyMatches(scored, rules.criteria));
  const [stopping, setStopping] = useState<readonly number[]>([]);
  const choice = seatChoice(contest, rules.judgesPerEntry, categoryId);
  const entries = new Map([...contest.entries].filter(([id]) => categoryId === null || id === categoryId));
  return (
    <Sheet title="Cards already keyed" onClose={() => onDone(undefined)}>
      <View className="gap-4 px-4">
        {!sameCriteria(rulesOf(contest, { categoryId }), rules) && (
          <CriterionMatching scored={scored} criteria={rules.criteria} matches={matches} onChange={setMatches} />
        )}
        {choice.count > 0 && (
          <StoppingSeats contest={{ ...contest, entries }} {...choice} picked={stopping} onChange={setStopping} />
        )}
        <Button
          label="Continue"
          disabled={stopping.length < choice.count}
          onPress={() => onDone({ matches, stopping })}
        />
      </View>
    </Sheet>
  );
}
