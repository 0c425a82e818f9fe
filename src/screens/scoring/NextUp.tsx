import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { cursorCard, unsavedCards } from '../../contest/entry/sheet';
import { categoryOf, teamOf } from '../../contest/lookup';
import { categoryProgress, contestProgress, isComplete, scoringHasStarted } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { countOf, formatCount } from '../../contest/wording';
import { nextUp } from '../../stores/entry/drafts';

interface Step {
  readonly title: string;
  readonly detail: string;
  readonly leadsTo: 'scoring' | 'verifying' | 'results';
}

function scoringStep(contest: Contest): Step | undefined {
  const { categoryId, draft } = nextUp(contest);
  if (categoryId === undefined) return undefined;
  const { name } = categoryOf(contest, categoryId);
  const unsaved = unsavedCards(draft);
  const card = draft && (cursorCard(draft) ?? unsaved.at(-1));
  if (card) {
    const title = `${name} · box ${teamOf(contest, card.teamId).turnInNumber}`;
    return { title, detail: `${countOf(unsaved.length, 'card')} not saved yet`, leadsTo: 'scoring' };
  }
  const { counted, expected } = categoryProgress(contest, categoryId);
  return { title: name, detail: `${formatCount(counted)} of ${countOf(expected, 'card')} entered`, leadsTo: 'scoring' };
}

function closingStep(contest: Contest): Step {
  if (contest.finalized) return { title: 'Awards', detail: 'The contest is final.', leadsTo: 'results' };
  if (!isComplete(contest))
    return { title: 'Scoring', detail: 'Add teams, judges and categories first.', leadsTo: 'scoring' };
  const { keyed, verified } = contestProgress(contest);
  if (verified === keyed) return { title: 'Results', detail: 'Every card is in and verified.', leadsTo: 'results' };
  const detail = `Every card is in. ${formatCount(verified)} of ${formatCount(keyed)} checked against the paper.`;
  return { title: 'Verifying', detail, leadsTo: 'verifying' };
}

export function NextUp({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const { title, detail, leadsTo } = (!contest.finalized && scoringStep(contest)) || closingStep(contest);
  return (
    <Card>
      <Text variant="caption" color="muted">
        Next up
      </Text>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="muted" className="pb-3">
        {detail}
      </Text>
      {leadsTo === 'verifying' && <Button label="Continue verifying" onPress={() => navigation.navigate('Verify')} />}
      {leadsTo === 'results' && (
        <Button label="See results" onPress={() => navigation.navigate('Hub', { screen: 'Results' })} />
      )}
      {!contest.finalized && (
        <Button
          testID="continue-scoring"
          tone={leadsTo === 'scoring' ? 'primary' : 'plain'}
          label={scoringHasStarted(contest) ? 'Continue scoring' : 'Start scoring'}
          onPress={() => navigation.navigate('ScoreEntry')}
        />
      )}
    </Card>
  );
}
