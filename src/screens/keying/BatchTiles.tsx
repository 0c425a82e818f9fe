import { memo, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { CardTile, type CardTileProps } from '../../components/wheel/CardTile';
import { cardAt, isSameBox } from '../../contest/entries';
import {
  type Batch,
  type BatchCard,
  awaitedCriterion,
  cursorCard,
  isBegun,
  isCounted,
  replacesSaved,
} from '../../contest/keying/batch';
import { cardTitle } from '../../contest/keying/wording';
import { rulesOf } from '../../contest/lookup';
import { useAttempt } from '../../hooks/useAttempt';
import { type KeyingState, hasUnsaved } from '../../stores/keying/state';
import { goToCard } from '../../stores/keying/values';
import { useBatchTileFit } from './layout';
import { ShortTable } from './ShortTable';

type Face = Pick<CardTileProps, 'values' | 'replacing' | 'awaited' | 'mark'>;

function faceOf({ contest, findings }: KeyingState, batch: Batch, card: BatchCard): Face {
  const saved = cardAt(contest, card);
  const isCurrent = card === cursorCard(batch);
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

type TileProps = CardTileProps & { readonly card: BatchCard; readonly width: number };

// A value redraws only the tiles that it changes.
const Tile = memo(function Tile({ card, width, ...tile }: TileProps) {
  const attempt = useAttempt();
  return (
    <View style={{ width }}>
      <CardTile {...tile} onPress={() => attempt(() => goToCard(card))} />
    </View>
  );
});

export function BatchTiles({ keying, batch }: { readonly keying: KeyingState; readonly batch: Batch }) {
  const { contest } = keying;
  const rules = rulesOf(contest, batch);
  const titles = batch.cards.map((card) => cardTitle(contest, batch, card));
  const { columns, width, digitSize } = useBatchTileFit(rules, titles);
  const rows = Math.ceil(batch.cards.length / columns);
  const scrolling = useCursorInSight(batch.cursor === null ? rows - 1 : Math.floor(batch.cursor / columns), rows);
  return (
    <ScrollView {...scrolling} contentContainerClassName="flex-row flex-wrap gap-2">
      {batch.cards.map((card, index) => (
        <Tile
          key={index}
          card={card}
          width={width}
          title={cardTitle(contest, batch, card)}
          criteria={rules.criteria}
          digitSize={digitSize}
          {...faceOf(keying, batch, card)}
        />
      ))}
      {batch.cursor === null && !hasUnsaved(keying) && (
        <View className="w-full">
          <ShortTable contest={contest} categoryId={batch.categoryId} table={batch.table} />
        </View>
      )}
    </ScrollView>
  );
}
