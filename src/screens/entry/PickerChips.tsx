import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { usePaneWidth } from '../../components/wheel/useTileFit';
import { cursorCard, type Sheet } from '../../contest/entry/sheet';
import { categoryOf, judgeOf, teamOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { countOf } from '../../contest/wording';
import type { EntryState } from '../../stores/entry/state';
import type { Picker } from './OpenPicker';

const SPELLS_OUT_TABLE_FROM = 388;

function boxLabel(contest: Contest, sheet: Sheet): string {
  const card = sheet.order === 'box' ? sheet.cards[0] : cursorCard(sheet);
  return card ? `Box ${teamOf(contest, card.teamId).turnInNumber}` : countOf(sheet.cards.length, 'box', 'boxes');
}

function judgeLabel(contest: Contest, sheet: Sheet, tableWord: string): string {
  const card = sheet.order === 'judge' ? sheet.cards[0] : cursorCard(sheet);
  const judge = card && judgeOf(contest, card.judgeId);
  return judge ? `${tableWord}${judge.table} · Seat ${judge.seat}` : `Table ${sheet.table}`;
}

interface PickerChipsProps {
  readonly entry: EntryState;
  readonly onOpen: (picker: Picker) => void;
}

export function PickerChips({ entry: { contest, categoryId, step }, onOpen }: PickerChipsProps) {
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
      {step.kind === 'fillTray' && chip('table', 'Table', `Table ${step.tray.table}`, 'grow')}
      {step.kind === 'key' && (
        <>
          {chip(step.sheet.order === 'box' ? 'box' : 'tray', 'Box', boxLabel(contest, step.sheet), 'grow')}
          {chip('judge', 'Judge', judgeLabel(contest, step.sheet, tableWord), 'grow')}
        </>
      )}
    </View>
  );
}
