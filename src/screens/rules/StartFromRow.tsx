import { useState } from 'react';

import { PickerSheet } from '../../components/PickerSheet';
import { PresetNotice } from '../../components/PresetNotice';
import { Row } from '../../components/Row';
import { summariseRules } from '../../contest/rules/ruleWording';
import type { RuleSet } from '../../contest/types';

interface StartFromRowProps {
  readonly base: Pick<RuleSet, 'name' | 'preset'>;
  readonly choices: readonly RuleSet[];
  readonly onPick: (rules: RuleSet) => void;
}

export function StartFromRow({ base, choices, onPick }: StartFromRowProps) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Row icon="rule" title={base.name} detail="Start from another rule set" onPress={() => setPicking(true)} />
      <PresetNotice preset={base.preset} />
      {picking && (
        <PickerSheet
          title="Start from a rule set"
          options={choices.map((rules) => ({ value: rules, label: rules.name, detail: summariseRules(rules) }))}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
