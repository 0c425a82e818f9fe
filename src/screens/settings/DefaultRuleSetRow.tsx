import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { PickerSheet } from '../../components/PickerSheet';
import { PresetNotice } from '../../components/PresetNotice';
import { Row } from '../../components/Row';
import { summariseRules } from '../../contest/rules/ruleWording';
import { useDefaultRuleSet, useRuleSets } from '../../stores/rules/ruleSets';

const TITLE = 'Default rule set';

export function DefaultRuleSetRow({ onChange }: { readonly onChange: (ruleSetId: string) => void }) {
  const navigation = useNavigation();
  const ruleSets = useRuleSets();
  const chosen = useDefaultRuleSet();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Row
        icon="tune"
        title={TITLE}
        detail={chosen.name}
        onPress={() => setPicking(true)}
        action={
          <IconButton
            icon="edit"
            label={`Edit ${chosen.name}`}
            onPress={() => navigation.navigate('Rules', { ruleSetId: chosen.id })}
          />
        }
      />
      <PresetNotice preset={chosen.preset} />
      {picking && (
        <PickerSheet
          title={TITLE}
          options={ruleSets.map((rules) => ({ value: rules.id, label: rules.name, detail: summariseRules(rules) }))}
          value={chosen.id}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
