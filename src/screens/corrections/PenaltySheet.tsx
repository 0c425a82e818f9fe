import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { withReason } from '../../contest/cards/rulings';
import type { Penalty, RuleSet, Ruling } from '../../contest/types';
import { penaltyEffect } from './rulingEffects';

interface PenaltySheetProps {
  readonly rules: RuleSet;
  readonly penalty: Penalty | undefined;
  readonly onApply: (penalty: Ruling) => void;
  readonly onClose: () => void;
}

export function PenaltySheet({ rules, penalty, onApply, onClose }: PenaltySheetProps) {
  const [chosen, setChosen] = useState(penalty?.criteria ?? []);
  const keys = rules.criteria.map(({ key }) => key);
  const apply = () => {
    onClose();
    onApply(withReason({ kind: 'penalty', criteria: chosen }, penalty?.reason));
  };
  return (
    <Sheet title="Penalty" onClose={onClose}>
      <Text color="muted" className="px-4 pb-2">
        {penaltyEffect(rules, keys)}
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
