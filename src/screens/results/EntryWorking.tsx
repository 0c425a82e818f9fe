import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { describeBox } from '../../contest/entries';
import { judgeOf } from '../../contest/lookup';
import { formatPoints, pointsOf } from '../../contest/points';
import { countedCardsPerEntry } from '../../contest/rules';
import type { Contest } from '../../contest/types';
import { countOf } from '../../contest/wording';
import type { CategoryResult } from '../../scoring/analysis/team';
import { describePenalty } from '../../scoring/analysis/wording';
import type { ScoredCard } from '../../scoring/entryScore';
import { criterionColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { FigureLine } from './FigureLine';
import { ScoredCardLine } from './ScoredCardLine';

/** An entry's cards, and the arithmetic from them to its total. */
export function EntryWorking({ contest, result }: { readonly contest: Contest; readonly result: CategoryResult }) {
  const navigation = useNavigation();
  const { scheme } = useTheme();
  const { category, entry, score, criteria, position } = result;
  const box = { categoryId: category.id, teamId: position.placing.teamId };
  const penalty = describePenalty(entry, contest.rules);
  const seatOf = ({ card }: ScoredCard) => (card ? judgeOf(contest, card.judgeId).seat : 0);
  return (
    <Section title={describeBox(contest, box)}>
      <Card className="gap-2">
        {penalty && <Note tone="warning">{`${penalty}.`}</Note>}
        {score ? (
          <>
            <Text variant="caption" color="muted">
              {`Cards: ${criteria.map(({ criterion }) => criterion.label.toLowerCase()).join(', ')}`}
            </Text>
            <View role="list" className="gap-2">
              {[...score.cards]
                .sort((a, b) => seatOf(a) - seatOf(b))
                .map((scored, index) => (
                  <ScoredCardLine key={index} contest={contest} scored={scored} isDropped={scored === score.dropped} />
                ))}
            </View>
            <Text variant="caption" color="muted" className="border-t border-hairline pt-2">
              {`Sum of the ${countOf(countedCardsPerEntry(contest.rules), 'counted card')} × weight`}
            </Text>
            {criteria.map(({ criterion: { key, label, weight }, own }, index) => (
              <FigureLine
                key={key}
                label={label}
                color={criterionColor(scheme, index)}
                figure={`${own} × ${weight} = ${formatPoints(own * pointsOf(weight))}`}
              />
            ))}
            <FigureLine isResult label="Total" figure={formatPoints(score.total)} />
          </>
        ) : (
          <Text color="muted">Ruled No turn-in. It scores 0 and takes no place.</Text>
        )}
        <Button tone="tonal" label="Open this box" className="mt-2" onPress={() => navigation.navigate('Box', box)} />
      </Card>
    </Section>
  );
}
