import { fillBlanks } from '../../matching';
import { createSameTeamIndex, hasContact, haveOneName } from '../../likeness';
import type { TeamDetails } from '../../../contest/types';
import { recordFor } from '../../records';
import type { Directory } from '../../types';
import type { ListRow } from '../types';
import { choiceFor } from './choices';
import type { Choices, Match } from './types';

/** The rows of a list that are surely one team. */
export interface RowGroup {
  readonly rows: ListRow[];
  /** With a later row's in place of an earlier one's. */
  details: TeamDetails;
  readonly id?: string;
  /** What the user said of its first row. */
  readonly answer?: Match;
}

/** A row that was copied and typed over still has the other team's id, which belongs to the name that it came with. */
function ownIds(rows: readonly ListRow[], directory: Directory): Map<ListRow, string> {
  const owners = new Map<string, TeamDetails>();
  for (const { id, details } of rows) {
    const record = id && recordFor(directory, id);
    if (id && (!owners.has(id) || (record && haveOneName(record, details)))) owners.set(id, details);
  }
  const owns = (id: string, details: TeamDetails) => haveOneName(owners.get(id) ?? details, details);
  return new Map(rows.flatMap((row) => (row.id && owns(row.id, row.details) ? [[row, row.id]] : [])));
}

/** In the order of their first rows. */
export function groupRows(rows: readonly ListRow[], directory: Directory, choices: Choices): RowGroup[] {
  const ids = ownIds(rows, directory);
  const groups: RowGroup[] = [];
  const byId = new Map<string, RowGroup>();
  // A row with no contact speaks for its team only until another row gives the team one.
  const earlier = createSameTeamIndex<{ row: ListRow; group: RowGroup }>(
    ({ row, group }) => !hasContact(row.details) && hasContact(group.details),
  );
  for (const row of rows) {
    const { details } = row;
    const [id, answer] = [ids.get(row), choiceFor(choices, row).match];
    const known = answer !== undefined ? undefined : id ? byId.get(id) : earlier.find(details)?.group;
    const group = known ?? { rows: [], details, answer, id: id && byId.has(id) ? undefined : id };
    if (known) group.details = fillBlanks(details, group.details);
    else groups.push(group);
    group.rows.push(row);
    if (group.id) byId.set(group.id, group);
    earlier.add(details, { row, group });
  }
  return groups;
}
