import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { type Option, Segmented } from '../../components/Segmented';
import { phoneName } from '../../contest/crew/crew';
import type { Message } from '../../contest/exchange/message';
import { useContest } from '../../hooks/useContest';
import type { Received, RouteProps } from '../../routes/routes';
import { currentContest } from '../../stores/contests/contests';
import { isUninvited, takeMessage } from '../../stores/phones/exchange';
import { ConflictsRow } from '../conflicts/ConflictsRow';
import { ScanLeg } from './ScanLeg';
import { ShowLeg } from './ShowLeg';

type Leg = 'show' | 'scan';

const LEGS: Option<Leg>[] = [
  { value: 'show', label: 'Show code' },
  { value: 'scan', label: 'Scan code' },
];

interface Stage {
  readonly leg: Leg | 'done';
  readonly phoneId?: string;
  /** What the last leg brought. */
  readonly summary?: string;
  /** The code to be scanned answers this phone's own. */
  readonly isAnswer?: boolean;
}

const stageAfter = ({ phoneId, summary, needsAnswer }: Received): Stage => ({
  leg: needsAnswer ? 'show' : 'done',
  phoneId,
  summary,
});

/** A helper goes first, so that the lead's answer can tell it that its work arrived. */
function firstStage(params: RouteProps<'Exchange'>['route']['params']): Stage {
  if (!params) return { leg: 'scan' };
  if ('summary' in params) return stageAfter(params);
  const { phoneId } = params;
  const contest = currentContest();
  return { phoneId, leg: contest.isHelperCopy || isUninvited(contest, phoneId) ? 'show' : 'scan' };
}

export function ExchangeScreen({ route: { params } }: RouteProps<'Exchange'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const navigation = useNavigation();
  const contest = useContest();
  const [{ leg, phoneId, summary, isAnswer }, setStage] = useState(() => firstStage(params));
  const other = phoneId === undefined ? 'the other phone' : phoneName(contest, phoneId);
  const goTo = (next: Leg) => setStage({ leg: next, phoneId, summary });

  async function take(message: Message): Promise<void> {
    const received = await takeMessage(message, contest);
    // A phone that went first waits for an answer, even where neither has anything new.
    if (received) setStage(stageAfter({ ...received, needsAnswer: received.needsAnswer || !isAnswer }));
  }

  function showHint(to: string): string {
    if (summary) return `Now let ${other} scan this answer.`;
    if (isUninvited(contest, to)) return 'On the helper’s phone, open Settings, tap Join as a helper, and scan this.';
    return `On ${other}, open Exchange and scan this.`;
  }

  const isOver = leg === 'done' || (leg === 'show' && summary !== undefined);
  const footer = isOver ? (
    <Button label="Done" onPress={() => navigation.goBack()} />
  ) : (
    leg === 'show' && (
      <Button label="Next: scan the answer" onPress={() => setStage({ leg: 'scan', phoneId, isAnswer: true })} />
    )
  );
  return (
    <Screen title="Exchange" subtitle={phoneId && `With ${other}`} help="phones" footer={footer}>
      {leg !== 'done' && phoneId && <Segmented label="Leg" options={LEGS} value={leg} onChange={goTo} />}
      {leg === 'show' && summary && <Note tone="success">{`${summary}.`}</Note>}
      {leg === 'show' && phoneId && <ShowLeg key={phoneId} contest={contest} to={phoneId} hint={showHint(phoneId)} />}
      {leg === 'scan' && <ScanLeg hint={`Point the camera at the code on ${other}.`} onMessage={take} />}
      {leg === 'done' && (
        <EmptyState icon="done-all" title={summary ?? ''} message={`${other} has all of this phone’s work.`} />
      )}
      {isOver && <ConflictsRow contest={contest} />}
    </Screen>
  );
}
