import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { teamOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { teamReport, teamsByName } from '../../reports/team/teamReport';
import type { RouteProps } from '../../routes/routes';
import { nameInResults } from '../../scoring/placingWording';
import { standingsOf } from '../../scoring/standings';
import { shareTeamZip } from '../../stores/reports/exportResults';
import { reportSetting } from '../../stores/reports/reports';
import { captainsAddress, sendToCaptain } from '../../stores/reports/sendToCaptain';
import { countOf } from '../../text/wording';
import { needingResults } from '../results/needingResults';
import { ReportScreen } from './ReportScreen';
import { SeveralTeamsSheet } from './SeveralTeamsSheet';
import { TeamListSheet } from './TeamListSheet';

const TITLE = 'Team PDFs';

/** Whose reports are shown, printed and shared. */
interface Audience {
  readonly value: string;
  readonly label: string;
  /** Null for every team. */
  readonly teamIds: readonly string[] | null;
}

const ALL_TEAMS: Audience = { value: 'all', label: 'All teams', teamIds: null };
const SEVERAL: Audience = { value: 'several', label: 'Several teams…', teamIds: [] };

const oneTeam = (id: string, label: string): Audience => ({ value: `team ${id}`, label, teamIds: [id] });

function audiencesIn(contest: Contest): Audience[] {
  const teams = teamsByName(contest);
  const { divisions } = standingsOf(contest);
  const byDivision = (divisions.length > 1 ? divisions : []).map(({ id, name }) => ({
    value: `division ${id}`,
    label: `All teams in ${name}`,
    teamIds: teams.map((team) => team.id).filter((teamId) => (teamOf(contest, teamId).divisionId ?? '') === id),
  }));
  return [ALL_TEAMS, ...byDivision, SEVERAL, ...teams.map(({ id, name }) => oneTeam(id, name))];
}

function TeamReports({ route: { params } }: RouteProps<'TeamReports'>) {
  const contest = useContest();
  const attempt = useAttempt();
  const [audience, setAudience] = useState(() =>
    params ? oneTeam(params.teamId, nameInResults(contest, params.teamId)) : ALL_TEAMS,
  );
  const [sheet, setSheet] = useState<'whose' | 'several' | 'send'>();
  const { teamIds } = audience;
  const teamId = teamIds?.length === 1 ? teamIds[0] : undefined;
  const report = useMemo(() => teamReport(contest, reportSetting(), teamId ?? teamIds), [contest, teamId, teamIds]);

  const close = () => setSheet(undefined);
  const addressOf = (id: string) => captainsAddress(contest, id);
  const send = (id: string) => attempt(() => sendToCaptain(contest, id));
  const choose = (value: string) => {
    if (value === SEVERAL.value) setSheet('several');
    else setAudience(audiencesIn(contest).find((each) => each.value === value) ?? ALL_TEAMS);
  };
  const chooseSeveral = (ticked: readonly string[]) => {
    const inOrder = teamsByName(contest).flatMap(({ id }) => (ticked.includes(id) ? id : []));
    const [first] = inOrder;
    if (first && inOrder.length === 1) setAudience(oneTeam(first, nameInResults(contest, first)));
    else setAudience({ ...SEVERAL, label: countOf(inOrder.length, 'team'), teamIds: inOrder });
  };
  const hasAddresses = contest.teams.some(({ id }) => addressOf(id));
  return (
    <ReportScreen
      title={TITLE}
      report={report}
      actions={
        !teamId &&
        hasAddresses && <IconButton icon="mail-outline" label="E-mail a captain" onPress={() => setSheet('send')} />
      }
    >
      <View className="flex-row gap-2">
        <Chip label={audience.label} icon="arrow-drop-down" className="flex-1" onPress={() => setSheet('whose')} />
        {teamIds === null && shareTeamZip && (
          <Chip label="Share as zip" onPress={() => attempt(() => shareTeamZip?.(contest))} />
        )}
      </View>
      {teamId && addressOf(teamId) !== '' && (
        <Row icon="mail-outline" title="E-mail the captain" detail={addressOf(teamId)} onPress={() => send(teamId)} />
      )}
      {teamId && addressOf(teamId) === '' && hasAddresses && (
        <Note>This team has no e-mail address. Share sends its PDF another way.</Note>
      )}
      {sheet === 'whose' && (
        <PickerSheet
          title="Whose report?"
          options={audiencesIn(contest)}
          value={audience.value}
          onPick={choose}
          onClose={close}
        />
      )}
      {sheet === 'several' && (
        <SeveralTeamsSheet contest={contest} teamIds={teamIds ?? []} onPick={chooseSeveral} onClose={close} />
      )}
      {sheet === 'send' && (
        <TeamListSheet
          title="E-mail a captain"
          contest={contest}
          onClose={close}
          rowOf={({ id, name }) => (
            <Row
              flat
              title={name}
              detail={addressOf(id) || 'No address, so it is shared instead'}
              trailing={<Icon name={addressOf(id) ? 'mail-outline' : 'share'} color="muted" />}
              onPress={() => {
                close();
                send(id);
              }}
            />
          )}
        />
      )}
    </ReportScreen>
  );
}

export const TeamReportsScreen = needingResults({ title: TITLE, help: 'reports' }, TeamReports);
