import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Contest } from '../../contest/types';
import { answerOf, withRowChoice } from '../../directory/teamList/plan/choices';
import type { Candidate, PlannedRow, RowChoice } from '../../directory/teamList/plan/types';
import { describeChange, whereIs } from '../../directory/teamList/plan/wording';
import { deviceRegion } from '../../services/locale';
import { teamRow } from '../directory/teamRow';
import type { Preview } from './usePreview';

const ICONS = {
  unsure: 'help-outline',
  skipped: 'block',
  repeat: 'merge',
  updated: 'edit',
  new: 'add',
  unchanged: 'link',
} as const;

function statusOf(planned: PlannedRow, contest?: Contest): string {
  const { outcome, row, reason } = planned;
  if (outcome === 'skipped') return `Skipped row ${row.line}. ${reason}.`;
  if (outcome === 'repeat') return `Row ${row.line}. ${reason}.`;
  if (outcome === 'new' || outcome === 'unsure') return 'New';
  const status = outcome === 'updated' ? 'Updated' : 'Unchanged';
  return contest && !planned.entered ? `${status}, and joins this contest` : status;
}

function linesOf(planned: PlannedRow, contest?: Contest): string[] {
  const { outcome, details, changes } = planned;
  if (outcome === 'skipped')
    return [statusOf(planned), planned.row.usable && details.name !== planned.row.text ? planned.row.text : ''];
  const isNew = outcome === 'new' || outcome === 'unsure';
  return [
    statusOf(planned, contest),
    outcome === 'repeat' ? '' : teamRow(details).detail,
    ...(isNew ? [details.email, details.address, details.notes] : []),
    ...changes.map(
      (change) => `${change.refused ? 'Not taken. ' : ''}${describeChange(change, deviceRegion, contest)}`,
    ),
  ];
}

function Question({
  candidate,
  onAnswer,
}: {
  readonly candidate: Candidate;
  readonly onAnswer: (isSame: boolean) => void;
}) {
  const { details, reason } = candidate;
  return (
    <View className="gap-2 px-4 pb-3">
      <View>
        <Text variant="label" color="warning">{`The same team as ${details.name}, ${whereIs(candidate)}?`}</Text>
        <Text color="muted">{[reason, teamRow(details).detail, details.email].filter(Boolean).join('\n')}</Text>
      </View>
      <ButtonRow>
        <Button tone="tonal" label="Same team" className="grow" onPress={() => onAnswer(true)} />
        <Button tone="tonal" label="Different" className="grow" onPress={() => onAnswer(false)} />
      </ButtonRow>
    </View>
  );
}

interface PlanRowProps {
  readonly planned: PlannedRow;
  readonly preview: Preview;
  readonly onOpen: () => void;
}

export function PlanRow({ planned, preview: { contest, choices, choose }, onOpen }: PlanRowProps) {
  const { row, outcome, details, warnings, candidates } = planned;
  const isSkipped = outcome === 'skipped';
  const say = (choice: RowChoice) => choose(withRowChoice(choices, row, choice));
  const tick = (
    <Touchable
      role="checkbox"
      aria-checked={!isSkipped}
      aria-label={`Include row ${row.line}`}
      className="h-12 w-12 items-center justify-center rounded-full"
      onPress={() => say({ included: isSkipped })}
    >
      <Icon name={isSkipped ? 'check-box-outline-blank' : 'check-box'} />
    </Touchable>
  );
  return (
    <View testID={`list-row-${row.line}`} className="rounded-row border border-hairline bg-card py-1">
      <Row
        flat
        icon={ICONS[outcome]}
        color={outcome === 'unsure' ? 'warning' : 'muted'}
        title={(row.usable && details.name) || row.text}
        detail={linesOf(planned, contest).filter(Boolean).join('\n')}
        action={row.usable && tick}
        onPress={row.usable ? onOpen : undefined}
      />
      {warnings.map((warning) => (
        <View key={warning} className="px-3 pb-2">
          <Note tone="warning">{warning}</Note>
        </View>
      ))}
      {outcome === 'unsure' && candidates[0] && (
        <Question candidate={candidates[0]} onAnswer={(isSame) => say(answerOf(planned, isSame))} />
      )}
    </View>
  );
}
