import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { setRuling } from '../../contest/cardEdits';
import { describeBox } from '../../contest/entries';
import type { Gap } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { countOf } from '../../contest/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { standingsOf } from '../../scoring/standings';
import { editContestWithUndo } from '../../stores/contests';
import { confirm } from '../../stores/prompts';
import { ResultsActions } from './ResultsActions';

/** A box that has cards did reach the judges, so calling it a no turn-in is more likely a slip than a ruling. */
async function ruleNoTurnIn(box: string, gap: Gap): Promise<void> {
  const isSure =
    gap.cards === 0 ||
    (await confirm({
      title: 'Rule No turn-in?',
      message: `${box} already has ${countOf(gap.cards, 'card')}. As a no turn-in it scores 0 and takes no place.`,
      confirmLabel: 'No turn-in',
      tone: 'danger',
    }));
  if (isSure) editContestWithUndo(`${box}: No turn-in`, (contest) => setRuling(contest, gap, { kind: 'noTurnIn' }));
}

function GapRow({ contest, gap }: { readonly contest: Contest; readonly gap: Gap }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const box = describeBox(contest, gap);
  return (
    <Row
      testID="gap"
      title={box}
      detail={`${gap.cards} of ${countOf(contest.rules.judgesPerEntry, 'card')}`}
      onPress={() => navigation.navigate('ScoreEntry', { categoryId: gap.categoryId, teamId: gap.teamId })}
      action={
        <Chip
          label="No turn-in"
          aria-label={`No turn-in: ${box}`}
          className="mr-1"
          onPress={() => attempt(() => ruleNoTurnIn(box, gap))}
        />
      }
    />
  );
}

export function GapList({ contest }: { readonly contest: Contest }) {
  const { gaps } = standingsOf(contest);
  return (
    <List
      data={gaps}
      keyExtractor={({ categoryId, teamId }) => categoryId + teamId}
      renderItem={({ item }) => <GapRow contest={contest} gap={item} />}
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
