import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ImportPlan } from '../../directory/teamList/plan/types';
import { countIn, isIn, TALLIES, type Tally } from '../../directory/teamList/plan/wording';
import { formatCount } from '../../text/wording';
import { PlanNotices } from './PlanNotices';
import { PlanRow } from './PlanRow';
import { RowSheet } from './RowSheet';
import type { Preview } from './usePreview';

interface CountsProps {
  readonly plan: ImportPlan;
  readonly shown?: Tally;
  readonly onShow: (tally?: Tally) => void;
}

/** Each count narrows the list to its rows. */
function Counts({ plan, shown, onShow }: CountsProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {(Object.keys(TALLIES) as Tally[]).map((tally) => {
        const [count, isShown] = [countIn(plan, tally), tally === shown];
        return (
          <Touchable
            key={tally}
            role="checkbox"
            aria-checked={isShown}
            aria-label={`${formatCount(count)} ${tally}`}
            className={`grow items-center rounded-row px-1 py-2 ${isShown ? 'bg-action' : 'bg-raised'}`}
            onPress={() => onShow(isShown || count === 0 ? undefined : tally)}
          >
            <Text variant="headline" color={isShown ? 'onAction' : 'ink'}>
              {formatCount(count)}
            </Text>
            <Text variant="caption" color={isShown ? 'onAction' : 'muted'}>
              {tally}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PlanList({ preview }: { readonly preview: Preview }) {
  const [shown, setShown] = useState<Tally>();
  const [openLine, setOpenLine] = useState<number>();
  const { rows } = preview;
  const lines = useMemo(() => (shown ? rows.filter(({ outcome }) => isIn(shown, outcome)) : rows), [rows, shown]);
  const open = rows.find(({ row }) => row.line === openLine);
  return (
    <>
      <List
        data={lines}
        keyExtractor={({ row }) => String(row.line)}
        renderItem={({ item }) => (
          <PlanRow planned={item} preview={preview} onOpen={() => setOpenLine(item.row.line)} />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-4">
            <Counts plan={preview.plan} shown={shown} onShow={setShown} />
            <PlanNotices preview={preview} />
          </View>
        }
      />
      {open && <RowSheet planned={open} preview={preview} onClose={() => setOpenLine(undefined)} />}
    </>
  );
}
