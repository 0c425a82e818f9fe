import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CannotScore, useScoringBar } from '../../components/CannotScore';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { PickerSheet } from '../../components/PickerSheet';
import { Screen } from '../../components/Screen';
import { UndoButton } from '../../components/UndoButton';
import { absenceOf, entryOf } from '../../contest/entries';
import { ABSENCE_LABELS } from '../../contest/history/wording';
import { categoryOf } from '../../contest/lookup';
import { categoryProgress } from '../../contest/progress';
import { distinctName } from '../../contest/teams/namesakes';
import type { Contest } from '../../contest/types';
import { inNameOrder } from '../../directory/search';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { teamsLeftBlank } from '../../stores/votes/counts';
import { countOf, formatCount } from '../../text/wording';
import { FinalNote } from '../hub/FinalNote';
import { CountList } from './CountList';
import { useCountKeying } from './useCountKeying';

/** With those who are not entered, so that the ruling can be lifted. */
const everyTeam = (contest: Contest, categoryId: string) =>
  inNameOrder(contest.teams).map((team) => {
    const absence = absenceOf(entryOf(contest, { categoryId, teamId: team.id }));
    return {
      value: team.id,
      label: distinctName(contest.teams, team),
      detail: absence && ABSENCE_LABELS[absence.kind],
    };
  });

function Votes({ contest, categoryId }: { readonly contest: Contest; readonly categoryId: string }) {
  const navigation = useNavigation();
  const keying = useCountKeying(categoryId);
  const [sheet, setSheet] = useState<'menu' | 'teams' | null>(null);
  const close = () => setSheet(null);
  const open = (teamId: string) => navigation.navigate('Box', { categoryId, teamId });
  const { name } = categoryOf(contest, categoryId);
  const { votesIn, votesDue } = categoryProgress(contest, categoryId);
  return (
    <Screen
      title={name}
      subtitle={`${formatCount(votesIn)} of ${countOf(votesDue, 'team')} counted`}
      help="votes"
      scroll={false}
      actions={
        !contest.finalized && (
          <>
            <UndoButton disabled={!keying.canUndo} onPress={keying.undo} />
            <IconButton icon="more-vert" label="Votes menu" onPress={() => setSheet('menu')} />
          </>
        )
      }
      footer={
        !contest.finalized &&
        (teamsLeftBlank(contest, categoryId).length > 0 ? (
          <Button tone="tonal" label="Set the rest to 0" onPress={keying.zeroTheRest} />
        ) : (
          <Button label="Done" onPress={() => void keying.finish().then((leaves) => leaves && navigation.goBack())} />
        ))
      }
    >
      {contest.finalized && (
        <View className="px-4 pb-2">
          <FinalNote />
        </View>
      )}
      <CountList contest={contest} categoryId={categoryId} keying={keying} onOpen={open} />
      {sheet === 'menu' && (
        <MenuSheet
          title={name}
          onClose={close}
          items={[
            {
              icon: 'flag',
              title: 'Rule on a team',
              detail: 'Disqualified or Not entered',
              onPress: () => setSheet('teams'),
            },
            { icon: 'history', title: 'History', onPress: () => navigation.navigate('History') },
          ]}
        />
      )}
      {sheet === 'teams' && (
        <PickerSheet title="Rule on a team" options={everyTeam(contest, categoryId)} onPick={open} onClose={close} />
      )}
    </Screen>
  );
}

export function VotesScreen({ route: { params } }: RouteProps<'Votes'>) {
  const contest = useContest();
  const bar = useScoringBar(contest, { needsJudges: false });
  if (bar && !contest.finalized) return <CannotScore bar={bar} screen={{ title: 'Votes', help: 'votes' }} />;
  return <Votes key={params.categoryId} contest={contest} categoryId={params.categoryId} />;
}
