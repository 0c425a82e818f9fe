import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { BoxGrid } from '../../components/boxGrid/BoxGrid';
import { PickerSheet } from '../../components/PickerSheet';
import { Sheet } from '../../components/Sheet';
import { describeSeat } from '../../contest/judges/seating';
import { cursorCard } from '../../contest/keying/batch';
import { batchOf } from '../../contest/keying/place';
import { cardTitle } from '../../contest/keying/wording';
import { categoryOf, judgedCategories, tablesOf } from '../../contest/lookup';
import { categoryProgress } from '../../contest/progress';
import { useAttempt } from '../../hooks/useAttempt';
import { chooseBox, chooseCategory, chooseJudge, chooseTable } from '../../stores/keying/choosing';
import { type KeyingState } from '../../stores/keying/state';
import { goToCard } from '../../stores/keying/values';
import { formatCount } from '../../text/wording';
import { KeyingMenu } from './KeyingMenu';

export type Picker = 'category' | 'box' | 'tray' | 'table' | 'judge' | 'menu' | 'correction';

interface OpenPickerProps {
  readonly picker: Picker;
  readonly keying: KeyingState;
  readonly onOpen: (picker: Picker | null) => void;
}

export function OpenPicker({ picker, keying, onOpen }: OpenPickerProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { contest, categoryId, step } = keying;
  const batch = batchOf(keying);
  const onClose = () => onOpen(null);

  if (picker === 'menu') return <KeyingMenu keying={keying} onClose={onClose} onPickBox={() => onOpen('correction')} />;

  if (picker === 'category') {
    const options = judgedCategories(contest).map(({ id, name }) => {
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
      else if (teamId !== batch?.cards[0]?.teamId) attempt(() => chooseBox(teamId));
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

  if (!batch) {
    const options = tablesOf(contest).map(({ number }) => ({ value: number, label: `Table ${number}` }));
    const current = step.kind === 'fillTray' ? step.tray.table : undefined;
    const pick = (table: number) => table !== current && attempt(() => chooseTable(table));
    return <PickerSheet title="Table" options={options} value={current} onPick={pick} onClose={onClose} />;
  }

  if (picker === 'tray') {
    const options = batch.cards.map((card) => ({ value: card.teamId, label: cardTitle(contest, batch, card) }));
    const pick = (teamId: string) => {
      const card = batch.cards.find((each) => each.teamId === teamId);
      if (card && card !== cursorCard(batch)) attempt(() => goToCard(card));
    };
    return (
      <PickerSheet title="Box" options={options} value={cursorCard(batch)?.teamId} onPick={pick} onClose={onClose} />
    );
  }

  const judges = tablesOf(contest).flatMap((table) => table.judges);
  const options = [
    ...judges.filter(({ table }) => table === batch.table),
    ...judges.filter(({ table }) => table !== batch.table),
  ].map((judge) => ({ value: judge.id, label: describeSeat(judge), detail: judge.name }));
  const current = (batch.order === 'judge' ? batch.cards[0] : cursorCard(batch))?.judgeId;
  const pick = (id: string) => id !== current && attempt(() => chooseJudge(batch, id));
  return <PickerSheet title="Judge" options={options} value={current} onPick={pick} onClose={onClose} />;
}
