import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DeskBox } from '../../contest/desk/desk';

const LOOKS = {
  out: { spoken: 'still out', surface: 'border-outline bg-raised', color: 'ink', icon: null },
  in: { spoken: 'in', surface: 'border-hairline bg-ground', color: 'success', icon: 'check' },
  undecided: { spoken: 'outside the window', surface: 'border-warning bg-ground', color: 'warning', icon: 'schedule' },
  ruled: { spoken: 'ruled out', surface: 'border-hairline bg-ground', color: 'faint', icon: 'block' },
} as const;

const DIGIT_WIDTH = 16;
const LARGEST_SCALE = 1.4;

interface CellProps extends Omit<DeskBox, 'categoryId'> {
  readonly isShown: boolean;
  readonly onPick: (teamId: string) => void;
}

const Cell = memo(function Cell({ teamId, number, state, isShown, onPick }: CellProps) {
  const { spoken, surface, color, icon } = LOOKS[state];
  return (
    <Touchable
      testID={`desk-${number}`}
      aria-label={`${number}, ${spoken}`}
      onPress={() => onPick(teamId)}
      className={`m-1 min-h-16 items-center justify-center rounded-input border ${isShown ? 'border-action bg-action' : surface}`}
    >
      <Text variant="headline" color={isShown ? 'onAction' : color} maxFontSizeMultiplier={LARGEST_SCALE}>
        {number}
      </Text>
      {icon && <Icon name={icon} size={16} color={isShown ? 'onAction' : color} />}
    </Touchable>
  );
});

interface DeskGridProps {
  readonly boxes: readonly DeskBox[];
  readonly highestNumber: number;
  readonly shownTeamId?: string;
  readonly onPick: (teamId: string) => void;
}

export function DeskGrid({ boxes, highestNumber, shownTeamId, onPick }: DeskGridProps) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const cellWidth = Math.max(3, String(highestNumber).length) * DIGIT_WIDTH * Math.min(fontScale, LARGEST_SCALE) + 32;
  return (
    <View
      testID="desk-grid"
      className="flex-1 px-3"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 24)}
    >
      {width > 0 && (
        <List
          flush
          data={boxes}
          extraData={shownTeamId}
          numColumns={Math.max(2, Math.floor(width / cellWidth))}
          keyExtractor={({ teamId }) => teamId}
          ListFooterComponent={<View className="h-16" />}
          renderItem={({ item: { teamId, number, state } }) => (
            <Cell teamId={teamId} number={number} state={state} isShown={teamId === shownTeamId} onPick={onPick} />
          )}
        />
      )}
    </View>
  );
}
