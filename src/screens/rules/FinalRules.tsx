import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { ruleFacts } from '../../contest/rules/ruleWording';
import type { Contest } from '../../contest/types';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { editContest } from '../../stores/contests/contests';
import { SaveAsSheet } from './SaveAsSheet';
import { TIE_NOTE_SWITCH } from './TieSection';

/** A final contest's rules, to read, with the one switch that never locks. */
export function FinalRules({ contest: { name, rules } }: { readonly contest: Contest }) {
  const attempt = useAttempt();
  const [showTieMethod, setShowTieMethod] = useState(rules.showTieMethod);
  const [copying, setCopying] = useState(false);
  const leave = useGuardedExit(showTieMethod !== rules.showTieMethod);
  const save = () => editContest((contest) => ({ ...contest, rules: { ...contest.rules, showTieMethod } }));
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
      <Panel className="gap-4">
        {ruleFacts(rules).map(([label, value]) => (
          <View key={label} accessible>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="prose">{value}</Text>
          </View>
        ))}
      </Panel>
      {copying && <SaveAsSheet rules={{ ...rules, showTieMethod }} onClose={() => setCopying(false)} />}
    </Screen>
  );
}
