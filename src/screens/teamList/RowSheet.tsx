import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { divisionOf } from '../../contest/lookup';
import { withRefusal, withRowChoice } from '../../directory/teamList/plan/choices';
import type { PlannedRow, RowChoice } from '../../directory/teamList/plan/types';
import { acceptedOf } from '../../directory/teamList/plan/values';
import { describeChange, whereIs } from '../../directory/teamList/plan/wording';
import { deviceRegion } from '../../services/locale';
import { ChoiceRow } from '../directory/ChoiceRow';
import { teamRow } from '../directory/teamRow';
import type { Preview } from './usePreview';

function Group({
  title,
  role,
  children,
}: PropsWithChildren<{ readonly title: string; readonly role: 'group' | 'radiogroup' }>) {
  return (
    <View role={role} aria-label={title}>
      <Text variant="label" color="muted" className="px-4 pt-4">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface RowSheetProps {
  readonly planned: PlannedRow;
  readonly preview: Preview;
  readonly onClose: () => void;
}

/** Everything that can be changed about one row. */
export function RowSheet({ planned, preview: { plan, contest, choices, choose }, onClose }: RowSheetProps) {
  const { row, outcome, details, candidates, match, entered } = planned;
  const say = (choice: RowChoice) => choose(withRowChoice(choices, row, choice));
  const picksDivision = plan.divisions.names.length > 0 && outcome !== 'skipped' && outcome !== 'repeat';
  const changes = planned.changes.filter(({ aspect }) => !picksDivision || aspect !== 'division');
  const division = acceptedOf(planned.changes).division ?? (contest && entered && divisionOf(contest, entered)?.name);
  return (
    <Sheet title={details.name} onClose={onClose}>
      <ToggleRow
        flat
        kind="checkbox"
        title={`Import row ${row.line}`}
        detail={row.skipped}
        value={outcome !== 'skipped'}
        onChange={(included) => say({ included })}
      />
      {changes.length > 0 && (
        <Group role="group" title="Take from this row">
          {changes.map((change) => (
            <ToggleRow
              key={change.aspect}
              flat
              kind="checkbox"
              title={describeChange(change, deviceRegion, contest)}
              value={!change.refused}
              onChange={(isTaken) => choose(withRefusal(choices, row, change.aspect, !isTaken))}
            />
          ))}
        </Group>
      )}
      {candidates.length > 0 && (
        <Group role="radiogroup" title="Which team is it?">
          {candidates.map((candidate) => (
            <ChoiceRow
              key={candidate.match}
              title={`${candidate.details.name}, ${whereIs(candidate)}`}
              detail={[teamRow(candidate.details).detail, candidate.reason].filter(Boolean).join('\n')}
              chosen={candidate.match === match}
              onPress={() => say({ match: candidate.match })}
            />
          ))}
          <ChoiceRow
            title="A different team"
            detail="Added as new"
            chosen={match === null}
            onPress={() => say({ match: null })}
          />
        </Group>
      )}
      {picksDivision && (
        <Group role="radiogroup" title="Division">
          {plan.divisions.names.map((name) => (
            <ChoiceRow key={name} title={name} chosen={name === division} onPress={() => say({ division: name })} />
          ))}
        </Group>
      )}
    </Sheet>
  );
}
