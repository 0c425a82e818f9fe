import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { sheetOf } from '../../contest/entry/place';
import { cursorCard, unsavedCards } from '../../contest/entry/sheet';
import { categoryOf, judgeOf, teamOf } from '../../contest/lookup';
import { categoryProgress, contestProgress, hasGap, isComplete, scoringHasStarted } from '../../contest/progress';
import { describeSeat } from '../../contest/seating';
import type { Contest } from '../../contest/types';
import { countOf, formatCount } from '../../contest/wording';
import { nextUp } from '../../stores/entry/drafts';

interface Step {
  readonly title: string;
  readonly detail: string;
  readonly leadsTo: 'scoring' | 'verifying' | 'results';
}

function scoringStep(contest: Contest): Step | undefined {
  const place = nextUp(contest);
  const { categoryId } = place;
  const sheet = sheetOf(place);
  const unsaved = unsavedCards(sheet);
  if (unsaved.length === 0 && !hasGap(contestProgress(contest))) return undefined;
  const { name } = categoryOf(contest, categoryId);
  const card = sheet && (cursorCard(sheet) ?? unsaved.at(-1));
  if (card && unsaved.length > 0) {
    const title = `${name} · box ${teamOf(contest, card.teamId).turnInNumber}`;
    return { title, detail: `${countOf(unsaved.length, 'card')} not saved yet`, leadsTo: 'scoring' };
  }
  const { counted, expected } = categoryProgress(contest, categoryId);
  const title = card ? `${name} · ${describeSeat(judgeOf(contest, card.judgeId)).toLowerCase()}` : name;
  return { title, detail: `${formatCount(counted)} of ${countOf(expected, 'card')} entered`, leadsTo: 'scoring' };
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
