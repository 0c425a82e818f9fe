import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { PickerSheet } from '../../components/PickerSheet';
import { Sheet } from '../../components/Sheet';
import { cursorCard } from '../../contest/entry/sheet';
import { cardTitle } from '../../contest/entry/wording';
import { categoryOf, tablesOf } from '../../contest/lookup';
import { categoryProgress } from '../../contest/progress';
import { describeSeat } from '../../contest/seating';
import { formatCount } from '../../contest/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { chooseBox, chooseCategory, chooseJudge, chooseTable } from '../../stores/entry/choosing';
import { goToCard } from '../../stores/entry/keying';
import { type EntryState, sheetOf } from '../../stores/entry/state';
import { BoxGrid } from '../../components/boxGrid/BoxGrid';
import { EntryMenu } from './EntryMenu';

export type Picker = 'category' | 'box' | 'tray' | 'table' | 'judge' | 'menu' | 'correction';

interface OpenPickerProps {
  readonly picker: Picker;
  readonly entry: EntryState;
  readonly onOpen: (picker: Picker | null) => void;
}

export function OpenPicker({ picker, entry, onOpen }: OpenPickerProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { contest, categoryId, step } = entry;
  const sheet = sheetOf(entry);
  const onClose = () => onOpen(null);

  if (picker === 'menu') return <EntryMenu entry={entry} onClose={onClose} onPickBox={() => onOpen('correction')} />;

  if (picker === 'category') {
    const options = contest.categories.map(({ id, name }) => {
      const { counted, expected } = categoryProgress(contest, id);
      return { value: id, label: name, detail: `${formatCount(counted)} of ${formatCount(expected)} cards` };
    });
    const pick = (id: string) => id !== categoryId && attempt(() => chooseCategory(id));
    return <PickerSheet title="Category" options={options} value={categoryId} onPick={pick} onClose={onClose} />;
  }

  if (picker === 'box' || picker === 'correction') {
    const pick = (teamId: string) => {
      onClose();
      if (picker === 'correction') navigation.navigate('Box', { categoryId, teamId });
      else if (teamId !== sheet?.cards[0]?.teamId) attempt(() => chooseBox(teamId));
    };
    const { name } = categoryOf(contest, categoryId);
    return (
      <Sheet tall title={picker === 'box' ? `${name} boxes` : `${name}: correct which box?`} onClose={onClose}>
        <View className="flex-1 px-4">
          <BoxGrid contest={contest} categoryId={categoryId} onPick={pick} />
        </View>
      </Sheet>
    );
  }

  if (!sheet) {
    const options = tablesOf(contest).map(({ number }) => ({ value: number, label: `Table ${number}` }));
    const current = step.kind === 'fillTray' ? step.tray.table : undefined;
    const pick = (table: number) => table !== current && attempt(() => chooseTable(table));
    return <PickerSheet title="Table" options={options} value={current} onPick={pick} onClose={onClose} />;
  }

  if (picker === 'tray') {
    const options = sheet.cards.map((card) => ({ value: card.teamId, label: cardTitle(contest, sheet, card) }));
    const pick = (teamId: string) => {
      const card = sheet.cards.find((each) => each.teamId === teamId);
      if (card && card !== cursorCard(sheet)) attempt(() => goToCard(card));
    };
    return (
      <PickerSheet title="Box" options={options} value={cursorCard(sheet)?.teamId} onPick={pick} onClose={onClose} />
    );
  }

  const judges = tablesOf(contest).flatMap((table) => table.judges);
  const options = [
    ...judges.filter(({ table }) => table === sheet.table),
    ...judges.filter(({ table }) => table !== sheet.table),
  ].map((judge) => ({ value: judge.id, label: describeSeat(judge), detail: judge.name }));
  const current = (sheet.order === 'judge' ? sheet.cards[0] : cursorCard(sheet))?.judgeId;
  const pick = (id: string) => id !== current && attempt(() => chooseJudge(sheet, id));
  return <PickerSheet title="Judge" options={options} value={current} onPick={pick} onClose={onClose} />;
}
