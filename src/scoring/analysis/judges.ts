import { addToGroup, sumOf } from '../../base/lists';
import { entryOf } from '../../contest/entries';
import { rulesOf, tablesOf, takesVotes } from '../../contest/lookup';
import { POINT } from '../../contest/points';
import type { Contest, Entry, Judge, RuleSet } from '../../contest/types';
import { type ScoredCard, scoredCards, scoreEntry } from '../entryScore';
import { rankingsOf, standingsOf } from '../standings';
import { withoutRulings } from './asWritten';
import { type CardRange, cardRangeOf } from './cardRange';

/** How a judge or a table scored. Averages and differences are in the unit of the whole analysis. */
export interface Tendency {
  readonly cards: number;
  readonly average: number;
  /** Each card less the average card of its category, in its division. */
  readonly againstField: number;
  /** Each card less the other judges' on the same box. Null where there never were any. */
  readonly againstTable: number | null;
  /** Identical lowest cards share the drop, since only the order of the seats chose between them. */
  readonly dropped: number;
  /** The cards that were on a box which had one dropped. */
  readonly droppable: number;
}

export interface TableTendency {
  readonly number: number;
  readonly tendency: Tendency;
  /** In seat order. */
  readonly judges: readonly { readonly judge: Judge; readonly tendency: Tendency }[];
}

export interface Judging {
  /** Points a card where all categories have the same lowest and highest card, and otherwise percent of the scale. */
  readonly unit: 'points' | 'percent';
  /** Only tables and judges that wrote a card. */
  readonly tables: readonly TableTendency[];
}

interface Mark {
  readonly judgeId: string;
  /** From 0 for the lowest possible card to 1 for a perfect one. */
  readonly share: number;
  readonly againstTable: number | null;
  /** Null where the box had no card dropped. */
  readonly dropped: number | null;
}

interface FieldMark extends Mark {
  readonly againstField: number;
}

const meanOf = (figures: readonly number[]) => sumOf(figures) / figures.length;

/** The cards that judges wrote for a box, whatever was ruled on it. */
function marksOn(entry: Entry, rules: RuleSet, { low, span }: CardRange): Mark[] {
  const score = scoreEntry(withoutRulings(entry), rules);
  const written = (score?.cards ?? scoredCards(withoutRulings(entry), rules)).filter(({ card }) => !card?.averaged);
  const shareOf = ({ total }: ScoredCard) => (span > 0 ? (total - low) / span : 1);
  const sum = sumOf(written.map(shareOf));
  const lowest = score?.dropped?.values;
  const dropped = written.filter(({ values }) => lowest?.every((value, index) => value === values[index]));
  return written.flatMap((each) => {
    const share = shareOf(each);
    if (!each.card) return [];
    return {
      judgeId: each.card.judgeId,
      share,
      againstTable: written.length > 1 ? share - (sum - share) / (written.length - 1) : null,
      dropped: lowest ? (dropped.includes(each) ? 1 / dropped.length : 0) : null,
    };
  });
}

function tendencyOf(marks: readonly FieldMark[], { low, span }: CardRange): Tendency {
  const atTable = marks.flatMap(({ againstTable }) => againstTable ?? []);
  const drops = marks.flatMap(({ dropped }) => dropped ?? []);
  return {
    cards: marks.length,
    average: low + span * meanOf(marks.map(({ share }) => share)),
    againstField: span * meanOf(marks.map(({ againstField }) => againstField)),
    againstTable: atTable.length > 0 ? span * meanOf(atTable) : null,
    dropped: sumOf(drops),
    droppable: drops.length,
  };
}

/**
 * How each table and judge scored. Every card is first put on its own category's scale and set against that category's
 * average, so neither a scale out of 100 nor an easy category favours whoever judged it. The contest must be complete.
 */
export function judgingOf(contest: Contest): Judging {
  const byJudge = new Map<string, FieldMark[]>();
  const ranges = rankingsOf(standingsOf(contest)).flatMap(({ category, placings }) => {
    if (!category || takesVotes(category)) return [];
    const rules = rulesOf(contest, { categoryId: category.id });
    const range = cardRangeOf(rules);
    const marks = placings.flatMap(({ teamId }) =>
      marksOn(entryOf(contest, { categoryId: category.id, teamId }), rules, range),
    );
    const field = meanOf(marks.map(({ share }) => share));
    for (const mark of marks) addToGroup(byJudge, mark.judgeId, { ...mark, againstField: mark.share - field });
    return range;
  });
  const [first] = ranges;
  const isShared = first && ranges.every(({ low, span }) => low === first.low && span === first.span);
  const unit = isShared ? { low: first.low / POINT, span: first.span / POINT } : { low: 0, span: 100 };
  const marksOf = ({ id }: Judge) => byJudge.get(id) ?? [];
  return {
    unit: isShared ? 'points' : 'percent',
    tables: tablesOf(contest).flatMap(({ number, judges: seated }) => {
      const judges = seated.filter(({ id }) => byJudge.has(id));
      if (judges.length === 0) return [];
      return {
        number,
        tendency: tendencyOf(judges.flatMap(marksOf), unit),
        judges: judges.map((judge) => ({ judge, tendency: tendencyOf(marksOf(judge), unit) })),
      };
    }),
  };
}
