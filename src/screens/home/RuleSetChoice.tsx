import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { IconButton } from '../../components/IconButton';
import { PresetNotice } from '../../components/PresetNotice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { noticeFor } from '../../contest/rules/presets';
import { summariseRuleSet } from '../../contest/rules/ruleWording';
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
        <Fragment key={rules.id}>
          <Row
            role="radio"
            aria-checked={rules === chosen}
            icon={rules === chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={rules === chosen ? 'ink' : 'muted'}
            title={rules.name}
            detail={[summariseRuleSet(rules), rules !== chosen && noticeFor(rules.preset)].filter(Boolean).join('\n')}
            onPress={() => onChoose(rules.id)}
            action={
              <IconButton
                icon="tune"
                label={`Edit ${rules.name}`}
                onPress={() => navigation.navigate('Rules', { ruleSetId: rules.id })}
              />
            }
          />
          {rules === chosen && <PresetNotice preset={rules.preset} />}
        </Fragment>
      ))}
    </Section>
  );
}
