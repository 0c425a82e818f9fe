import { parseArgs } from 'node:util';

import { Refusal } from '../src/base/refusal';
import { sameName } from '../src/contest/fields';
import { TEAM_LIST_LIMIT } from '../src/contest/limits';
import { DIRECTORY_ONLY } from '../src/directory/teamList/columns';
import { sheetsIn } from '../src/directory/teamList/file';
import { planImport } from '../src/directory/teamList/plan/plan';
import { whereIs } from '../src/directory/teamList/plan/wording';
import type { Sheet } from '../src/directory/teamList/rows';
import { tableOf } from '../src/directory/teamList/table';
import { readList } from '../src/directory/teamList/teams';
import { withoutDirectionControls } from '../src/text/direction';
import { listOf } from '../src/text/wording';
import { type Command, printJson, readInput } from './command';

/** A sheet's words must not drive the terminal. */
const tell = (line: string) => console.error(withoutDirectionControls(line).replace(/\p{Cc}/gu, ' '));

const namesOf = (names: readonly string[]) => listOf(names.map((name) => JSON.stringify(name)));

/** By its name, or else by its number among those that hold something. */
function chosenSheet(sheets: readonly Sheet[], wanted: string | undefined): Sheet {
  const only = sheets.length === 1 ? sheets[0] : undefined;
  const sheet = wanted ? (sheets.find(({ name }) => sameName(name, wanted)) ?? sheets[Number(wanted) - 1]) : only;
  if (sheet) return sheet;
  if (only?.name === '') throw new Refusal('This file has no sheets', 'Leave out --sheet.');
  const title = wanted ? `No sheet with rows is called ${JSON.stringify(wanted)}` : 'This workbook has several sheets';
  throw new Refusal(title, `It has ${namesOf(sheets.map(({ name }) => name))}. Choose with --sheet NAME.`);
}

export const readTeams: Command = async (args) => {
  const { positionals, values } = parseArgs({ args, allowPositionals: true, options: { sheet: { type: 'string' } } });
  const sheet = chosenSheet(await sheetsIn(readInput(positionals, TEAM_LIST_LIMIT)), values.sheet);
  const list = readList(tableOf(sheet.rows, DIRECTORY_ONLY), 'US');
  const { rows, teams } = planImport(list.rows, []);
  list.doubts.forEach(tell);
  if (list.leftOut.length > 0) tell(`Columns left out: ${namesOf(list.leftOut)}.`);
  for (const {
    row,
    reason,
    outcome,
    candidates: [other],
  } of rows) {
    if (reason) tell(`Skipped row ${row.line}. ${reason}: ${JSON.stringify(row.text)}`);
    if (outcome === 'unsure' && other) {
      tell(
        `Row ${row.line}. Taken as a new team, but it may be ${JSON.stringify(other.details.name)}, ${whereIs(other)}. ${other.reason}.`,
      );
    }
    if (!row.skipped) for (const flag of row.flags) tell(`Row ${row.line}. ${flag}`);
  }
  printJson(teams.map(({ details }) => details));
};
