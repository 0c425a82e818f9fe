import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { callsForDesk, undecidedBoxes } from '../../contest/desk/desk';
import { contestProgress } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { countOf } from '../../text/wording';

/** Other contests reach the desk from the menu. */
export function DeskRow({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const undecided = undecidedBoxes(contest);
  const [first] = undecided;
  if (first) {
    return (
      <Row
        icon="schedule"
        color="warning"
        title="Turn-in desk"
        detail={`${countOf(undecided.length, 'box', 'boxes')} came outside the window. Accept or rule.`}
        onPress={() => navigation.navigate('Desk', { categoryId: first.categoryId })}
      />
    );
  }
  const { counted, expected } = contestProgress(contest);
  if (!callsForDesk(contest) || counted === expected) return null;
  return (
    <Row
      icon="inbox"
      title="Turn-in desk"
      detail="Check boxes in as they arrive"
      onPress={() => navigation.navigate('Desk')}
    />
  );
}
