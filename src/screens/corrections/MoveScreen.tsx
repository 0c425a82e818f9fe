import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { boxWithTwoTables, moveCards, type MovePlan, type MoveScope, planMove } from '../../contest/cardMoves';
import { describeBox, isSameCard } from '../../contest/entries';
import { Refusal } from '../../contest/refusal';
import type { CardRef, Contest } from '../../contest/types';
import { countOf } from '../../contest/wording';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../navigation/routes';
import { confirm } from '../../stores/prompts';
import { DestinationRows } from './DestinationRows';
import { MovingCards } from './MovingCards';
import { useCorrect } from './useCorrect';

const PLURALS = { card: 'cards', box: 'boxes', slip: 'slips' };

/** Tries the move without storing it, so that a refusal shows before the button is pressed. */
function rehearse(contest: Contest, scope: MoveScope, from: CardRef, to: CardRef) {
  if (isSameCard(from, to)) return {};
  try {
    const plan = planMove(contest, scope, from, to);
    return { plan, mixedBox: boxWithTwoTables(moveCards(contest, plan), plan) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

export function MoveScreen({ route }: RouteProps<'Move'>) {
  const { scope, from } = route.params;
  const navigation = useNavigation();
  const correct = useCorrect();
  // Held as it was on opening, so that the preview stays put while the screen closes over the finished move.
  const [contest] = useState(useContest());
  const [to, setTo] = useState(from);
  const { plan, mixedBox, refusal } = rehearse(contest, scope, from, to);
  const swaps = plan !== undefined && plan.returning.length > 0;

  async function move(agreed: MovePlan) {
    const message = mixedBox && `${describeBox(contest, mixedBox)} would have cards from two tables.`;
    if (message && !(await confirm({ title: 'Card from another table', message, confirmLabel: 'Move anyway' }))) return;
    const done = swaps ? `Swapped the ${PLURALS[scope]}` : `Moved ${countOf(agreed.going.length, 'card')}`;
    if (navigation.isFocused() && correct(done, (current) => moveCards(current, agreed))) navigation.goBack();
  }

  return (
    <Screen
      title={`Move or swap ${scope}`}
      help="corrections"
      footer={
        <Button
          label={swaps ? `Swap ${PLURALS[scope]}` : `Move ${scope}`}
          disabled={!plan}
          onPress={() => plan && void move(plan)}
        />
      }
    >
      <DestinationRows contest={contest} scope={scope} to={to} onChange={setTo} />
      {refusal && <Note tone="error">{refusal.message}</Note>}
      <MovingCards contest={contest} scope={scope} from={from} verb="Moving" />
      {swaps && <MovingCards contest={contest} scope={scope} from={to} verb="In exchange for" />}
    </Screen>
  );
}
