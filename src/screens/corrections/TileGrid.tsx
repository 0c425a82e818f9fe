import { View } from 'react-native';

import { CardTile, type CardTileProps } from '../../components/wheel/CardTile';
import { useTileFit } from '../../components/wheel/useTileFit';
import type { RuleSet } from '../../contest/types';

export type Tile = Omit<CardTileProps, 'criteria' | 'digitSize'>;

/** Saved cards, two to a row where their scores fit. */
export function TileGrid({ rules, tiles }: { readonly rules: RuleSet; readonly tiles: readonly Tile[] }) {
  const { columns, digitSize } = useTileFit(rules, 2);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {tiles.map((tile) => (
        <View key={tile.title} className="p-1" style={{ width: `${100 / columns}%` }}>
          <CardTile criteria={rules.criteria} digitSize={digitSize} {...tile} />
        </View>
      ))}
    </View>
  );
}
