import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { describeBox, entryOf, isNoTurnIn, isSameBox } from '../../contest/entries';
import { categoryOf, teamOf } from '../../contest/lookup';
import type { Gap } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { countOf } from '../../contest/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { standingsOf } from '../../scoring/standings';
import { ruleNoTurnIn } from '../../stores/rulings';
import { ResultsActions } from './ResultsActions';

interface GapRowProps {
  readonly contest: Contest;
  readonly gap: Gap;
  readonly onRule: () => void;
}

function GapRow({ contest, gap, onRule }: GapRowProps) {
  const navigation = useNavigation();
  const box = describeBox(contest, gap);
  if (isNoTurnIn(entryOf(contest, gap)))
    return <Row title={box} detail="Ruled No turn-in" trailing={<Icon name="block" color="muted" />} />;
  return (
    <Row
      testID="gap"
      title={box}
      detail={`${gap.cards} of ${countOf(contest.rules.judgesPerEntry, 'card')}`}
      onPress={() => navigation.navigate('ScoreEntry', { categoryId: gap.categoryId, teamId: gap.teamId })}
      action={<Chip label="No turn-in" aria-label={`No turn-in: ${box}`} className="mr-1" onPress={onRule} />}
    />
  );
}

export function GapList({ contest }: { readonly contest: Contest }) {
  const attempt = useAttempt();
  const { gaps } = standingsOf(contest);
  // A box that is ruled here keeps its row. Otherwise the next would slide up under a double tap, and be ruled too.
  const [ruled, setRuled] = useState<readonly Gap[]>([]);
  const roundOf = ({ categoryId }: Gap) => contest.categories.indexOf(categoryOf(contest, categoryId));
  const numberOf = ({ teamId }: Gap) => teamOf(contest, teamId).turnInNumber;
  const rows = [...gaps, ...ruled.filter((box) => isNoTurnIn(entryOf(contest, box)))].sort(
    (a, b) => roundOf(a) - roundOf(b) || numberOf(a) - numberOf(b),
  );

  function rule(gap: Gap) {
    setRuled([...ruled.filter((box) => !isSameBox(box, gap)), gap]);
    attempt(() => ruleNoTurnIn(gap));
  }

  return (
    <List
      data={rows}
      keyExtractor={({ categoryId, teamId }) => categoryId + teamId}
      renderItem={({ item }) => <GapRow contest={contest} gap={item} onRule={() => rule(item)} />}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <Card className="flex-row items-center gap-4">
            <Icon name="warning" color="warning" />
            <View className="flex-1">
              <Text role="heading" variant="title">
                {`${countOf(gaps.length, 'entry is', 'entries are')} missing scores`}
              </Text>
              <Text color="muted">Results and PDFs wait for every card. Tap an entry to key its cards.</Text>
            </View>
          </Card>
          <ResultsActions contest={contest} />
        </View>
      }
    />
  );
}
