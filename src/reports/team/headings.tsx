/** @jsxImportSource preact */
import { formatPoints } from '../../contest/points';
import type { Contest, RuleSet } from '../../contest/types';
import type { CategoryResult, TeamResult } from '../../scoring/analysis/team';
import {
  describeGaps,
  describePenalty,
  describePlace,
  describeRulingCost,
  describeTable,
} from '../../scoring/analysis/wording';
import { championTitle, nameInResults, unplacedReason } from '../../scoring/placingWording';
import { hasOverall, standingsOf } from '../../scoring/standings';
import type { Placing } from '../../scoring/ranking';
import { MEDALS } from '../../theme/palette';
import { heightOf, widthOf } from '../layout/measure';
import { INK } from '../layout/pageStyle';
import type { Piece } from '../layout/paginate';
import { tieNote } from '../tieNote';

const TEXT = { facts: 10, category: 15 };

export const HEADINGS_STYLE = `
.line { display: flex; align-items: baseline; white-space: nowrap }
.line .grow { white-space: normal }
.line > b { margin-left: 0.6em }
.rank { padding: 0 0.5em; border-radius: 1em }
.facts { color: ${INK.muted} }
.category { padding-top: 6px; border-top: 1px solid ${INK.hairline} }`;

function Rank({ label, placing }: { readonly label: string; readonly placing: Placing }) {
  const medal = placing.place === null ? undefined : MEDALS[placing.place - 1];
  return (
    <>
      <b className="rank" style={medal ? { background: medal.fill, color: medal.ink } : { background: INK.raised }}>
        {label}
      </b>
      <b className="figure">{formatPoints(placing.total)}</b>
    </>
  );
}

const rankWidth = (label: string, { total }: Placing, size: number) =>
  widthOf(label + formatPoints(total), size) + 2.2 * size;

const joined = (facts: readonly (string | null | undefined | false)[]) => facts.filter(Boolean).join(' · ');

/** The place is already shown as shared, so only the method is left to say. */
const methodNote = (rules: RuleSet, placing: Placing) => tieNote(rules, { ...placing, shared: false });

/** The team's name and overall result, at the top of each of its pages. */
export function teamHeading(contest: Contest, { teamId, overall }: TeamResult, width: number): Piece {
  const { placing } = overall;
  const name = nameInResults(contest, teamId);
  const place = describePlace(overall);
  const label = place && `${place} overall`;
  const unplaced = hasOverall(standingsOf(contest)) ? `No overall place · ${unplacedReason(null)}` : '';
  const facts = place
    ? joined([championTitle(placing), ...describeGaps(overall), methodNote(contest.rules, placing)])
    : unplaced;
  const nameWidth = width - (label ? rankWidth(label, placing, TEXT.category) : 0);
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
          {label && <Rank label={label} placing={placing} />}
        </div>
        <p className="facts">{facts}</p>
      </div>
    ),
  };
}

export function categoryHeading(contest: Contest, result: CategoryResult, width: number): Piece {
  const { category, rules, position, entry, score, written, table } = result;
  const label = describePlace(position) ?? unplacedReason(category.id);
  const facts = joined([
    ...describeGaps(position),
    methodNote(rules, position.placing),
    table && describeTable(table),
    !category.countsForOverall && hasOverall(standingsOf(contest)) && 'Does not count overall',
    score && written?.cards.some(({ card }) => card?.averaged) && '* Lost card, averaged from the others',
  ]);
  const rulings = joined([describePenalty(entry, rules), describeRulingCost(result)]);
  const factsHeight = heightOf(facts, TEXT.facts, width) + (rulings ? heightOf(rulings, TEXT.facts, width) : 0);
  const nameWidth = width - rankWidth(label, position.placing, TEXT.category);
  return {
    height: 7 + heightOf(category.name, TEXT.category, nameWidth) + factsHeight,
    draw: () => (
      <>
        <div className="line category" style={{ fontSize: TEXT.category }}>
          <h2 className="grow" style={{ fontSize: 'inherit' }}>
            {category.name}
          </h2>
          <Rank label={label} placing={position.placing} />
        </div>
        <p className="facts" style={{ fontSize: TEXT.facts }}>
          {facts}
        </p>
        {rulings && <p style={{ fontSize: TEXT.facts, color: INK.error }}>{rulings}</p>}
      </>
    ),
  };
}
