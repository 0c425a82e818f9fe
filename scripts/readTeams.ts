import { parseArgs } from 'node:util';

import { TEAM_LIST_LIMIT } from '../src/contest/limits';
import { textOfList } from '../src/directory/teamList/decode';
import { planImport } from '../src/directory/teamList/plan/plan';
import { readTable } from '../src/directory/teamList/table';
import { readList } from '../src/directory/teamList/teams';
import { withoutDirectionControls } from '../src/text/direction';
import { type Command, printJson, readInput } from './command';

export const readTeams: Command = (args) => {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  const list = readList(readTable(textOfList(readInput(positionals, TEAM_LIST_LIMIT))), 'US');
  const { rows, teams } = planImport(list.rows, []);
  for (const { row, reason } of rows) {
    if (reason)
      console.error(`Skipped row ${row.line}. ${reason}: ${JSON.stringify(withoutDirectionControls(row.text))}`);
  }
  printJson(teams.map(({ details }) => details));
};
