import { useState } from 'react';

import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { leadNeeded } from '../../contest/crew/authority';
import { leads } from '../../contest/crew/crew';
import { limitMessage, LIMITS } from '../../contest/limits';
import { awaitsDivision } from '../../directory/teamList/plan/divisions';
import type { ImportPlan } from '../../directory/teamList/plan/types';
import { droppedCount } from '../../directory/teamList/plan/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { useSubscribed } from '../../stores/device/subscription';
import { importIntoContest, importIntoDirectory } from '../../stores/teams/importList';
import { countOf, formatCount } from '../../text/wording';
import { DivisionChoice } from './DivisionChoice';
import type { Preview } from './usePreview';

/** Why the contest cannot take the list as things stand, if it cannot. */
function obstacleTo({ plan, contest }: Preview, subscribed: boolean): string | undefined {
  if (!contest) return undefined;
  if (contest.finalized) return 'This contest is final. Reopen it from Results to change its teams.';
  if (!leads(contest)) return leadNeeded(contest).reason;
  const growth = plan.teams.filter(({ entered }) => !entered).length - droppedCount(plan);
  const size = contest.teams.length + growth;
  if (size > LIMITS.teams) return limitMessage('teams');
  const needsSubscription = !subscribed && growth > 0 && size > LIMITS.freeTeams;
  return needsSubscription ? `More than ${LIMITS.freeTeams} teams in a contest need a subscription.` : undefined;
}

export function ImportButtons({ preview, onDone }: { readonly preview: Preview; readonly onDone: () => void }) {
  const attempt = useAttempt();
  const [choosing, setChoosing] = useState(false);
  const { plan, contest } = preview;
  const obstacle = obstacleTo(preview, useSubscribed());
  const [count, dropped] = [plan.teams.length, droppedCount(plan)];
  const run = (store: (plan: ImportPlan) => void) => () => attempt(() => store(plan)) && onDone();

  return (
    <>
      {obstacle && (
        <>
          <Note tone="warning">{obstacle}</Note>
          <Button tone="tonal" label="Keep in the directory only" onPress={run(importIntoDirectory)} />
        </>
      )}
      {awaitsDivision(plan.divisions) && !contest?.finalized ? (
        <Button
          label={`Choose a division for ${countOf(plan.divisions.teamsWithout, 'team')}`}
          onPress={() => setChoosing(true)}
        />
      ) : (
        <Button
          label={`Import ${countOf(count, 'team')}${dropped > 0 ? ` and drop ${formatCount(dropped)}` : ''}`}
          disabled={count + dropped === 0 || contest?.finalized}
          onPress={run(contest ? importIntoContest : importIntoDirectory)}
        />
      )}
      {choosing && <DivisionChoice preview={preview} onClose={() => setChoosing(false)} />}
    </>
  );
}
