import { itemAt } from '../../base/lists';
import { type Entrant, join, type Load } from './ledger';

/** Cuts a line of entrants into groups that differ by at most one, ending groups with divisions where it can. */
function evenGroups(line: readonly Entrant[], count: number): Entrant[][] {
  const small = Math.floor(line.length / count);
  const divisionEnds = new Map(line.map(({ divisionId }, index) => [divisionId, index + 1]));
  const groups: Entrant[][] = [];
  let spare = line.length % count;
  let start = 0;
  for (let left = count; left > 0; left -= 1) {
    const restOfDivision = (divisionEnds.get(line[start]?.divisionId) ?? start) - start;
    const size = spare === left || (spare > 0 && restOfDivision % small !== 0) ? small + 1 : small;
    groups.push(line.slice(start, start + size));
    spare -= size - small;
    start += size;
  }
  return groups;
}

/**
 * A category's first trays: the line in even groups, dealt round the tables from `firstTable` on. Dealing the same
 * line from another table each time keeps divisions together and repeats no table, but leaves teams in the same company.
 */
export function deal(line: readonly Entrant[], tables: readonly number[], capacity: number, firstTable = 0): Load[] {
  const traysPerTable = Math.max(1, Math.ceil(line.length / tables.length / capacity));
  return evenGroups(line, tables.length * traysPerTable)
    .sort((a, b) => b.length - a.length)
    .map((group, index) => {
      const load: Load = { table: itemAt(tables, (firstTable + index) % tables.length), entrants: [] };
      for (const entrant of group) join(load, entrant);
      return load;
    });
}
