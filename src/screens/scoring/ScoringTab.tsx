import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { takesVotes } from '../../contest/lookup';
import { contestProgress, statusOf } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { useContest } from '../../hooks/useContest';
import { ConflictsRow } from '../conflicts/ConflictsRow';
import { PaperFaults } from '../hub/PaperSteps';
import { SetupChecklist } from '../hub/SetupChecklist';
import { ExchangeRow } from '../phones/ExchangeRow';
import { CategoryProgress } from './CategoryProgress';
import { DeskRow } from './DeskRow';
import { NextUp } from './NextUp';
import { ThingsToCheck } from './ThingsToCheck';

export function ScoringTab() {
  const navigation = useNavigation();
  const contest = useContest();
  // Comparing the plan and the kit reads every box, so the rest of the tab is drawn first.
  const settled = useDeferredValue<Contest | null>(contest, null);
  const { keyed } = contestProgress(contest);
  return (
    <Page>
      <SetupChecklist />
      <NextUp contest={contest} />
      <ConflictsRow contest={contest} />
      {!contest.finalized && <ExchangeRow contest={contest} />}
      {!contest.finalized && <DeskRow contest={contest} />}
      {!contest.finalized && <ThingsToCheck contest={contest} />}
      {settled && statusOf(settled) === 'scoring' && <PaperFaults contest={settled} />}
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
