import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { liftRuling, setRuling } from '../../contest/cards/rulings';
import { leads } from '../../contest/crew/crew';
import { describeRuling } from '../../contest/history/wording';
import { categoryOf, rulesOf, takesVotes } from '../../contest/lookup';
import type { Contest, EntryRef, Ruling } from '../../contest/types';
import { editContestWithUndo } from '../../stores/contests/contests';
import { ReasonSheet } from './ReasonSheet';
import { absenceEffect, penaltyEffect } from './rulingEffects';
import { useCorrect } from './useCorrect';

interface RulingBannerProps {
  readonly box: EntryRef;
  readonly ruling: Ruling;
  readonly contest: Contest;
}

export function RulingBanner({ box, ruling, contest }: RulingBannerProps) {
  const correct = useCorrect();
  const [isRewording, setRewording] = useState(false);
  const rules = rulesOf(contest, box);
  const title = describeRuling(ruling, rules);
  const reword = (reworded: Ruling) =>
    reworded.reason === ruling.reason ||
    editContestWithUndo('Reason saved', (current) => setRuling(current, box, reworded));
  return (
    <Panel className="gap-2">
      <Text role="heading" variant="title" color="warning">
        {title}
      </Text>
      {ruling.reason ? <Text variant="prose">{ruling.reason}</Text> : null}
      <Text color="muted">
        {ruling.kind === 'penalty'
          ? penaltyEffect(rules, ruling.criteria)
          : absenceEffect(ruling.kind, takesVotes(categoryOf(contest, box.categoryId)))}
      </Text>
      {!contest.finalized && leads(contest) && (
        <ButtonRow>
          <Button
            tone="tonal"
            className="grow"
            label={ruling.reason ? 'Edit reason' : 'Add reason'}
            onPress={() => setRewording(true)}
          />
          <Button
            tone="tonal"
            className="grow"
            label="Undo ruling"
            onPress={() => correct('Ruling undone', (current) => liftRuling(current, box, ruling.kind))}
          />
        </ButtonRow>
      )}
      {isRewording && (
        <ReasonSheet
          title={title}
          ruling={ruling}
          confirmLabel="Save reason"
          onConfirm={reword}
          onClose={() => setRewording(false)}
        />
      )}
    </Panel>
  );
}
