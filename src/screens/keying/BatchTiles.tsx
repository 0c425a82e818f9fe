import { memo, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { CardTile, type CardTileProps, KEYED_ELSEWHERE } from '../../components/wheel/CardTile';
import { isStruck } from '../../contest/cards/trays';
import { isInConflict } from '../../contest/conflicts/disputed';
import { isKeyedElsewhere } from '../../contest/crew/secondKeying';
import { absenceOf, cardAt, entryOf, isSameBox } from '../../contest/entries';
import { ABSENCE_LABELS } from '../../contest/history/wording';
import {
  type Batch,
  type BatchCard,
  awaitedCriterion,
  cursorCard,
  isBegun,
  isCounted,
  obstacleOn,
  replacesSaved,
} from '../../contest/keying/batch';
import { cardTitle } from '../../contest/keying/wording';
import { rulesOf } from '../../contest/lookup';
import { useAttempt } from '../../hooks/useAttempt';
import { type KeyingState, hasUnsaved } from '../../stores/keying/state';
import { goToCard } from '../../stores/keying/values';
import { useBatchTileFit } from './layout';
import { ShortTable } from './ShortTable';

type Face = Pick<CardTileProps, 'values' | 'replacing' | 'awaited' | 'mark' | 'excuse' | 'struck'>;

function faceOf({ contest, findings }: KeyingState, batch: Batch, card: BatchCard): Face {
  const saved = cardAt(contest, card);
  const isCurrent = card === cursorCard(batch);
  if (saved && !isCurrent && !isBegun(card)) {
    if (isKeyedElsewhere(contest, card)) return KEYED_ELSEWHERE;
    return { values: saved.values, mark: isCounted(contest, card) ? 'saved' : 'warning' };
  }
  if (!isCurrent && !isBegun(card)) {
    if (isInConflict(contest, card)) return { values: card.values, excuse: 'In conflict', mark: 'warning' };
    const absence = batch.order === 'judge' && isStruck(contest, card) && absenceOf(entryOf(contest, card));
    if (absence) return { values: card.values, excuse: ABSENCE_LABELS[absence.kind], struck: true };
    if (obstacleOn(contest, batch, card)?.kind === 'entryFull') return { values: card.values, excuse: 'Not needed' };
  }
  const replacing = replacesSaved(contest, card) ? saved?.values : undefined;
  const warned = findings.some((found) => isSameBox(found, card) && found.judgeId === card.judgeId);
  return {
    values: card.values,
    replacing,
    awaited: isCurrent ? awaitedCriterion(contest, card)?.key : undefined,
    mark: warned ? 'warning' : isKeyedElsewhere(contest, card) ? 'elsewhere' : replacing && 'editing',
  };
}

/** Where the tiles do not all fit, keeps the cursor's row in sight, and the top of the next to show that there is more. */
function useCursorInSight(row: number, rows: number) {
  const ref = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const y = Math.max(0, Math.min(contentHeight, ((row + 1.4) * contentHeight) / rows) - viewHeight);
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
  const { columns, width, digitSize, runsDown } = useBatchTileFit(rules, titles, batch.order);
  const rows = Math.ceil(batch.cards.length / columns);
  const cursor = batch.cursor ?? batch.cards.length - 1;
  const scrolling = useCursorInSight(runsDown ? cursor % rows : Math.floor(cursor / columns), rows);
  const tiles = batch.cards.map((card, index) => (
    <Tile
      key={index}
      card={card}
      width={width}
      title={cardTitle(contest, batch, card)}
      criteria={rules.criteria}
      digitSize={digitSize}
      {...faceOf(keying, batch, card)}
    />
  ));
  return (
    <ScrollView {...scrolling} contentContainerClassName="flex-row flex-wrap gap-2">
      {runsDown
        ? Array.from({ length: columns }, (_, column) => (
            <View key={`column ${column}`} className="gap-2">
              {tiles.slice(column * rows, (column + 1) * rows)}
            </View>
          ))
        : tiles}
      {batch.cursor === null && !hasUnsaved(keying) && (
        <View className="w-full">
          <ShortTable contest={contest} categoryId={batch.categoryId} table={batch.table} />
        </View>
      )}
    </ScrollView>
  );
}
