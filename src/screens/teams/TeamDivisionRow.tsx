import { useWindowDimensions, View } from 'react-native';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { divisionOf } from '../../contest/lookup';
import { assignDivision, divisionsOf } from '../../contest/teams/divisions';
import { distinctName } from '../../contest/teams/namesakes';
import type { Contest, ContestTeam } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editDivisions } from '../../stores/teams/divisions';
import { DivisionChoice } from './DivisionChoice';

const CHOICE = { perLetter: 9, perOption: 32, widestBesideName: 180 };

/** One touch moves the team. The choice stands beside the name where it is short enough, and otherwise under it. */
export function TeamDivisionRow({ contest, team }: { readonly contest: Contest; readonly team: ContestTeam }) {
  const attempt = useAttempt();
  const { fontScale } = useWindowDimensions();
  const name = distinctName(contest.teams, team);
  if (contest.finalized) return <Row title={name} detail={divisionOf(contest, team)?.name} />;

  const divisions = divisionsOf(contest);
  const width = divisions.reduce(
    (sum, each) => sum + each.name.length * CHOICE.perLetter * fontScale + CHOICE.perOption,
    0,
  );
  const isBeside = width <= CHOICE.widestBesideName;
  const move = (divisionId: string) =>
    attempt(() => editDivisions((current) => assignDivision(current, [team.id], divisionId)));
  return (
    <View className={`gap-2 rounded-row border border-hairline bg-card p-2 ${isBeside ? 'flex-row items-center' : ''}`}>
      <Text variant="title" className={`px-2 ${isBeside ? 'flex-1' : ''}`}>
        {name}
      </Text>
      <View style={isBeside && { width }}>
        <DivisionChoice
          label={`Division of ${name}`}
          divisions={divisions}
          value={team.divisionId ?? ''}
          onChange={move}
        />
      </View>
    </View>
  );
}
