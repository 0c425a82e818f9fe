import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePaneWidth } from '../../components/wheel/useTileFit';
import { lacksCards, type Tray, waitsForSecondKeying } from '../../contest/cards/trays';
import { nameAmong, numbersOn } from '../../contest/plan/trays';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { chooseTray } from '../../stores/keying/plannedTrays';

const GAP = 8;
const NARROWEST = 150;

const MARKS = {
  complete: { spoken: 'complete', icon: 'check', color: 'success' },
  keyedElsewhere: { spoken: 'keyed on another phone', icon: 'devices', color: 'progress' },
} as const;

interface TrayChipsProps {
  readonly contest: Contest;
  /** One table's. */
  readonly trays: readonly Tray[];
  readonly selected: boolean;
}

/** Each with its boxes, to hold against the slips. Finished trays keep their places and fall back. */
export function TrayChips({ contest, trays, selected }: TrayChipsProps) {
  const attempt = useAttempt();
  const across = usePaneWidth() + GAP;
  const width = Math.floor(across / Math.max(1, Math.floor(across / (NARROWEST + GAP)))) - GAP;
  const waiting = trays.filter((tray) => lacksCards(contest, tray) || waitsForSecondKeying(contest, tray));
  return trays.map((tray, index) => {
    const name = nameAmong(trays, tray);
    const numbers = numbersOn(contest, tray).join(', ');
    const isDone = !lacksCards(contest, tray);
    const mark = isDone && (waiting.includes(tray) ? MARKS.keyedElsewhere : MARKS.complete);
    const isNext = tray === (waiting[0] ?? trays[0]);
    const border = selected && isNext ? 'border-ink' : 'border-hairline';
    return (
      <Touchable
        key={index}
        testID={isNext ? `table-${tray.table}` : `table-${tray.table}-tray-${index + 1}`}
        aria-label={`${name}, boxes ${numbers}${mark ? `, ${mark.spoken}` : ''}`}
        onPress={() => attempt(() => chooseTray(tray))}
        className={`min-h-12 rounded-row border px-3 py-2 ${border} ${isDone ? 'bg-ground' : 'bg-raised'}`}
        style={{ width }}
      >
        <View className="flex-row items-center justify-between">
          <Text variant="title" color={isDone ? 'faint' : 'ink'} className="shrink">
            {name}
          </Text>
          {mark && <Icon name={mark.icon} size={16} color={mark.color} />}
        </View>
        <Text variant="caption" color={isDone ? 'faint' : 'muted'} numberOfLines={3}>
          {numbers}
        </Text>
      </Touchable>
    );
  });
}
