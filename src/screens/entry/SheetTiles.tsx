import { memo, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { CardTile, type CardTileProps } from '../../components/wheel/CardTile';
import { cardAt, isSameBox } from '../../contest/entries';
import {
  awaitedCriterion,
  cursorCard,
  isBegun,
  isCounted,
  replacesSaved,
  type Sheet,
  type SheetCard,
} from '../../contest/entry/sheet';
import { cardTitle } from '../../contest/entry/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { goToCard } from '../../stores/entry/keying';
import { type EntryState, hasUnsaved } from '../../stores/entry/state';
import { useSheetTileFit } from './layout';
import { ShortTable } from './ShortTable';

type Face = Pick<CardTileProps, 'values' | 'replacing' | 'awaited' | 'mark'>;

function faceOf({ contest, findings }: EntryState, sheet: Sheet, card: SheetCard): Face {
  const saved = cardAt(contest, card);
  const isCurrent = card === cursorCard(sheet);
  if (saved && !isCurrent && !isBegun(card)) {
    return { values: saved.values, mark: isCounted(contest, card) ? 'saved' : 'warning' };
  }
  const replacing = replacesSaved(contest, card) ? saved?.values : undefined;
  const warned = findings.some((found) => isSameBox(found, card) && found.judgeId === card.judgeId);
  return {
    values: card.values,
    replacing,
    awaited: isCurrent ? awaitedCriterion(contest, card)?.key : undefined,
    mark: warned ? 'warning' : replacing && 'editing',
  };
}

/** Scrolls just far enough to keep the cursor's row in sight, where the tiles do not all fit. */
function useCursorInSight(row: number, rows: number) {
  const ref = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const y = Math.max(0, ((row + 1) * contentHeight) / rows - viewHeight);
  useEffect(() => ref.current?.scrollTo({ y, animated: false }), [y]);
  return {
    ref,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setViewHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
  };
}

type TileProps = CardTileProps & { readonly card: SheetCard; readonly width: number };

// A value redraws only the tiles that it changes.
const Tile = memo(function Tile({ card, width, ...tile }: TileProps) {
  const attempt = useAttempt();
  return (
    <View style={{ width }}>
      <CardTile {...tile} onPress={() => attempt(() => goToCard(card))} />
    </View>
  );
});

export function SheetTiles({ entry, sheet }: { readonly entry: EntryState; readonly sheet: Sheet }) {
  const { contest } = entry;
  const titles = sheet.cards.map((card) => cardTitle(contest, sheet, card));
  const { columns, width, digitSize } = useSheetTileFit(contest.rules, titles);
  const rows = Math.ceil(sheet.cards.length / columns);
  const scrolling = useCursorInSight(sheet.cursor === null ? rows - 1 : Math.floor(sheet.cursor / columns), rows);
  return (
    <ScrollView {...scrolling} contentContainerClassName="flex-row flex-wrap gap-2">
      {sheet.cards.map((card, index) => (
        <Tile
          key={index}
          card={card}
          width={width}
          title={cardTitle(contest, sheet, card)}
          criteria={contest.rules.criteria}
          digitSize={digitSize}
          {...faceOf(entry, sheet, card)}
        />
      ))}
      {sheet.cursor === null && !hasUnsaved(entry) && (
        <View className="w-full">
          <ShortTable contest={contest} table={sheet.table} />
        </View>
      )}
    </ScrollView>
  );
}
