import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { rulesOf } from '../../contest/lookup';
import { ruleFacts } from '../../contest/rules/ruleWording';
import type { Contest, RuleSet } from '../../contest/types';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { editContest } from '../../stores/contests/contests';
import { SaveAsSheet } from './SaveAsSheet';
import { TIE_NOTE_SWITCH } from './TieSection';

function Facts({ title, rules }: { readonly title: string; readonly rules: RuleSet }) {
  return (
    <Panel className="gap-4">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {ruleFacts(rules).map(([label, value]) => (
        <View key={label} accessible>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="prose">{value}</Text>
        </View>
      ))}
    </Panel>
  );
}

/** A final contest's rules, to read, with the one switch that never locks. */
export function FinalRules({ contest }: { readonly contest: Contest }) {
  const { name, rules, categories } = contest;
  const defaultCategories = categories.map(({ id: _id, ...category }) => category);
  const attempt = useAttempt();
  const [showTieMethod, setShowTieMethod] = useState(rules.showTieMethod);
  const [copying, setCopying] = useState(false);
  const leave = useGuardedExit(showTieMethod !== rules.showTieMethod);
  const save = () => editContest((current) => ({ ...current, rules: { ...current.rules, showTieMethod } }));
  return (
    <Screen
      title="Rules"
      subtitle={name}
      help="rules"
      footer={
        <ButtonRow>
          <Button tone="tonal" label="Save as rule set" className="grow" onPress={() => setCopying(true)} />
          <Button label="Save" className="grow" onPress={() => attempt(save) && leave()} />
        </ButtonRow>
      }
    >
      <Note tone="warning">This contest is final. Only this switch can change until you reopen it from Results.</Note>
      <ToggleRow {...TIE_NOTE_SWITCH} value={showTieMethod} onChange={setShowTieMethod} />
      <Facts title={rules.name} rules={rules} />
      {categories.map(
        ({ id, name: title, scorecard }) =>
          scorecard && <Facts key={id} title={title} rules={rulesOf(contest, { categoryId: id })} />,
      )}
      {copying && (
        <SaveAsSheet rules={{ ...rules, showTieMethod, defaultCategories }} onClose={() => setCopying(false)} />
      )}
    </Screen>
  );
}
