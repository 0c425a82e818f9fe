import { useState } from 'react';
import { View } from 'react-native';

import { shifted } from '../../base/lists';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { MoveButtons } from '../../components/MoveButtons';
import { Note } from '../../components/Note';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { categoryNameIn } from '../../contest/prizes/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import {
  calledDepth,
  calledOrder,
  type CeremonyChoices,
  leastDepth,
  NO_CHOICES,
  paidDepth,
  partsOf,
  withDepth,
} from '../../scoring/ceremony';
import { changeCeremony, useCeremonyChoices } from '../../stores/awards/choices';
import { notify } from '../../stores/prompts';
import { ordinal } from '../../text/wording';
import { UncalledPrizes } from './UncalledPrizes';

const describeDepth = (places: number) =>
  places === 0 ? 'Not called' : places === 1 ? 'Winner only' : `Top ${places}`;

/** A category, or overall where the id is null. */
interface Part {
  readonly id: string | null;
  readonly name: string;
}

export function CeremonyScreen() {
  const contest = useContest();
  const attempt = useAttempt();
  const choices = useCeremonyChoices(contest.id);
  const [picking, setPicking] = useState<readonly Part[]>();
  const parts = partsOf(contest, choices).map((id) => ({ id, name: categoryNameIn(contest, { categoryId: id }) }));
  const deepest = Math.max(contest.teams.length, leastDepth(null));
  const depthOf = ({ id }: Part) => Math.min(calledDepth(contest, choices, id), deepest);

  const change = (edit: (current: CeremonyChoices) => CeremonyChoices) =>
    attempt(() => changeCeremony(contest.id, edit));
  const move = (index: number, by: -1 | 1) =>
    change((current) => ({ ...current, order: shifted(calledOrder(contest, current), index, by).map(({ id }) => id) }));
  const reset = () =>
    change(() => NO_CHOICES) &&
    notify({ message: 'Order and depth reset', action: { label: 'Undo', run: () => change(() => choices) } });
  const detailOf = (part: Part) => {
    const paid = paidDepth(contest, part.id);
    const facts = [describeDepth(depthOf(part)), paid > 0 && `paid to ${ordinal(paid)}`, !part.id && 'always last'];
    return facts.filter(Boolean).join(' · ');
  };

  const only = picking?.length === 1 ? picking[0] : undefined;
  const depths = Array.from({ length: deepest + 1 }, (_, value) => ({ value, label: describeDepth(value) }));
  return (
    <Screen title="Order and depth" subtitle={contest.name} help="awards">
      <Note>Awards mode and the announcer’s copy follow this list. Tap a row to set how many places are called.</Note>
      <View className="gap-2">
        {parts.map((part, index) => (
          <Row
            key={part.id ?? ''}
            title={part.name}
            detail={detailOf(part)}
            onPress={() => setPicking([part])}
            action={
              part.id !== null && (
                <MoveButtons
                  name={part.name}
                  index={index}
                  count={contest.categories.length}
                  onMove={(by) => move(index, by)}
                />
              )
            }
          />
        ))}
      </View>
      <UncalledPrizes contest={contest} />
      <ButtonRow>
        <Button tone="tonal" label="One depth for all" className="grow" onPress={() => setPicking(parts)} />
        {choices.order.length + choices.depths.length > 0 && (
          <Button tone="tonal" label="Reset" className="grow" onPress={reset} />
        )}
      </ButtonRow>
      {picking && (
        <PickerSheet
          title={only ? `Places called in ${only.name}` : 'Places called'}
          options={depths.slice(only ? leastDepth(only.id) : 1)}
          value={only && depthOf(only)}
          onPick={(places) => change((current) => picking.reduce((all, { id }) => withDepth(all, id, places), current))}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
