import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { entryOf, hostCard, isAbsent, penaltyOn } from '../../contest/entries';
import { rulesOf } from '../../contest/lookup';
import type { Contest, EntryRef } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { makeRuling, ruleNoTurnIn } from '../../stores/cards/rulings';
import { PenaltySheet } from './PenaltySheet';

export function BoxActions({ contest, box }: { readonly contest: Contest; readonly box: EntryRef }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [penalising, setPenalising] = useState(false);
  const entry = entryOf(contest, box);
  const host = hostCard(contest, box);

  return (
    <Section title="The whole box">
      {host && (
        <Row
          icon="swap-horiz"
          title="Move or swap box"
          detail="Keyed under the wrong box, table or category"
          onPress={() => navigation.navigate('Move', { scope: 'box', from: { ...box, judgeId: host.judgeId } })}
        />
      )}
      {!isAbsent(entry) && (
        <Row
          icon="block"
          title="No turn-in"
          detail="Missing, late or not entered"
          onPress={() => attempt(() => ruleNoTurnIn(box))}
        />
      )}
      <Row icon="gavel" title="Penalty" detail="On one criterion or all" onPress={() => setPenalising(true)} />
      {penalising && (
        <PenaltySheet
          rules={rulesOf(contest, box)}
          penalty={penaltyOn(entry)}
          onApply={(ruling) => attempt(() => makeRuling(box, ruling))}
          onClose={() => setPenalising(false)}
        />
      )}
    </Section>
  );
}
