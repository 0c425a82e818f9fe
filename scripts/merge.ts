import { parseArgs } from 'node:util';

import { Refusal } from '../src/base/refusal';
import { mergeCopies } from '../src/contest/exchange/mergeCopies';
import { readContestFile } from '../src/contest/file/read';
import { writeContestFile } from '../src/contest/file/write';
import { checkLimit, CONTEST_FILE_LIMIT } from '../src/contest/limits';
import { contestProgress } from '../src/contest/progress';
import { type Command, readInput } from './command';

/** Among several files, a refusal must say which. */
function readNamed(path: string) {
  try {
    return readContestFile(readInput([path], CONTEST_FILE_LIMIT));
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(error.title, `${path}: ${error.reason}`) : error;
  }
}

export const merge: Command = (args) => {
  const { positionals: paths } = parseArgs({ args, allowPositionals: true });
  if (paths.length < 2) throw new Refusal('Name two files or more', 'Run with --help for the usage.');
  const merged = paths.map(readNamed).reduce(mergeCopies);
  checkLimit('cards', contestProgress(merged).stored);
  console.log(writeContestFile(merged));
};
