import { useState } from 'react';

import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { hasDivisions } from '../../contest/teams/divisions';
import { knownKind } from '../../contest/teams/numberRanges';
import { BLANK_TEAM } from '../../contest/teams/teamDetails';
import { nextKnownNumber } from '../../contest/teams/turnInNumbers';
import { searchTeams } from '../../directory/search';
import type { Directory, DirectoryTeam } from '../../directory/types';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { currentContest } from '../../stores/contests/contests';
import { confirmNewTeam, enterNewTeam, type TeamInContest } from '../../stores/teams/teams';
import { ReachNote } from '../directory/ReachNote';
import { TeamForm } from '../directory/TeamForm';
import { formValuesOf } from '../directory/teamFormValues';
import { recordRow } from '../directory/teamRow';
import { NamesakeNote } from './NamesakeNote';
import { useAvailableTeams } from './useAvailableTeams';

const SUGGEST = { fromLength: 3, most: 3 };

function blankForm(name = '') {
  const contest = currentContest();
  return formValuesOf({ ...BLANK_TEAM, name, [knownKind(contest)]: nextKnownNumber(contest) });
}

interface SuggestionsProps {
  readonly available: Directory;
  readonly name: string;
  readonly onPick: (record: DirectoryTeam) => void;
}

function Suggestions({ available, name, onPick }: SuggestionsProps) {
  const found = name.trim().length < SUGGEST.fromLength ? [] : searchTeams(available, name).slice(0, SUGGEST.most);
  if (found.length === 0) return null;
  return (
    <Section title="Fill in from the directory">
      {found.map((record) => (
        <Row key={record.id} icon="history" {...recordRow(record)} onPress={() => onPick(record)} />
      ))}
    </Section>
  );
}

export function NewTeamScreen({ route: { params } }: RouteProps<'NewTeam'>) {
  const contest = useContest();
  const available = useAvailableTeams(contest);
  const [picked, setPicked] = useState<DirectoryTeam>();
  // Typing over the name means another team, and must not rename the one that was picked.
  const pickedFor = (name: string) => (picked?.name === name.trim() ? picked : undefined);

  async function save(team: TeamInContest) {
    if (!(await confirmNewTeam(team))) return false;
    enterNewTeam(team, pickedFor(team.details.name));
    setPicked(undefined);
    return true;
  }

  return (
    <TeamForm
      title="New team"
      subtitle={hasDivisions(contest) ? 'The name and the division are required' : 'Only the name is required'}
      contest={contest}
      help="teams"
      initial={blankForm(params?.name)}
      nextValues={blankForm}
      onSave={save}
      underName={({ name, fill }) => (
        <>
          <NamesakeNote contest={contest} name={name} />
          {picked && pickedFor(name) ? (
            <ReachNote record={picked} madeIn={contest} />
          ) : (
            <Suggestions
              available={available}
              name={name}
              onPick={(record) => {
                setPicked(record);
                fill(record);
              }}
            />
          )}
        </>
      )}
    />
  );
}
