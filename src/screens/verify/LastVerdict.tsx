import { Note } from '../../components/Note';
import { cardAt, describeBox } from '../../contest/entries';
import { describeChanges } from '../../contest/historyWording';
import { judgeOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import type { Verified } from '../../stores/verify';

export function LastVerdict({
  contest,
  last: { ref, before },
}: {
  readonly contest: Contest;
  readonly last: Verified;
}) {
  const changes = describeChanges(before.values, cardAt(contest, ref)?.values ?? {}, contest.rules);
  const place = `${describeBox(contest, ref)}, seat ${judgeOf(contest, ref.judgeId).seat}`;
  return <Note tone="success">{changes ? `${place} corrected: ${changes}.` : `${place} verified.`}</Note>;
}
