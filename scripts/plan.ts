import { parseArgs } from 'node:util';

import { readJson } from '../src/contest/file/json';
import { contestFromJson } from '../src/contest/file/read';
import { SCHEMA_VERSION } from '../src/contest/file/schema';
import { contestAsJson } from '../src/contest/file/write';
import { CONTEST_FILE_LIMIT } from '../src/contest/limits';
import { completePlan } from '../src/contest/plan/planEdits';
import { type Command, printJson, readInput } from './command';

export const plan: Command = (args) => {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  const file = readJson(readInput(positionals, CONTEST_FILE_LIMIT)) as Record<string, unknown>;
  const { trays = [], rulings } = contestAsJson(completePlan(contestFromJson(file)));
  // The file's own data is kept, keys that the app does not know included. Version 1 has no trays, and says Not entered
  // with a No turn-in, which would mean something else in today's version.
  const upgrade = file.schemaVersion === 1 && { schemaVersion: SCHEMA_VERSION, ...(rulings.length > 0 && { rulings }) };
  printJson({ ...file, ...upgrade, trays });
};
