import { Note } from '../../components/Note';
import { cardAt, describeBox } from '../../contest/entries';
import { judgeOf, rulesOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import type { Verified } from '../../stores/cards/verify';

export function LastVerdict({
  contest,
  last: { ref, before },
}: {
  readonly contest: Contest;
  readonly last: Verified;
}) {
  const [was, is] = [before, cardAt(contest, ref)].map((card) =>
    rulesOf(contest, ref)
      .criteria.map(({ key }) => card?.values[key])
      .join(' '),
  );
  const place = `${describeBox(contest, ref)}, seat ${judgeOf(contest, ref.judgeId).seat}`;
  return <Note tone="success">{was === is ? `${place} verified.` : `${place} corrected from ${was} to ${is}.`}</Note>;
}
