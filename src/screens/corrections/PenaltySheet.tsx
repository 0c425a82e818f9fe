import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import type { RuleSet, Ruling } from '../../contest/types';
import { penaltyEffect } from './RulingBanner';

interface PenaltySheetProps {
  readonly rules: RuleSet;
  readonly ruling: Ruling | null;
  readonly onApply: (ruling: Ruling) => void;
  readonly onClose: () => void;
}

export function PenaltySheet({ rules, ruling, onApply, onClose }: PenaltySheetProps) {
  const [chosen, setChosen] = useState(ruling?.kind === 'penalty' ? ruling.criteria : []);
  const keys = rules.criteria.map(({ key }) => key);
  const apply = () => {
    onClose();
    onApply({ kind: 'penalty', criteria: chosen });
  };
  return (
    <Sheet title="Penalty" onClose={onClose}>
      <Text color="muted" className="px-4 pb-2">
        {penaltyEffect(rules)}
      </Text>
      <ToggleRow
        flat
        kind="checkbox"
        title="All criteria"
        value={chosen.length === keys.length}
        onChange={(on) => setChosen(on ? keys : [])}
      />
      {rules.criteria.map(({ key, label }) => (
        <ToggleRow
          key={key}
          flat
          kind="checkbox"
          title={label}
          value={chosen.includes(key)}
          onChange={(on) => setChosen(keys.filter((each) => (each === key ? on : chosen.includes(each))))}
        />
      ))}
      <View className="px-4 pt-2">
        <Button label="Apply penalty" disabled={chosen.length === 0} onPress={apply} />
      </View>
    </Sheet>
  );
}
