import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { describeBox } from '../../contest/entries';
import { judgeOf } from '../../contest/lookup';
import { exact, formatPoints, formatValue, pointsOf } from '../../contest/points';
import { countedCardsPerEntry } from '../../contest/rules/rules';
import type { Contest } from '../../contest/types';
import type { CategoryResult } from '../../scoring/analysis/team';
import { describePenalty, describeReasons, describeRulingCost } from '../../scoring/analysis/wording';
import { type ScoredCard, sumFor } from '../../scoring/entryScore';
import { unplacedReason } from '../../scoring/placingWording';
import { countOf } from '../../text/wording';
import { criterionColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { FigureLine } from './FigureLine';
import { ScoredCardLine } from './ScoredCardLine';

const weighed = (sum: number, weight: number) =>
  `${formatValue(sum)} × ${weight} = ${formatPoints(exact(sum * pointsOf(weight)))}`;

/** An entry's cards, and the arithmetic from them to its total. */
export function EntryWorking({ contest, result }: { readonly contest: Contest; readonly result: CategoryResult }) {
  const navigation = useNavigation();
  const { scheme } = useTheme();
  const { category, rules, entry, score, position } = result;
  const box = { categoryId: category.id, teamId: position.placing.teamId };
  const { criteria } = rules;
  const rulings = [describePenalty(entry, rules), describeRulingCost(result)].filter(Boolean);
  const seatOf = ({ card }: ScoredCard) => (card ? judgeOf(contest, card.judgeId).seat : 0);
  return (
    <Section title={describeBox(contest, box)}>
      <Panel className="gap-2">
        {!score && (
          <Text color="muted">{`Ruled ${unplacedReason(position.placing)}. It scores 0 and takes no place.`}</Text>
        )}
        {rulings.length > 0 && <Note tone="warning">{`${rulings.join('. ')}.`}</Note>}
        {describeReasons(entry).map((reason) => (
          <Note key={reason}>{reason}</Note>
        ))}
        {score && (
          <>
            <Text variant="caption" color="muted">
              {`Cards: ${criteria.map(({ label }) => label.toLowerCase()).join(', ')}`}
            </Text>
            <View role="list" className="gap-2">
              {[...score.cards]
                .sort((a, b) => seatOf(a) - seatOf(b))
                .map((scored, index) => (
                  <ScoredCardLine
                    key={index}
                    contest={contest}
                    rules={rules}
                    scored={scored}
                    isDropped={scored === score.dropped}
                  />
                ))}
            </View>
            <Text variant="caption" color="muted" className="border-t border-hairline pt-2">
              {`Sum of the ${countOf(countedCardsPerEntry(rules), 'counted card')} × weight`}
            </Text>
            {criteria.map(({ key, label, weight }, index) => (
              <FigureLine
                key={key}
                label={label}
                color={criterionColor(scheme, index)}
                figure={weighed(sumFor(score, key).counted, weight)}
              />
            ))}
            <FigureLine isResult label="Total" figure={formatPoints(score.total)} />
          </>
        )}
        <Button tone="tonal" label="Open this box" className="mt-2" onPress={() => navigation.navigate('Box', box)} />
      </Panel>
    </Section>
  );
}
