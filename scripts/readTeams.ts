import { parseArgs } from 'node:util';

import { TEAM_LIST_LIMIT } from '../src/contest/limits';
import { detailsOf } from '../src/contest/teams/teamDetails';
import { textOfList } from '../src/directory/teamList/decode';
import { readTable } from '../src/directory/teamList/table';
import { teamsIn } from '../src/directory/teamList/teams';
import { withoutDirectionControls } from '../src/text/direction';
import { type Command, printJson, readInput } from './command';

export const readTeams: Command = (args) => {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  const { teams, skipped } = teamsIn(readTable(textOfList(readInput(positionals, TEAM_LIST_LIMIT))), 'US');
  for (const { row, reason, text } of skipped)
    console.error(`Skipped row ${row}. ${reason}: ${JSON.stringify(withoutDirectionControls(text))}`);
  printJson(teams.map(detailsOf));
};
