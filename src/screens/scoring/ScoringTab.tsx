import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { takesVotes } from '../../contest/lookup';
import { contestProgress } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import { SetupChecklist } from '../hub/SetupChecklist';
import { CategoryProgress } from './CategoryProgress';
import { DeskRow } from './DeskRow';
import { NextUp } from './NextUp';
import { ThingsToCheck } from './ThingsToCheck';

export function ScoringTab() {
  const navigation = useNavigation();
  const contest = useContest();
  const { keyed } = contestProgress(contest);
  return (
    <Page>
      <SetupChecklist />
      <NextUp contest={contest} />
      {!contest.finalized && <DeskRow contest={contest} />}
      {!contest.finalized && <ThingsToCheck contest={contest} />}
      {contest.teams.length > 0 && (
        <Section
          title={
            contest.categories.some(takesVotes)
              ? 'Tap a category for its boxes or votes'
              : 'Tap a category for its map of boxes'
          }
        >
          {contest.categories.map((category) => (
            <CategoryProgress key={category.id} contest={contest} category={category} />
          ))}
        </Section>
      )}
      {keyed > 0 && <Button tone="tonal" label="Verify cards" onPress={() => navigation.navigate('Verify')} />}
      {contest.changes.length > 0 && (
        <Button tone="plain" icon="history" label="History" onPress={() => navigation.navigate('History')} />
      )}
    </Page>
  );
}
