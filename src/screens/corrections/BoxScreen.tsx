import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { finalLock } from '../../contest/access';
import { thingsToCheckOn } from '../../contest/checks/thingsToCheck';
import { conflictsOn, disputedJudges } from '../../contest/conflicts/disputed';
import { entryOf, missingCards, tableOfEntry } from '../../contest/entries';
import { categoryOf, rulesOf, takesVotes } from '../../contest/lookup';
import { entryProgress } from '../../contest/progress';
import type { Contest, Entry, EntryRef } from '../../contest/types';
import { describeEntry } from '../../contest/votes/wording';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { deviceLocale } from '../../services/locale';
import { formatClock, onItsOwnClock } from '../../text/clock';
import { countOf, formatCount } from '../../text/wording';
import { ConflictsRow } from '../conflicts/ConflictsRow';
import { BoxActions } from './BoxActions';
import { BoxCards } from './BoxCards';
import { RulingBanner } from './RulingBanner';
import { WarningRow } from './WarningRow';

function summaryOf(contest: Contest, box: EntryRef): string {
  const table = tableOfEntry(contest, box);
  const entry = entryOf(contest, box);
  const { counted, expected } = entryProgress(entry, rulesOf(contest, box));
  const cards = expected > 0 ? `${counted} of ${countOf(expected, 'card')}` : 'No cards needed';
  const arrival = entry.arrivedAt && `Arrived ${formatClock(onItsOwnClock(entry.arrivedAt), deviceLocale)}`;
  return [table !== undefined && `Table ${table}`, cards, arrival].filter(Boolean).join(' · ');
}

const countIn = ({ count }: Entry) => (count === undefined ? 'No count' : `Count: ${formatCount(count)}`);

/** One entry's cards, and every way of putting them right. Like score entry, it never names a box's team. */
export function BoxScreen({ route }: RouteProps<'Box'>) {
  const navigation = useNavigation();
  const contest = useContest();
  const box = { categoryId: route.params.categoryId, teamId: route.params.teamId };
  const entry = entryOf(contest, box);
  const isVote = takesVotes(categoryOf(contest, box.categoryId));
  const warnings = contest.finalized || isVote ? [] : thingsToCheckOn(contest, box);
  const missing = isVote ? 0 : missingCards(entry, rulesOf(contest, box)) - disputedJudges(contest, box).size;
  return (
    <Screen
      title={describeEntry(contest, box)}
      subtitle={isVote ? countIn(entry) : summaryOf(contest, box)}
      help="corrections"
      footer={
        missing > 0 && (
          <Button
            label={`Key ${countOf(missing, 'missing card')}`}
            onPress={() => navigation.navigate('Keying', box)}
          />
        )
      }
    >
      {contest.finalized && <Note>{finalLock().message}</Note>}
      {conflictsOn(contest, box).length > 0 && <ConflictsRow contest={contest} />}
      {entry.rulings.map((ruling) => (
        <RulingBanner key={ruling.kind} box={box} ruling={ruling} contest={contest} />
      ))}
      <BoxCards contest={contest} box={box} warnings={warnings} />
      {warnings.map((warning) => (
        <WarningRow key={warning.key} warning={warning} title={warning.message} />
      ))}
      {!contest.finalized && <BoxActions contest={contest} box={box} />}
    </Screen>
  );
}
