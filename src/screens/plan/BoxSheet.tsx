import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { MoveButtons } from '../../components/MoveButtons';
import { Note } from '../../components/Note';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { describeBox } from '../../contest/entries';
import { teamOf } from '../../contest/lookup';
import { moveBox, shiftBox, swapBoxes } from '../../contest/plan/planEdits';
import { placeOf, trayName } from '../../contest/plan/trays';
import { remarksOn } from '../../contest/plan/wording';
import type { Contest, Edit, EntryRef } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContestWithUndo } from '../../stores/contests/contests';
import { ordinal } from '../../text/wording';
import { boxesToSwapWith, traysToJoin } from './destinations';

interface BoxSheetProps {
  readonly contest: Contest;
  readonly box: EntryRef;
  readonly onClose: () => void;
}

export function BoxSheet({ contest, box, onClose }: BoxSheetProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [step, setStep] = useState<'move' | 'swap'>();
  const { turnInNumber } = teamOf(contest, box.teamId);
  const name = `box ${turnInNumber}`;
  const placed = placeOf(contest, box);
  const [trays, others] = [traysToJoin(contest, box), boxesToSwapWith(contest, box)];
  const change = (outcome: string, edit: Edit) =>
    attempt(() => editContestWithUndo(`Box ${turnInNumber} ${outcome}`, edit));

  if (step === 'move') {
    const move = (to: (typeof trays)[number]['value']) =>
      change(`moved to table ${typeof to === 'number' ? to : to.table}`, (current) => moveBox(current, box, to));
    return <PickerSheet title={`Move ${name} to`} options={trays} onPick={move} onClose={onClose} />;
  }
  if (step === 'swap') {
    const swap = (otherId: string) =>
      change(`swapped with ${teamOf(contest, otherId).turnInNumber}`, (current) => swapBoxes(current, box, otherId));
    return <PickerSheet title={`Swap ${name} with`} options={others} onPick={swap} onClose={onClose} />;
  }
  return (
    <Sheet title={describeBox(contest, box)} onClose={onClose}>
      <View className="gap-2 px-3">
        {remarksOn(contest, box).map((remark) => (
          <Note key={remark} tone="warning">{`${remark}.`}</Note>
        ))}
        {placed?.tray.printed && <Note>This tray is on paper. After a change, the kit says what to print again.</Note>}
      </View>
      {placed && (
        <Row
          flat
          icon="table-restaurant"
          title={trayName(contest, placed.tray)}
          detail={`${ordinal(placed.place)} on the tray`}
          action={
            <MoveButtons
              name={name}
              index={placed.tray.teamIds.indexOf(box.teamId)}
              count={placed.tray.teamIds.length}
              onMove={(by) =>
                change(by < 0 ? 'is served earlier' : 'is served later', (current) => shiftBox(current, box, by))
              }
            />
          }
        />
      )}
      {trays.length > 0 && (
        <Row
          flat
          icon="east"
          title={placed ? 'Move to another tray' : 'Put on a tray'}
          onPress={() => setStep('move')}
        />
      )}
      {others.length > 0 && (
        <Row flat icon="swap-horiz" title="Swap with another box" onPress={() => setStep('swap')} />
      )}
      <Row
        flat
        icon="fact-check"
        title="Cards and rulings"
        onPress={() => {
          onClose();
          navigation.navigate('Box', box);
        }}
      />
    </Sheet>
  );
}
