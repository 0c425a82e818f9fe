import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { NOT_ENTERED } from '../../contest/cards/rulings';
import { emptySeats } from '../../contest/cards/slips';
import { describeBox, entryOf } from '../../contest/entries';
import { categoryOf } from '../../contest/lookup';
import { describeGap, type Gap } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { nameInResults } from '../../scoring/placingWording';
import { standingsOf } from '../../scoring/standings';
import { averageLostCards } from '../../stores/cards/lostCards';
import { makeRuling, ruleNoTurnIn } from '../../stores/cards/rulings';
import { countOf, listOf } from '../../text/wording';

interface GapRowProps {
  readonly contest: Contest;
  readonly gap: Gap;
}

const MOST_NAMED = 3;

/** Stands for all of a vote category's missing counts, since they are keyed down one list. */
export function CountsGapRow({ contest, gap: { categoryId } }: GapRowProps) {
  const navigation = useNavigation();
  const missing = standingsOf(contest).gaps.filter((gap) => gap.categoryId === categoryId);
  const teams =
    missing.length > MOST_NAMED
      ? countOf(missing.length, 'team')
      : listOf(missing.map(({ teamId }) => nameInResults(contest, teamId)));
  return (
    <Row
      testID="gap"
      title={categoryOf(contest, categoryId).name}
      detail={`No count for ${teams}`}
      onPress={() => navigation.navigate('Votes', { categoryId })}
    />
  );
}

export function BoxGapRow({ contest, gap }: GapRowProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const ref = { categoryId: gap.categoryId, teamId: gap.teamId };
  const box = describeBox(contest, gap);
  const [empty, ...others] = gap.cards > 0 ? emptySeats(contest, ref) : [];
  const mayNotHaveEntered =
    !categoryOf(contest, gap.categoryId).countsForOverall && entryOf(contest, ref).cards.length === 0;
  const chip = (label: string, onPress: () => unknown) => (
    <Chip label={label} aria-label={`${label}: ${box}`} onPress={() => attempt(onPress)} />
  );
  const noTurnIn = chip('No turn-in', () => ruleNoTurnIn(ref));
  const row = {
    testID: 'gap',
    title: box,
    detail: describeGap(contest, gap),
    onPress: () => navigation.navigate('Keying', ref),
  };
  if (!empty && !mayNotHaveEntered) return <Row {...row} action={<View className="mr-1">{noTurnIn}</View>} />;

  // A box with cards did reach the judges. Which seat's card is lost is asked on the box, unless only one is missing.
  const averageLost = (judgeId: string) =>
    others.length > 0 ? navigation.navigate('Box', ref) : averageLostCards({ ...ref, judgeId }, [gap.teamId]);
  return (
    <View className="rounded-row border border-hairline bg-card pt-1">
      <Row flat {...row} trailing={<Icon name="chevron-right" color="muted" />} />
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        {empty
          ? chip('Lost card', () => averageLost(empty.id))
          : chip('Not entered', () => makeRuling(ref, NOT_ENTERED))}
        {noTurnIn}
      </View>
    </View>
  );
}
