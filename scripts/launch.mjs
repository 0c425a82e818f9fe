// Runs the `bbq-contest-scoring` command from a checkout, installing and building first where needed.
import './install.mjs';

import { createRequire } from 'node:module';

import { build } from './builds.mjs';

build('command');
if (process.argv[2] === 'serve') build('web');

// `npm run` moves to the project's folder, but a path is meant from where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');
createRequire(import.meta.url)('../dist/cli.js');
