// npm runs this to make the package, from a checkout or a git URL, and also after an install in a checkout.
import { resolve } from 'node:path';

import { ROOT, run } from './run.mjs';

const { npm_command: command, npm_config_global: isGlobal, INIT_CWD: typedIn = '' } = process.env;
const onlyInstallsDependencies = command !== 'pack' && isGlobal !== 'true' && resolve(typedIn) === resolve(ROOT);

if (!onlyInstallsDependencies) run('node scripts/install.mjs && node scripts/build.mjs web command');
