import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { liftRuling } from '../../contest/cards/rulings';
import { describeRuling } from '../../contest/history/wording';
import { rulesOf } from '../../contest/lookup';
import { lowestValue } from '../../contest/rules/rules';
import type { Contest, EntryRef, RuleSet, Ruling } from '../../contest/types';
import { useCorrect } from './useCorrect';

const NO_TURN_IN_EFFECT = 'Scores 0 and takes no place. Any cards are kept, but do not count.';

export const penaltyEffect = (rules: RuleSet): string =>
  `Counts as ${lowestValue(rules)} on every card. The cards stay as the judges wrote them.`;

interface RulingBannerProps {
  readonly box: EntryRef;
  readonly ruling: Ruling;
  readonly contest: Contest;
}

export function RulingBanner({ box, ruling, contest }: RulingBannerProps) {
  const correct = useCorrect();
  const rules = rulesOf(contest, box);
  return (
    <Panel className="gap-2">
      <Text role="heading" variant="title" color="warning">
        {describeRuling(ruling, rules)}
      </Text>
      <Text color="muted">{ruling.kind === 'noTurnIn' ? NO_TURN_IN_EFFECT : penaltyEffect(rules)}</Text>
      {!contest.finalized && (
        <Button
          tone="tonal"
          label="Undo ruling"
          onPress={() => correct('Ruling undone', (current) => liftRuling(current, box, ruling.kind))}
        />
      )}
    </Panel>
  );
}
