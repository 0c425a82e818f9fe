import { useMemo } from 'react';
import { View } from 'react-native';

import { List } from '../../components/List';
import { Row, type RowProps } from '../../components/Row';
import { Text } from '../../components/Text';
import { hasNamesake } from '../../contest/teams/namesakes';
import { isEmail } from '../../directory/details';
import type { ImportPlan, PlannedTeam } from '../../directory/teamList/plan';
import type { SkippedRow } from '../../directory/teamList/teams';
import { directoryTeams } from '../../stores/teams/directory';
import { formatCount } from '../../text/wording';
import { teamRow } from '../directory/teamRow';

function plannedRow({ team, match }: PlannedTeam): RowProps {
  const { title, detail } = teamRow(team);
  const warnings = [
    team.email !== '' && !isEmail(team.email) && 'Check the e-mail address',
    !match &&
      hasNamesake(directoryTeams(), team.name) &&
      'A team in the directory has this name, with another phone or captain',
  ].filter(Boolean);
  const outcome = match ? 'Matched in the directory' : 'New';
  return {
    title,
    detail: [detail, team.email, team.address, outcome, ...warnings].filter(Boolean).join('\n'),
    icon: warnings.length > 0 ? 'warning' : match ? 'link' : 'add',
    color: warnings.length > 0 ? 'warning' : 'muted',
  };
}

const skippedRow = ({ row, text, reason }: SkippedRow): RowProps => ({
  title: text,
  detail: `Skipped row ${row}. ${reason}.`,
  icon: 'block',
});

function Count({ count, label }: { readonly count: number; readonly label: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatCount(count)} ${label}`}
      className="flex-1 items-center rounded-row bg-raised py-2"
    >
      <Text variant="headline">{formatCount(count)}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

/** Skipped rows come first, since they are the ones to look at. */
export function PlanList({ plan: { teams, skipped } }: { readonly plan: ImportPlan }) {
  const lines = useMemo(() => [...skipped, ...teams], [skipped, teams]);
  const matched = teams.filter(({ match }) => match).length;
  return (
    <List
      tabIndex={0}
      data={lines}
      renderItem={({ item }) => <Row {...('team' in item ? plannedRow(item) : skippedRow(item))} />}
      ListHeaderComponent={
        <View className="flex-row gap-2 pb-4">
          <Count count={teams.length - matched} label="new" />
          <Count count={matched} label="matched" />
          <Count count={skipped.length} label="skipped" />
        </View>
      }
    />
  );
}
