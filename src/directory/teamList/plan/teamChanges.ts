import { entryOf } from '../../../contest/entries';
import { findById } from '../../../contest/lookup';
import { BLANK_TEAM, DETAIL_FIELDS, detailsOf } from '../../../contest/teams/teamDetails';
import type { Contest, ContestTeam, TeamDetails } from '../../../contest/types';
import { matchKey } from '../../../text/fold';
import { joinNotes } from '../../notes';
import type { DirectoryTeam } from '../../types';
import { sentBefore } from '../sendingOrder';
import type { ListRow } from '../types';
import { choiceFor } from './choices';
import type { ListedTeam } from './knownTeams';
import type { Aspect, Choices, PlannedChange, Values } from './types';
import { acceptedOf, categoryIdIn, changesTo, detailsIn, isDetail, NO, standingOf, valuesOfRow, YES } from './values';

/** A row from an export that was made before its team was merged into another only fills blanks. */
function valuesFor(row: ListRow, record?: DirectoryTeam): Values {
  const values = valuesOfRow(row);
  if (!row.id || !record?.formerIds.includes(row.id)) return values;
  const settled = DETAIL_FIELDS.filter((field) => field !== 'notes' && record[field] !== '');
  return { ...values, ...Object.fromEntries(settled.map((field) => [field, record[field]])) };
}

/** What a team's rows say together, and what each repeat brings to that. The later row wins, by its timestamp if any. */
export function combineRows({ first, repeats, record }: ListedTeam, choices: Choices) {
  let values = valuesFor(first, record);
  const notes = [first.details.notes];
  const givers = new Map<Aspect, ListRow>();
  const brought = repeats.map((row) => {
    // Notes are joined once, at the end, so that thousands of repeats take no longer than thousands of teams.
    const held: Values = { ...values, notes: row.details.notes === notes.at(-1) ? notes.at(-1) : '' };
    // A form sent again corrects the first, but another member's ticket takes no category away.
    const isTeammate = matchKey(row.details.captainName) !== matchKey(values.captainName ?? '');
    const listed = valuesFor(row, record);
    const { refused = [], taken = [] } = choiceFor(choices, row);
    const isOutdated = (aspect: Aspect) => sentBefore(row, givers.get(aspect) ?? first);
    const aspects = Object.keys(listed) as Aspect[];
    const outdated = aspects.filter(
      (each) => each !== 'notes' && held[each] && isOutdated(each) && !taken.includes(each),
    );
    const changes = changesTo(held, listed, [...refused, ...outdated]).filter(
      ({ aspect, before }) => !(isTeammate && categoryIdIn(aspect) && before === YES),
    );
    const accepted = acceptedOf(changes);
    for (const aspect of aspects) if (!held[aspect] || !isOutdated(aspect)) givers.set(aspect, row);
    if (accepted.notes) notes.push(accepted.notes);
    values = { ...values, ...accepted };
    return { row, changes };
  });
  return { values: repeats.length > 0 ? { ...values, notes: joinNotes(notes) } : values, brought };
}

interface Holders {
  readonly record?: DirectoryTeam;
  readonly entered?: ContestTeam;
  readonly contest?: Contest;
}

/** The changes to the record, and to the contest's copy where only that is behind. */
function detailChanges(listed: Values, record: DirectoryTeam, entered?: ContestTeam): PlannedChange[] {
  const changes = changesTo(detailsIn(record), detailsIn(listed));
  const behind = (entered ? changesTo(detailsIn(entered), detailsIn(listed)) : [])
    .filter(({ aspect }) => !changes.some((change) => change.aspect === aspect))
    .map((change) => (isDetail(change.aspect) ? { ...change, after: record[change.aspect] } : change));
  const comesBack = record.hidden ? changesTo({ hidden: YES }, { hidden: NO }) : [];
  return [...changes, ...behind, ...comesBack];
}

/** What the list sets in the contest. It never takes a box out of a category that has begun for it. */
function contestChanges(listed: Values, contest: Contest, entered?: ContestTeam) {
  const changes: PlannedChange[] = [];
  const warnings: string[] = [];
  for (const change of changesTo(entered ? standingOf(contest, entered) : {}, listed)) {
    const category = findById(contest.categories, categoryIdIn(change.aspect) ?? '');
    const entry = category && entered && entryOf(contest, { categoryId: category.id, teamId: entered.id });
    const hasBegun =
      entry && (entry.cards.length + entry.rulings.length > 0 || entry.count !== undefined || entry.arrivedAt);
    if (hasBegun && change.after === NO) warnings.push(`It stays in ${category.name}, which has begun for it.`);
    else if (!isDetail(change.aspect)) changes.push(change);
  }
  return { changes, warnings };
}

export function changesToTeam(listed: Values, { record, entered, contest }: Holders, refused: readonly string[] = []) {
  const inContest = contest ? contestChanges(listed, contest, entered) : { changes: [], warnings: [] };
  const changes = [...(record ? detailChanges(listed, record, entered) : []), ...inContest.changes].map((change) => ({
    ...change,
    refused: refused.includes(change.aspect),
  }));
  const details: TeamDetails = record
    ? { ...detailsOf(record), ...detailsIn(acceptedOf(changes)) }
    : { ...BLANK_TEAM, ...detailsIn(listed) };
  return { details, changes, warnings: inContest.warnings };
}
