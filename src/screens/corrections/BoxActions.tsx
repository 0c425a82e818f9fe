import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { NOT_ENTERED } from '../../contest/cards/rulings';
import { leadName, leads } from '../../contest/crew/crew';
import { absenceOf, entryOf, hostCard, penaltyOn } from '../../contest/entries';
import { categoryOf, rulesOf, takesVotes } from '../../contest/lookup';
import type { Contest, EntryRef, Ruling } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { makeRuling, ruleMissing, ruleNoTurnIn } from '../../stores/cards/rulings';
import { PenaltySheet } from './PenaltySheet';
import { ReasonSheet } from './ReasonSheet';
import { absenceEffect } from './rulingEffects';

export function BoxActions({ contest, box }: { readonly contest: Contest; readonly box: EntryRef }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [sheet, setSheet] = useState<'penalty' | 'disqualified' | null>(null);
  const close = () => setSheet(null);
  const rule = (ruling: Ruling) => attempt(() => makeRuling(box, ruling));
  const entry = entryOf(contest, box);
  const absence = absenceOf(entry);
  const host = hostCard(contest, box);
  const isVote = takesVotes(categoryOf(contest, box.categoryId));
  const move = host && (
    <Row
      icon="swap-horiz"
      title="Move or swap box"
      detail="Keyed under the wrong box, table or category"
      onPress={() => navigation.navigate('Move', { scope: 'box', from: { ...box, judgeId: host.judgeId } })}
    />
  );
  if (!leads(contest)) return move || <Note>{`${leadName(contest)} makes the rulings.`}</Note>;

  return (
    <Section title={isVote ? 'Rulings' : 'The whole box'}>
      {move}
      {!isVote && absence?.kind !== 'noTurnIn' && (
        <Row
          icon="block"
          title="No turn-in"
          detail="Missing or late"
          onPress={() => attempt(() => ruleNoTurnIn(box))}
        />
      )}
      {!isVote && (
        <Row icon="gavel" title="Penalty" detail="On one criterion or all" onPress={() => setSheet('penalty')} />
      )}
      {absence?.kind !== 'disqualified' && (
        <Row
          icon="flag"
          title="Disqualified"
          detail="Scores 0 in this category"
          onPress={() => setSheet('disqualified')}
        />
      )}
      {absence?.kind !== 'notEntered' && (
        <Row
          icon="remove-circle-outline"
          title="Not entered"
          detail="The team is not in this category"
          onPress={() => attempt(() => ruleMissing(box, NOT_ENTERED))}
        />
      )}
      {sheet === 'penalty' && (
        <PenaltySheet rules={rulesOf(contest, box)} penalty={penaltyOn(entry)} onApply={rule} onClose={close} />
      )}
      {sheet === 'disqualified' && (
        <ReasonSheet
          title="Disqualified"
          message={absenceEffect('disqualified', isVote)}
          ruling={{ kind: 'disqualified', reason: absence?.reason }}
          confirmLabel="Disqualify"
          onConfirm={(ruling) => makeRuling(box, ruling)}
          onClose={close}
        />
      )}
    </Section>
  );
}
