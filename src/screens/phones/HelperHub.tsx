import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { describeOwnWork } from '../../contest/crew/assignments';
import { leadName, phoneName } from '../../contest/crew/crew';
import { judgedCategories } from '../../contest/lookup';
import { contestProgress, percentComplete } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import { ConflictsRow } from '../conflicts/ConflictsRow';
import { CategoryProgress } from '../scoring/CategoryProgress';
import { NextUp } from '../scoring/NextUp';
import { ThingsToCheck } from '../scoring/ThingsToCheck';
import { ExchangeRow } from './ExchangeRow';

/** A helper's whole contest: scoring, Verify and Exchange. */
export function HelperHub() {
  const navigation = useNavigation();
  const contest = useContest();
  const subtitle = `${phoneName(contest, contest.phoneId)} · ${contest.finalized ? 'Final' : `${percentComplete(contest)}% complete`}`;
  const work = describeOwnWork(contest);
  if (contest.finalized) {
    return (
      <Screen title={contest.name} subtitle={subtitle} help="phones">
        <Note>{`${leadName(contest)} has finalized this contest, and has the results.`}</Note>
        <ExchangeRow contest={contest} />
      </Screen>
    );
  }
  return (
    <Screen title={contest.name} subtitle={subtitle} help="phones">
      {work && <Note>{work}</Note>}
      <NextUp contest={contest} />
      <ConflictsRow contest={contest} />
      <ExchangeRow contest={contest} />
      <ThingsToCheck contest={contest} />
      <Section title="Tap a category for its map of boxes">
        {judgedCategories(contest).map((category) => (
          <CategoryProgress key={category.id} contest={contest} category={category} />
        ))}
      </Section>
      {contestProgress(contest).keyed > 0 && (
        <Button tone="tonal" label="Verify cards" onPress={() => navigation.navigate('Verify')} />
      )}
    </Screen>
  );
}
