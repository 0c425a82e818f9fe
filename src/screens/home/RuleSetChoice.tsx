import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/IconButton';
import { PresetNotice } from '../../components/PresetNotice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { summariseRules } from '../../contest/rules/ruleWording';
import type { RuleSet } from '../../contest/types';
import { useRuleSets } from '../../stores/rules/ruleSets';

interface RuleSetChoiceProps {
  readonly chosen: RuleSet;
  readonly onChoose: (ruleSetId: string) => void;
}

export function RuleSetChoice({ chosen, onChoose }: RuleSetChoiceProps) {
  const navigation = useNavigation();
  return (
    <Section title="Rule set">
      {useRuleSets().map((rules) => (
        <Row
          key={rules.id}
          role="radio"
          aria-checked={rules === chosen}
          icon={rules === chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={rules === chosen ? 'ink' : 'muted'}
          title={rules.name}
          detail={summariseRules(rules)}
          onPress={() => onChoose(rules.id)}
          action={
            <IconButton
              icon="tune"
              label={`Edit ${rules.name}`}
              onPress={() => navigation.navigate('Rules', { ruleSetId: rules.id })}
            />
          }
        />
      ))}
      <PresetNotice preset={chosen.preset} />
    </Section>
  );
}
