import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Note } from '../../../components/Note';
import { reprintsOf } from '../../../contest/kit/reprints';
import { tablesOf } from '../../../contest/lookup';
import { freeCategories } from '../../../contest/plan/planTables';
import type { Contest } from '../../../contest/types';
import { useAttempt } from '../../../hooks/useAttempt';
import { makePlan } from '../../../stores/plan/plan';
import { listOf } from '../../../text/wording';
import type { KitOffer } from './useKitChoice';

interface KitNotesProps {
  readonly contest: Contest;
  readonly offer: KitOffer;
}

/** Names this part's pages that are out of date, and the other parts that have some. */
export function ReprintNote({ contest, offer: { choice } }: KitNotesProps) {
  const reprints = reprintsOf(contest);
  const here = reprints.find(({ part }) => part === choice.part);
  const others = reprints.filter((each) => each !== here).map(({ title }) => title);
  if (reprints.length === 0) return null;
  const sentences = here
    ? [`Print again: ${here.detail || here.title}.`, others.length > 0 && `Also changed: ${listOf(others)}.`]
    : [`Still to print again: ${listOf(others)}.`];
  return <Note tone="warning">{sentences.filter(Boolean).join(' ')}</Note>;
}

/** Under slips that have no box numbers, the way to get some. */
export function BlankSlipsNote({ contest, offer: { choice, items } }: KitNotesProps) {
  const attempt = useAttempt();
  const blanks = choice.part === 'slips' ? items.filter(({ trays }) => !trays) : [];
  if (blanks.length === 0) return null;
  const tables = tablesOf(contest).length;
  const isFree = blanks.some(({ category }) => freeCategories(contest).some(({ id }) => id === category?.id));
  const canPlan = isFree && !contest.finalized;
  const sentences = [
    tables !== 1 && 'Print these blanks once for each table.',
    canPlan &&
      (tables > 0
        ? 'A table plan fills in the box numbers.'
        : 'Add judges, and a table plan can fill in the box numbers.'),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Note>{sentences.join(' ')}</Note>
      </View>
      {canPlan && tables > 0 && <Chip label="Plan tables" onPress={() => attempt(makePlan)} />}
    </View>
  );
}
