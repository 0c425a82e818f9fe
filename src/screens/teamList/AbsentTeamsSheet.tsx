import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { List } from '../../components/List';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/Sheet';
import { ToggleRow } from '../../components/ToggleRow';
import { listedName } from '../../contest/teams/namesakes';
import type { Contest } from '../../contest/types';
import { workOf } from '../../directory/teamWork';
import type { AbsentTeam } from '../../directory/teamList/plan/types';
import { teamRow } from '../directory/teamRow';
import type { Preview } from './usePreview';

interface AbsentTeamsSheetProps {
  readonly preview: Preview;
  readonly contest: Contest;
  readonly onClose: () => void;
}

export function AbsentTeamsSheet({ preview: { plan, choices, choose }, contest, onClose }: AbsentTeamsSheetProps) {
  function mark(teams: readonly AbsentTeam[], isDropped: boolean) {
    const dropped = new Set(choices.dropped);
    for (const { team } of teams) dropped[isDropped ? 'add' : 'delete'](team.id);
    choose({ ...choices, dropped });
  }

  // A team that has been scored is only ever dropped by its own tick.
  const unscored = plan.absent.filter(({ team }) => !workOf(contest, team.id));
  const allDropped = unscored.every(({ dropped }) => dropped);
  const dropAll = unscored.length < plan.absent.length ? 'Drop all unscored' : 'Drop all';

  const unanswered = new Map(
    plan.teams.flatMap(({ outcome, candidates, row }) =>
      outcome === 'unsure' ? [[candidates[0]?.match, row.line]] : [],
    ),
  );

  function rowOf(absent: AbsentTeam) {
    const { team, dropped, skippedRow } = absent;
    const work = workOf(contest, team.id);
    const lines = [
      teamRow(team).detail,
      skippedRow && `Skipped row ${skippedRow.row.line}. ${skippedRow.reason}.`,
      unanswered.has(team.directoryId) && `It may be row ${unanswered.get(team.directoryId)}, which is unanswered.`,
      work && `Dropping it also removes its ${work}.`,
    ];
    return (
      <ToggleRow
        flat
        kind="checkbox"
        icon={work ? 'warning' : undefined}
        color="warning"
        title={listedName(contest.teams, team)}
        detail={lines.filter(Boolean).join('\n')}
        value={dropped}
        onChange={(on) => mark([absent], on)}
      />
    );
  }

  return (
    <Sheet tall title="Not on this list" onClose={onClose}>
      <View className="px-3 pb-2">
        <Note>Tick the teams to drop from this contest. They stay in the directory.</Note>
      </View>
      <List flush data={plan.absent} renderItem={({ item }) => rowOf(item)} />
      <View className="px-4 py-3">
        <ButtonRow>
          <Button
            tone="tonal"
            label={allDropped ? 'Keep all' : dropAll}
            className="grow"
            onPress={() => mark(allDropped ? plan.absent : unscored, !allDropped)}
          />
          <Button label="Done" className="grow" onPress={onClose} />
        </ButtonRow>
      </View>
    </Sheet>
  );
}
