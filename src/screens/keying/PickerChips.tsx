import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { usePaneWidth } from '../../components/wheel/useTileFit';
import { cursorCard, type Batch } from '../../contest/keying/batch';
import { onlyTable } from '../../contest/keying/place';
import { categoryOf, judgeOf, teamOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import type { KeyingState } from '../../stores/keying/state';
import { countOf } from '../../text/wording';
import type { Picker } from './OpenPicker';

const SPELLS_OUT_TABLE_FROM = 388;

function boxLabel(contest: Contest, batch: Batch): string {
  const card = batch.order === 'box' ? batch.cards[0] : cursorCard(batch);
  return card ? `Box ${teamOf(contest, card.teamId).turnInNumber}` : countOf(batch.cards.length, 'box', 'boxes');
}

function judgeLabel(contest: Contest, batch: Batch, tableWord: string): string {
  const card = batch.order === 'judge' ? batch.cards[0] : cursorCard(batch);
  const judge = card && judgeOf(contest, card.judgeId);
  return judge ? `${tableWord}${judge.table} · Seat ${judge.seat}` : `Table ${batch.table}`;
}

interface PickerChipsProps {
  readonly keying: KeyingState;
  readonly onOpen: (picker: Picker) => void;
}

export function PickerChips({ keying: { contest, categoryId, step }, onOpen }: PickerChipsProps) {
  const tableWord = usePaneWidth() < SPELLS_OUT_TABLE_FROM ? 'T' : 'Table ';
  const chip = (picker: Picker, name: string, label: string, className: string) => (
    <Chip
      label={label}
      aria-label={`${name}: ${label}`}
      icon="arrow-drop-down"
      className={className}
      onPress={() => onOpen(picker)}
    />
  );
  return (
    <View className="flex-row gap-2">
      {chip('category', 'Category', categoryOf(contest, categoryId).name, 'shrink grow')}
      {step.kind === 'fillTray' &&
        onlyTable(contest) === undefined &&
        chip('table', 'Table', `Table ${step.tray.table}`, 'grow')}
      {step.kind === 'key' && (
        <>
          {chip(step.batch.order === 'box' ? 'box' : 'tray', 'Box', boxLabel(contest, step.batch), 'grow')}
          {chip('judge', 'Judge', judgeLabel(contest, step.batch, tableWord), 'grow')}
        </>
      )}
    </View>
  );
}
