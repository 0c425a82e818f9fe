import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { leads } from '../../contest/crew/crew';
import { describeSeat } from '../../contest/judges/seating';
import { cursorCard, unsavedCards } from '../../contest/keying/batch';
import { batchOf } from '../../contest/keying/place';
import { categoryOf, judgedCategories, judgeOf, takesVotes, teamOf } from '../../contest/lookup';
import { categoryProgress, contestProgress, hasGap, isComplete, statusOf } from '../../contest/progress';
import type { Category, Contest } from '../../contest/types';
import { nextUp } from '../../stores/keying/drafts';
import { countOf, formatCount } from '../../text/wording';
import { WayOn } from '../verify/WayOn';

interface Step {
  readonly title: string;
  readonly detail: string;
  readonly leadsTo: 'scoring' | 'votes' | 'verifying' | 'results' | 'handOver';
}

function scoringStep(contest: Contest): Step | undefined {
  if (judgedCategories(contest).length === 0) return undefined;
  const place = nextUp(contest);
  const { categoryId } = place;
  const batch = batchOf(place);
  const unsaved = unsavedCards(batch);
  const all = contestProgress(contest);
  if (unsaved.length === 0 && all.counted === all.expected) return undefined;
  const { name } = categoryOf(contest, categoryId);
  const card = batch && (cursorCard(batch) ?? unsaved.at(-1));
  if (card && unsaved.length > 0) {
    const title = `${name} · box ${teamOf(contest, card.teamId).turnInNumber}`;
    return { title, detail: `${countOf(unsaved.length, 'card')} not saved yet`, leadsTo: 'scoring' };
  }
  const { counted, expected } = categoryProgress(contest, categoryId);
  const title = card ? `${name} · ${describeSeat(judgeOf(contest, card.judgeId)).toLowerCase()}` : name;
  return { title, detail: `${formatCount(counted)} of ${countOf(expected, 'card')} entered`, leadsTo: 'scoring' };
}

function votingStep(contest: Contest, vote: Category | undefined): Step | undefined {
  if (!vote) return undefined;
  const { votesIn, votesDue } = categoryProgress(contest, vote.id);
  const detail = `${formatCount(votesIn)} of ${countOf(votesDue, 'team')} counted`;
  return votesIn < votesDue ? { title: vote.name, detail, leadsTo: 'votes' } : undefined;
}

function closingStep(contest: Contest): Step {
  if (contest.finalized) return { title: 'Awards', detail: 'The contest is final.', leadsTo: 'results' };
  if (contest.conflicts)
    return { title: 'Conflicts', detail: 'Every card is in, but the phones disagree.', leadsTo: 'handOver' };
  const { keyed, verified } = contestProgress(contest);
  if (contest.isHelperCopy && verified === keyed) {
    return {
      title: 'Exchange',
      detail: 'Every card here is verified. The lead phone has the results.',
      leadsTo: 'handOver',
    };
  }
  if (!isComplete(contest) && !contest.isHelperCopy)
    return { title: 'Scoring', detail: 'Add teams, judges and categories first.', leadsTo: 'scoring' };
  if (keyed === 0) return { title: 'Results', detail: 'Nothing is missing.', leadsTo: 'results' };
  if (verified === keyed) return { title: 'Results', detail: 'Every card is in and verified.', leadsTo: 'results' };
  const detail = `Every card is in. ${formatCount(verified)} of ${formatCount(keyed)} checked against the paper.`;
  return { title: 'Verifying', detail, leadsTo: 'verifying' };
}

export function NextUp({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const votes = leads(contest) ? contest.categories.filter(takesVotes) : [];
  const vote = votes.find(({ id }) => hasGap(categoryProgress(contest, id))) ?? votes[0];
  const openVote = vote && (() => navigation.navigate('Votes', { categoryId: vote.id }));
  const onlyVote = judgedCategories(contest).length === 0 ? openVote : undefined;
  const { title, detail, leadsTo } =
    (!contest.finalized && (scoringStep(contest) ?? votingStep(contest, vote))) || closingStep(contest);
  return (
    <Panel>
      <Text variant="caption" color="muted">
        Next up
      </Text>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="muted" className="pb-3">
        {detail}
      </Text>
      {leadsTo === 'votes' && openVote && !onlyVote && <Button label="Key the votes" onPress={openVote} />}
      {leadsTo === 'handOver' && <WayOn contest={contest} />}
      {leadsTo === 'verifying' && <Button label="Continue verifying" onPress={() => navigation.navigate('Verify')} />}
      {leadsTo === 'results' && (
        <Button label="See results" onPress={() => navigation.navigate('Hub', { screen: 'Results' })} />
      )}
      {!contest.finalized && (
        <Button
          testID="continue-scoring"
          tone={leadsTo === 'scoring' || (onlyVote && leadsTo === 'votes') ? 'primary' : 'plain'}
          label={statusOf(contest) === 'setup' ? 'Start scoring' : 'Continue scoring'}
          onPress={onlyVote ?? (() => navigation.navigate('Keying'))}
        />
      )}
    </Panel>
  );
}
