import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Refusal, rehearse } from '../../base/refusal';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { type Leg, type Move, moveCards, planMove } from '../../contest/cards/cardMoves';
import { slipTeams } from '../../contest/cards/slips';
import { boxNumbers, cardAt, cardFits, isSameCard } from '../../contest/entries';
import { rulesOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useContestOnArrival } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { makeMove, MOVED_PLURALS } from '../../stores/keying/moves';
import { slipHolding } from '../../stores/keying/trays';
import { countOf } from '../../text/wording';
import { DestinationRows } from './DestinationRows';
import { MovingCards } from './MovingCards';
import { TraySheet } from './TraySheet';

interface Preview {
  readonly canMove?: boolean;
  readonly swaps?: boolean;
  /** How many cards would stop counting, under another category's scorecard. */
  readonly misfits?: number;
  readonly refusal?: Refusal;
}

function stopsCounting(contest: Contest, { from, to }: Leg): boolean {
  const card = cardAt(contest, from);
  return card !== undefined && cardFits(card, rulesOf(contest, from)) && !cardFits(card, rulesOf(contest, to));
}

function preview(contest: Contest, move: Move): Preview {
  if (isSameCard(move.from, move.to)) return {};
  const outcome = rehearse(() => {
    const plan = planMove(contest, move);
    const misfits = [...plan.going, ...plan.returning].filter((leg) => stopsCounting(contest, leg)).length;
    return { canMove: moveCards(contest, plan) !== contest, swaps: plan.returning.length > 0, misfits };
  });
  return outcome instanceof Refusal ? { refusal: outcome } : outcome;
}

export function MoveScreen({ route }: RouteProps<'Move'>) {
  const { scope, from } = route.params;
  const navigation = useNavigation();
  const attempt = useAttempt();
  // Held as it was on opening, so that the preview stays put while the screen closes over the finished move.
  const contest = useContestOnArrival();
  const [move, setMove] = useState<Move>(() => ({ scope, from, to: from, tray: slipHolding(contest, from).teamIds }));
  const [ticking, setTicking] = useState(false);
  const { canMove, swaps, misfits = 0, refusal } = preview(contest, move);
  const make = async () => navigation.isFocused() && (await makeMove(move)) && navigation.goBack();
  const offered = [
    ...move.tray,
    ...[from, move.to].flatMap((side) => slipTeams(contest, side.categoryId, side.judgeId)),
  ];

  return (
    <Screen
      title={`Move or swap ${scope}`}
      help="corrections"
      footer={
        <Button
          label={swaps ? `Swap ${MOVED_PLURALS[scope]}` : `Move ${scope}`}
          disabled={!canMove}
          onPress={() => attempt(make)}
        />
      }
    >
      <DestinationRows contest={contest} scope={scope} to={move.to} onChange={(to) => setMove({ ...move, to })} />
      {scope === 'slip' && (
        <Row title="Boxes on the slip" detail={boxNumbers(contest, move.tray)} onPress={() => setTicking(true)} />
      )}
      {refusal && <Note tone="error">{refusal.message}</Note>}
      {misfits > 0 && (
        <Note tone="warning">{`The categories have different scorecards, so ${countOf(misfits, 'card')} would not count until keyed again.`}</Note>
      )}
      <MovingCards contest={contest} move={move} side={from} verb="Moving" />
      {swaps && <MovingCards contest={contest} move={move} side={move.to} verb="In exchange for" />}
      {ticking && (
        <TraySheet
          contest={contest}
          offered={offered}
          tray={move.tray}
          confirmLabel="Done"
          onConfirm={(tray) => setMove({ ...move, tray })}
          onClose={() => setTicking(false)}
        />
      )}
    </Screen>
  );
}
