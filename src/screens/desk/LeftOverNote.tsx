import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Note } from '../../components/Note';
import { undoCheckIn } from '../../contest/desk/arrivals';
import { leftOverBoxes } from '../../contest/desk/desk';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContestWithUndo } from '../../stores/contests/contests';
import { countOf } from '../../text/wording';

/** Offers to clear the check-ins of a rehearsal, which would make trays look ready. */
export function LeftOverNote({ contest, categoryId }: { readonly contest: Contest; readonly categoryId: string }) {
  const attempt = useAttempt();
  const boxes = leftOverBoxes(contest, categoryId, new Date());
  if (boxes.length === 0) return null;
  const clear = () =>
    editContestWithUndo(`${countOf(boxes.length, 'check-in')} cleared`, (open) => boxes.reduce(undoCheckIn, open));
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Note tone="warning">{`${countOf(boxes.length, 'check-in is', 'check-ins are')} over 12 hours old.`}</Note>
      </View>
      <Chip label="Clear" aria-label="Clear the old check-ins" onPress={() => attempt(clear)} />
    </View>
  );
}
