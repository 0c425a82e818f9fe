// Node 20's test runner takes no glob, so the files are listed here.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, run } from './run.mjs';

const files = ['src', 'scripts', 'testing']
  .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => file.endsWith('.test.ts'));

run(`npx tsx --test --test-reporter=spec ${files.join(' ')}`);
