/** @jsxImportSource preact */
import { sumOf } from '../../base/lists';
import { divisionOf, takesVotes, teamOf } from '../../contest/lookup';
import type { Contest, RuleSet } from '../../contest/types';
import type { Position } from '../../scoring/analysis/field';
import type { CategoryResult, TeamResult } from '../../scoring/analysis/team';
import {
  describeGaps,
  describePenalty,
  describePlace,
  describeReasons,
  describeRulingCost,
  describeTable,
} from '../../scoring/analysis/wording';
import { ALL_DIVISIONS, championTitle, formatTotal, nameInResults, unplacedReason } from '../../scoring/placingWording';
import { isHonoured } from '../../scoring/prizeShares';
import { hasOverall, spansDivisions, standingsOf } from '../../scoring/standings';
import type { Placing } from '../../scoring/ranking';
import { medalFor } from '../../theme/palette';
import { heightOf, widthOf } from '../layout/measure';
import { INK } from '../layout/pageStyle';
import { type Piece } from '../layout/paginate';
import { tieNote } from '../tieNote';

const TEXT = { facts: 10, category: 15 };

export const HEADINGS_STYLE = `
.line { display: flex; align-items: baseline; white-space: nowrap }
.line .grow { white-space: normal }
.line > b { margin-left: 0.6em }
.rank { padding: 0 0.5em; border-radius: 1em }
.facts { color: ${INK.muted} }
.category { padding-top: 6px; border-top: 1px solid ${INK.hairline} }`;

const totalOf = ({ ranking, placing }: Position) => formatTotal(ranking.category, placing.total);

interface RankProps {
  readonly contest: Contest;
  readonly label: string;
  readonly position: Position;
}

function Rank({ contest, label, position }: RankProps) {
  const { ranking, placing } = position;
  const medal = isHonoured(contest, ranking, placing) ? medalFor(placing.place) : undefined;
  return (
    <>
      <b className="rank" style={medal ? { background: medal.fill, color: medal.ink } : { background: INK.raised }}>
        {label}
      </b>
      <b className="figure">{totalOf(position)}</b>
    </>
  );
}

const rankWidth = (label: string, position: Position) =>
  widthOf(label + totalOf(position), TEXT.category) + 2.2 * TEXT.category;

const joined = (facts: readonly (string | null | undefined | false)[]) => facts.filter(Boolean).join(' · ');

/** The place is already shown as shared, so only the method is left to say. */
const methodNote = (rules: RuleSet, placing: Placing) => tieNote(rules, { ...placing, shared: false });

function overallFacts(contest: Contest, overall: Position) {
  const { placing } = overall;
  return placing.place === null
    ? ['No overall place', unplacedReason(placing)]
    : [championTitle(placing), ...describeGaps(overall), methodNote(contest.rules, placing)];
}

/** The team's name and overall result, at the top of each of its pages. It never shows a turn-in number. */
export function teamHeading(contest: Contest, { teamId, overall }: TeamResult, width: number): Piece {
  const team = teamOf(contest, teamId);
  const name = nameInResults(contest, teamId);
  const division = divisionOf(contest, team);
  const place = overall && describePlace(overall);
  const rank = overall && place && { label: `${place} overall`, position: overall };
  const facts = joined([
    contest.doubleBlind && `Team ${team.teamNumber}`,
    division && `Division: ${division.name}`,
    ...(overall ? overallFacts(contest, overall) : []),
  ]);
  const nameWidth = width - (rank ? rankWidth(rank.label, rank.position) : 0);
  const size = [28, 22].find((large) => widthOf(name, large) <= nameWidth) ?? 16;
  const height = heightOf(name, size, nameWidth) + heightOf(facts, 12, width) + 10;
  return {
    height,
    draw: () => (
      <div style={{ height }}>
        <div className="line" style={{ fontSize: TEXT.category }}>
          <h1 className="grow" style={{ fontSize: size }}>
            {name}
          </h1>
          {rank && <Rank contest={contest} {...rank} />}
        </div>
        <p className="facts">{facts}</p>
      </div>
    ),
  };
}

export function categoryHeading(contest: Contest, result: CategoryResult, width: number): Piece {
  const { category, rules, position, entry, score, written } = result;
  const label = describePlace(position) ?? unplacedReason(position.placing);
  const facts = joined([
    takesVotes(category) && 'Ranked by count',
    spansDivisions(contest, position.ranking) && ALL_DIVISIONS,
    ...describeGaps(position),
    methodNote(rules, position.placing),
    describeTable(result),
    !category.countsForOverall && hasOverall(standingsOf(contest)) && 'Does not count overall',
    score && written?.cards.some(({ card }) => card?.averaged) && '* Lost card, averaged from the others',
  ]);
  const cost = joined([describePenalty(entry, rules), describeRulingCost(result)]);
  const rulings = [cost, ...describeReasons(entry)].filter(Boolean);
  const factsHeight = sumOf([facts, ...rulings].map((line) => heightOf(line, TEXT.facts, width)));
  return {
    height: 7 + heightOf(category.name, TEXT.category, width - rankWidth(label, position)) + factsHeight,
    draw: () => (
      <>
        <div className="line category" style={{ fontSize: TEXT.category }}>
          <h2 className="grow" style={{ fontSize: 'inherit' }}>
            {category.name}
          </h2>
          <Rank contest={contest} label={label} position={position} />
        </div>
        <p className="facts" style={{ fontSize: TEXT.facts }}>
          {facts}
        </p>
        {rulings.map((line, index) => (
          <p key={index} style={{ fontSize: TEXT.facts, color: INK.error }}>
            {line}
          </p>
        ))}
      </>
    ),
  };
}
