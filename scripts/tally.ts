import { parseArgs } from 'node:util';

import { readContestFile } from '../src/contest/file/read';
import { CONTEST_FILE_LIMIT } from '../src/contest/limits';
import { type Command, printJson, readInput } from './command';
import { standingsAsData, standingsAsText } from './standingsOutput';

export const tally: Command = async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { json: { type: 'boolean' }, reports: { type: 'string' } },
  });
  const contest = readContestFile(readInput(positionals, CONTEST_FILE_LIMIT));
  if (values.reports !== undefined) (await import('./writeReports')).writeReports(contest, values.reports);
  if (values.json) printJson(standingsAsData(contest));
  else console.log(standingsAsText(contest));
};
