import { useState } from 'react';
import { View } from 'react-native';

import { BoxGrid } from '../../components/boxGrid/BoxGrid';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { MoveScope } from '../../contest/cards/cardMoves';
import { scoringJudges } from '../../contest/judges/seating';
import { categoryOf, judgedCategories, judgeOf, tablesOf, teamOf } from '../../contest/lookup';
import type { CardRef, Contest } from '../../contest/types';

type Part = 'Category' | 'Box' | 'Table' | 'Seat';

const PARTS: Record<MoveScope, readonly Part[]> = {
  card: ['Category', 'Box', 'Table', 'Seat'],
  box: ['Category', 'Box', 'Table'],
  slip: ['Category', 'Table', 'Seat'],
};

/** The places that differ from `to` in one part. Another table keeps the seat where it has it. */
function optionsFor(contest: Contest, part: Exclude<Part, 'Box'>, to: CardRef) {
  const current = judgeOf(contest, to.judgeId);
  if (part === 'Category') return judgedCategories(contest).map(({ id, name }) => ({ value: id, label: name }));
  if (part === 'Seat') {
    return scoringJudges(contest, current.table, to.categoryId).map(({ id, seat, name }) => ({
      value: id,
      label: `Seat ${seat}`,
      detail: name,
    }));
  }
  return tablesOf(contest).flatMap(({ number }) => {
    const judges = scoringJudges(contest, number, to.categoryId);
    const judge = judges.find(({ seat }) => seat === current.seat) ?? judges[0];
    return judge ? { value: judge.id, label: `Table ${number}` } : [];
  });
}

interface DestinationRowsProps {
  readonly contest: Contest;
  readonly scope: MoveScope;
  readonly to: CardRef;
  readonly onChange: (to: CardRef) => void;
}

export function DestinationRows({ contest, scope, to, onChange }: DestinationRowsProps) {
  const [picking, setPicking] = useState<Part | null>(null);
  const close = () => setPicking(null);
  const { table, seat } = judgeOf(contest, to.judgeId);
  const shown = {
    Category: categoryOf(contest, to.categoryId).name,
    Box: teamOf(contest, to.teamId).turnInNumber,
    Table: table,
    Seat: seat,
  };
  const field = picking === 'Category' ? 'categoryId' : 'judgeId';
  const pickBox = (teamId: string) => {
    close();
    onChange({ ...to, teamId });
  };
  return (
    <Section title="Set these to what the paper says">
      <Panel className="px-0 py-1">
        {PARTS[scope].map((part) => (
          <Row
            key={part}
            flat
            title={part}
            aria-label={`${part}: ${shown[part]}`}
            trailing={
              <View className="max-w-[60%] flex-row items-center">
                <Text variant="title" numberOfLines={1} className="shrink">
                  {shown[part]}
                </Text>
                <Icon name="arrow-drop-down" />
              </View>
            }
            onPress={() => setPicking(part)}
          />
        ))}
      </Panel>
      {picking === 'Box' && (
        <Sheet tall title={`${shown.Category} boxes`} onClose={close}>
          <View className="flex-1 px-4">
            <BoxGrid contest={contest} categoryId={to.categoryId} chosen={to.teamId} onPick={pickBox} />
          </View>
        </Sheet>
      )}
      {picking && picking !== 'Box' && (
        <PickerSheet
          title={picking}
          options={optionsFor(contest, picking, to)}
          value={to[field]}
          onPick={(id) => onChange({ ...to, [field]: id })}
          onClose={close}
        />
      )}
    </Section>
  );
}
