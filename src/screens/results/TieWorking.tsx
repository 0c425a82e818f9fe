import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { rulesOf } from '../../contest/lookup';
import { DRAW_STEP, tieStepName } from '../../contest/rules/rules';
import type { Contest } from '../../contest/types';
import type { Position } from '../../scoring/analysis/field';
import { nameInResults } from '../../scoring/placingWording';
import { type Placing, tieTrail } from '../../scoring/ranking';
import { tieFigures, tieMethod } from '../../scoring/tieWording';
import { FigureLine } from './FigureLine';

/** The teams on the same total that are listed next to this one, and the one that its badge refers to. */
function rivalsOf(placings: readonly Placing[], placing: Placing): Placing[] {
  const index = placings.indexOf(placing);
  return placings.filter(
    (other, at) =>
      other.place !== null &&
      other.total === placing.total &&
      (Math.abs(at - index) === 1 || other.teamId === placing.tie?.rivalId),
  );
}

/** Each tie step that was tried, with this team's figure first. */
export function TieWorking({ contest, position }: { readonly contest: Contest; readonly position: Position }) {
  const { ranking, placing } = position;
  const rules = rulesOf(contest, ranking);
  const rivals = placing.place === null ? [] : rivalsOf(ranking.placings, placing);
  if (rivals.length === 0) return null;
  const isDrawn = rivals.some((rival) => tieTrail(placing, rival, rules).at(-1)?.step === DRAW_STEP);
  const cards = rules.tieSumsIncludeDropped ? 'every card, including the dropped one' : 'the counted cards';
  const addsScorecards =
    !ranking.category && contest.categories.some((each) => each.countsForOverall && each.scorecard);
  const sums = addsScorecards ? `${cards}, in the categories that are judged on it` : cards;
  return (
    <Section title="Level on points">
      {rivals.map((rival) => {
        const trail = tieTrail(placing, rival, rules);
        const deciding = trail.find(({ own, rival: theirs }) => own !== theirs);
        const unbroken = rules.tieBreakOn ? 'No step parts them' : 'Tie-break is off';
        return (
          <Panel key={rival.teamId} className="gap-2">
            <Text variant="title">{`Against ${nameInResults(contest, rival.teamId)}`}</Text>
            {trail.map((comparison, index) => (
              <FigureLine
                key={comparison.step}
                label={`Step ${index + 1}: ${tieStepName(rules, comparison.step)}`}
                figure={tieFigures(comparison)}
              />
            ))}
            <FigureLine
              isResult
              label={deciding ? tieMethod(rules, deciding) : unbroken}
              figure={!deciding ? 'Shared place' : deciding.own > deciding.rival ? 'Won' : 'Lost'}
            />
          </Panel>
        );
      })}
      {rules.tieBreakOn && <Note>{`The higher figure wins. A criterion’s sum is over ${sums}.`}</Note>}
      {isDrawn && (
        <Note>
          The draw is like names from a hat. Each category, and overall, has its own random order of the teams, and no
          restart, correction or import changes it.
        </Note>
      )}
    </Section>
  );
}
