import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { ToggleRow } from '../../components/ToggleRow';
import { MOST_DIVISIONS } from '../../contest/teams/divisions';
import { withAllAnswered } from '../../directory/teamList/plan/choices';
import { droppedCount } from '../../directory/teamList/plan/wording';
import { prizeWarningFor } from '../../stores/teams/importList';
import { countOf, formatCount, listOf } from '../../text/wording';
import { AbsentTeamsSheet } from './AbsentTeamsSheet';
import { DivisionChoice } from './DivisionChoice';
import { useObstacle } from './useObstacle';
import type { Preview } from './usePreview';

interface NoticeProps {
  readonly preview: Preview;
}

const MOST_COLUMNS_NAMED = 8;
const FEWEST_ANSWERED_AT_ONCE = 3;

function LeftOut({ preview: { list } }: NoticeProps) {
  const named = list.leftOut.slice(0, MOST_COLUMNS_NAMED).map((heading) => `“${heading}”`);
  const more = list.leftOut.length - named.length;
  if (named.length === 0) return null;
  const columns = listOf(more > 0 ? [...named, `${formatCount(more)} more`] : named);
  return <Note>{`Left out: ${columns}. Open Columns to change that.`}</Note>;
}

function Divisions({ preview }: NoticeProps) {
  const [choosing, setChoosing] = useState(false);
  const { plan, contest, choices, choose } = preview;
  const prizeWarning = contest && prizeWarningFor(plan);
  const { unknown, canCreate, teamsWithout, chosen } = plan.divisions;
  const count = countOf(unknown.length, 'division');
  return (
    <>
      {unknown.length > 0 && canCreate && (
        <ToggleRow
          title={`Create ${count}`}
          detail={listOf(unknown)}
          value={choices.createsDivisions}
          onChange={(createsDivisions) => choose({ ...choices, createsDivisions })}
        />
      )}
      {prizeWarning && <Note tone="warning">{prizeWarning}</Note>}
      {!canCreate && (
        <Note tone="warning">{`The list names ${count} that are left out, since a contest can have ${MOST_DIVISIONS}.`}</Note>
      )}
      {teamsWithout > 0 && (
        <Row
          icon={chosen ? 'category' : 'warning'}
          color={chosen ? 'muted' : 'warning'}
          title={`${countOf(teamsWithout, 'team')} with no division`}
          detail={chosen ? `Going into ${chosen}` : 'Choose one for all, or tap a team to choose its own'}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && <DivisionChoice preview={preview} onClose={() => setChoosing(false)} />}
    </>
  );
}

function Absent({ preview }: NoticeProps) {
  const [choosing, setChoosing] = useState(false);
  const { plan, contest } = preview;
  if (!contest || contest.finalized || plan.absent.length === 0) return null;
  const dropped = droppedCount(plan);
  return (
    <>
      <Row
        icon="group-remove"
        title={`${countOf(plan.absent.length, 'team')} not on this list`}
        detail={
          dropped > 0
            ? `${formatCount(dropped)} to be dropped from the contest`
            : 'Staying in the contest. Tap to drop.'
        }
        onPress={() => setChoosing(true)}
      />
      {choosing && <AbsentTeamsSheet preview={preview} contest={contest} onClose={() => setChoosing(false)} />}
    </>
  );
}

function Unsure({ preview: { plan, choices, choose } }: NoticeProps) {
  const count = plan.teams.filter(({ outcome }) => outcome === 'unsure').length;
  if (count === 0) return null;
  const answerAll = (isSame: boolean) => () => choose(withAllAnswered(choices, plan, isSame));
  return (
    <>
      <Note tone="warning">{`${countOf(count, 'row')} may be the same team as another. A row that you do not answer is added as a new team.`}</Note>
      {count >= FEWEST_ANSWERED_AT_ONCE && (
        <ButtonRow>
          <Button tone="tonal" label="All the same" className="grow" onPress={answerAll(true)} />
          <Button tone="tonal" label="All different" className="grow" onPress={answerAll(false)} />
        </ButtonRow>
      )}
    </>
  );
}

/** What concerns the list as a whole. A clean list has none of it. */
export function PlanNotices({ preview }: NoticeProps) {
  const obstacle = useObstacle(preview);
  return (
    <>
      {obstacle && <Note tone="warning">{obstacle}</Note>}
      {preview.list.doubts.map((doubt) => (
        <Note key={doubt} tone="warning">
          {doubt}
        </Note>
      ))}
      <LeftOut preview={preview} />
      <Divisions preview={preview} />
      <Absent preview={preview} />
      <Unsure preview={preview} />
    </>
  );
}
