import { useState } from 'react';

import { Button } from '../../components/Button';
import { awaitsDivision } from '../../directory/teamList/plan/divisions';
import type { ImportPlan } from '../../directory/teamList/plan/types';
import { droppedCount } from '../../directory/teamList/plan/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { importIntoContest, importIntoDirectory } from '../../stores/teams/importList';
import { countOf, formatCount } from '../../text/wording';
import { DivisionChoice } from './DivisionChoice';
import { useObstacle } from './useObstacle';
import type { Preview } from './usePreview';

export function ImportButtons({ preview, onDone }: { readonly preview: Preview; readonly onDone: () => void }) {
  const attempt = useAttempt();
  const [choosing, setChoosing] = useState(false);
  const { plan, contest } = preview;
  const obstacle = useObstacle(preview);
  const [count, dropped] = [plan.teams.length, droppedCount(plan)];
  const run = (store: (plan: ImportPlan) => void) => () => attempt(() => store(plan)) && onDone();

  return (
    <>
      {obstacle && <Button tone="tonal" label="Keep in the directory only" onPress={run(importIntoDirectory)} />}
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
