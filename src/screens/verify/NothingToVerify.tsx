import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { contestProgress } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { changePlan } from '../../stores/cards/verify';
import { countOf } from '../../text/wording';
import { WayOn } from './WayOn';

export function NothingToVerify({ contest }: { readonly contest: Contest }) {
  const attempt = useAttempt();
  const progress = contestProgress(contest);
  const waiting = progress.keyed - progress.verified;
  const missing = `Scoring still needs ${countOf(progress.expected - progress.counted, 'card')}.`;

  if (waiting > 0) {
    return (
      <EmptyState
        icon="done"
        title="Nothing left in this category"
        message={`${countOf(waiting, 'card')} to go in the others.`}
      >
        <Button label="Verify the rest" onPress={() => attempt(() => changePlan({ categoryId: null }))} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="done-all"
      title={progress.keyed > 0 ? 'All cards verified' : 'No cards to verify'}
      message={progress.counted < progress.expected ? missing : undefined}
    >
      <WayOn contest={contest} />
    </EmptyState>
  );
}
